import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProviderStatusBadge } from '@components/domain/StatusBadges';
import { Notice } from '@components/ui/Notice';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useCategoryFormatter } from '@hooks/queries/useCategories';
import { useProviderProgress } from '@hooks/queries/useProviderDetails';
import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import type { ProviderDetails } from '@models/providerProgress';
import { joinDetails } from '@utils/text';

export function ProviderHeading({ details }: { details: ProviderDetails }): ReactNode {
  const { t } = useTranslation('providers');
  const isNarrow = useIsNarrowWindow();
  const formatCategories = useCategoryFormatter();
  const { isColleagueInProgress } = useProviderProgress(details);
  const { address, businessName, categoryIds, status } = details.provider;
  const subtitle = joinDetails(formatCategories(categoryIds), address);
  return (
    <>
      <Column gap={4}>
        <Row gap={6} justify="space-between" wraps>
          <Text
            role="heading"
            variant={isNarrow ? 'heading' : 'headline'}
            isUserText
            style={styles.name}
          >
            {businessName}
          </Text>
          <ProviderStatusBadge status={status} />
        </Row>
        {subtitle !== '' && (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {isColleagueInProgress && (
        <Notice
          icon={Users}
          color="info"
          title={t('detail.colleagueTitle')}
          message={t('detail.colleagueMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
