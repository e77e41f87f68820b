import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PackageStateBadge } from '@components/domain/StatusBadges';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { formatCacNumber, maskIdentityNumber } from '@models/identity';
import { formatDobInput } from '@models/identityInput';
import type { PackageDetails, PackageRecord } from '@models/package';
import { restoreServerCopy } from '@services/packages/packageLifecycle';
import { spacing } from '@theme/layout';

interface ComparedField {
  label: string;
  formatValue: (copy: PackageDetails | PackageRecord) => string;
}

interface ConflictViewProps {
  details: PackageDetails;
  serverCopy: PackageRecord;
}

/** Shows the server's copy, and each local value that dismissing the conflict will drop. */
export function ConflictView({ details, serverCopy }: ConflictViewProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const formatCategories = useCategoryFormatter();
  const restore = useLocalMutation(restoreServerCopy);
  const fields: ComparedField[] = [
    { label: t('identity.labels.fullName'), formatValue: ({ fullName }) => fullName.trim() },
    { label: t('identity.labels.dob'), formatValue: ({ dob }) => formatDobInput(dob) },
    { label: t('identity.names.bvn'), formatValue: ({ bvn }) => maskIdentityNumber(bvn) },
    { label: t('identity.names.nin'), formatValue: ({ nin }) => maskIdentityNumber(nin) },
    {
      label: t('identity.names.cacNumber'),
      formatValue: ({ cacNumber }) => formatCacNumber(cacNumber ?? ''),
    },
    {
      label: t('common:packageStep.categories'),
      formatValue: ({ categoryIds }) => formatCategories(categoryIds),
    },
    { label: t('conflict.photos'), formatValue: ({ media }) => String(media.length) },
  ];
  return (
    <Screen
      header={<ScreenHeader title={t('conflict.title')} subtitle={details.provider.businessName} />}
      footer={
        <Button
          label={t('conflict.dismiss')}
          isLoading={restore.isPending}
          onPress={() => restore.mutate(details.id)}
        />
      }
    >
      <Notice icon={RefreshCw} color="warning" message={t('conflict.message')} />
      <Row justify="space-between">
        <SectionHeader title={t('conflict.serverCopy')} />
        <PackageStateBadge state={serverCopy.state} />
      </Row>
      <RowGroup>
        {fields.map(({ label, formatValue }) => (
          <Column key={label} gap={0} style={styles.field}>
            <Text variant="caption" color="textTertiary">
              {label}
            </Text>
            <Text variant="bodySemiBold">{formatValue(serverCopy) || t('conflict.none')}</Text>
            {formatValue(details) !== formatValue(serverCopy) && (
              <Text variant="bodySmall" color="warning">
                {t('conflict.localValue', { value: formatValue(details) || t('conflict.none') })}
              </Text>
            )}
          </Column>
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.cardPadding, paddingVertical: 10 },
});
