import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '@components/ui/Skeleton';
import { Column, Row } from '@components/ui/Stack';
import { SummaryCard } from '@components/ui/SummaryCard';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import { formatMonth } from '@i18n/format';
import type { Schemas } from '@models/apiTypes';
import { joinDetails } from '@utils/text';
import { getMonthKey } from '@utils/time';
import { ApprovedHeadline } from './ApprovedHeadline';
import { TargetBar } from './TargetBar';

interface TotalsCardProps {
  month: string;
  query: UseQueryResult<Schemas['ProgressTotals']>;
  now: number;
  trailing?: ReactNode;
}

/** One month's total for all territories, or for one. */
export function TotalsCard({ month, query, now, trailing }: TotalsCardProps): ReactNode {
  const { t } = useTranslation('targets');
  const scopeName = query.data && (query.data.territoryName ?? t('allTerritories'));
  return (
    <SummaryCard>
      <Column gap={4}>
        <Row>
          <Column fills>
            <Text variant="bodySmall" color="textSecondary">
              {joinDetails(formatMonth(month), scopeName)}
            </Text>
          </Column>
          {trailing}
        </Row>
        <TotalsContent month={month} query={query} now={now} />
      </Column>
    </SummaryCard>
  );
}

function TotalsContent({ month, query, now }: TotalsCardProps): ReactNode {
  const { t } = useTranslation('targets');
  const totals = query.data;
  if (query.isLoadingError) {
    return (
      <Touchable hitSlop={13} onPress={() => query.refetch()}>
        <Text>{t('totalsUnavailable')}</Text>
      </Touchable>
    );
  }
  if (!totals) {
    return (
      <Column gap={8}>
        <Skeleton width="60%" height={44} />
        <Skeleton height={6} />
        <Skeleton width="35%" height={16} />
      </Column>
    );
  }
  const varianceKey = month < getMonthKey(now) ? 'missedTarget' : 'negativeVariance';
  return (
    <Column gap={8}>
      <ApprovedHeadline progress={totals} />
      <TargetBar label={formatMonth(month)} progress={totals} />
      <Row justify="space-between" gap={4} wraps>
        <Text variant="caption" color="info">
          {t('submitted', { count: totals.submittedCount })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {totals.targetCount === null
            ? t('noTargets')
            : t(varianceKey, { count: totals.negativeVarianceCount })}
        </Text>
      </Row>
    </Column>
  );
}
