import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@components/ui/Card';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import {
  computeFirstTimeApprovalRate,
  computeRemainingTarget,
  type MonthProgress,
} from '@models/progress';

const NO_VALUE = '–';

interface MonthMetricsProps {
  progress: MonthProgress;
  now: number;
}

export function MonthMetrics({ progress, now }: MonthMetricsProps): ReactNode {
  const { t } = useTranslation('performance');
  const rate = computeFirstTimeApprovalRate(progress);
  const { approvedCount, approvedFirstTimeCount: firstTimeCount } = progress;
  return (
    <Row align="stretch">
      <TargetMetric progress={progress} now={now} />
      <MetricCard
        label={t('firstTime.label')}
        value={rate === null ? NO_VALUE : t('percentage', { value: rate })}
        detail={
          rate === null
            ? t('firstTime.none')
            : t('firstTime.detail', { firstTimeCount, approvedCount })
        }
      />
    </Row>
  );
}

/** The daily rate while the target can still be reached; otherwise the share that was reached. */
function TargetMetric({ progress, now }: MonthMetricsProps): ReactNode {
  const { t } = useTranslation('performance');
  const { approvedCount, targetCount } = progress;
  const remaining = computeRemainingTarget(progress, now);
  if (remaining) {
    return (
      <MetricCard
        label={t('remaining.label')}
        value={t('remaining.rate', { value: remaining.approvalsPerDay })}
        detail={t('remaining.detail', {
          approvalCount: remaining.approvalCount,
          count: remaining.dayCount,
        })}
      />
    );
  }
  if (targetCount === null) {
    return (
      <MetricCard label={t('attainment.label')} value={NO_VALUE} detail={t('attainment.none')} />
    );
  }
  return (
    <MetricCard
      label={t('attainment.label')}
      value={t('percentage', { value: Math.floor((100 * approvedCount) / targetCount) })}
      detail={t('attainment.detail', { approvedCount, targetCount })}
    />
  );
}

function MetricCard({
  label,
  value,
  detail,
}: Record<'label' | 'value' | 'detail', string>): ReactNode {
  return (
    <Card accessible style={styles.card}>
      <Text variant="title">{value}</Text>
      <Text variant="labelSemiBold">{label}</Text>
      <Text variant="caption" color="textTertiary">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, gap: 2 } });
