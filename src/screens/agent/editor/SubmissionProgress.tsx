import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProviderTile } from '@components/domain/ProviderTile';
import { PackageStateBadge, VerificationBadge } from '@components/domain/StatusBadges';
import { RowGroup } from '@components/ui/Card';
import { ListRow } from '@components/ui/ListRow';
import { ProgressBar } from '@components/ui/ProgressBar';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { combineIdentityChecks, listCurrentChecks } from '@models/identityChecks';
import type { PackageDetails } from '@models/package';
import { spacing } from '@theme/layout';

/** Follows a submission's state, uploads and identity check as they change. */
export function SubmissionProgress({ details }: { details: PackageDetails }): ReactNode {
  const { t } = useTranslation('editor');
  const count = details.media.length;
  const sentCount = details.media.filter(({ uploadState }) => uploadState === 'uploaded').length;
  const status = combineIdentityChecks(listCurrentChecks(details, details.serverCopy));
  return (
    <RowGroup>
      <ListRow
        title={details.provider.businessName}
        subtitle={details.fullName}
        leading={<ProviderTile provider={details.provider} />}
        trailing={<PackageStateBadge state={details.state} />}
      />
      <ListRow
        title={t('confirmation.identityCheck')}
        trailing={<VerificationBadge status={status ?? 'pending'} />}
      />
      <Column gap={8} style={styles.photos}>
        <Row justify="space-between">
          <Text variant="bodySemiBold">{t('confirmation.photos')}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('confirmation.photoProgress', { sentCount, count })}
          </Text>
        </Row>
        <ProgressBar
          label={t('confirmation.photos')}
          fraction={sentCount / count}
          color={sentCount === count ? 'success' : 'info'}
        />
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ photos: { padding: spacing.cardPadding } });
