import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@components/ui/ProgressBar';
import { Column, Row } from '@components/ui/Stack';
import { SummaryCard } from '@components/ui/SummaryCard';
import { Text } from '@components/ui/Text';
import { formatMonth } from '@i18n/format';
import type { Schemas } from '@models/apiTypes';
import type { TargetProgress } from '@models/progress';
import { joinDetails } from '@utils/text';
import { getMonthKey } from '@utils/time';
import { ApprovedHeadline } from './ApprovedHeadline';

export const TOTALS_CARD_HEIGHT = 150;

/** Approvals in front of submissions. Without a target, the larger count fills the bar. */
export function TargetBar({ label, progress }: { label: string; progress: TargetProgress }): ReactNode {
  const { targetCount, submittedCount, approvedCount } = progress;
  const fullCount = targetCount ?? Math.max(1, submittedCount, approvedCount);
  return (
    <ProgressBar
      label={label}
      fraction={approvedCount / fullCount}
      secondaryFraction={submittedCount / fullCount}
    />
  );
}

interface TotalsCardProps {
  month: string;
  totals: Schemas['ProgressTotals'];
  now: number;
  trailing?: ReactNode;
}

/** One month's total for all agents, or for those of one territory. */
export function TotalsCard({ month, totals, now, trailing }: TotalsCardProps): ReactNode {
  const { t } = useTranslation('targets');
  const title = joinDetails(formatMonth(month), totals.territoryName ?? t('allTerritories'));
  const varianceKey = month < getMonthKey(now) ? 'missedTarget' : 'negativeVariance';
  return (
    <SummaryCard>
      <Column gap={2}>
        <Row>
          <Column fills>
            <Text variant="bodySmall" color="textSecondary">
              {title}
            </Text>
          </Column>
          {trailing}
        </Row>
        <ApprovedHeadline progress={totals} />
        <TargetBar label={title} progress={totals} />
      </Column>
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
    </SummaryCard>
  );
}
