import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Text } from '@components/ui/Text';
import { formatMonth } from '@i18n/format';
import { common } from '@i18n/locales/en/common';
import type { PendingCounts } from '@models/packageSummary';
import type { MonthProgress } from '@models/progress';
import { BarList } from './BarList';
import { MonthMetrics } from './MonthMetrics';
import { TargetCard } from './TargetCard';

const FUNNEL_STEPS = [
  { name: 'addedCount', color: 'textTertiary' },
  { name: 'visitedCount', color: 'statusInReview' },
  { name: 'submittedCount', color: 'info' },
  { name: 'approvedCount', color: 'primary' },
] as const;

interface PerformanceReportProps {
  progress: MonthProgress;
  pendingCounts: PendingCounts;
  now: number;
}

/** One agent's month. The agent and the reviewer see the same report. */
export function PerformanceReport({
  progress,
  pendingCounts,
  now,
}: PerformanceReportProps): ReactNode {
  const { t } = useTranslation('performance');
  const funnelBars = FUNNEL_STEPS.map(({ name, color }) => ({
    label: t(`funnel.${name}`),
    count: progress[name],
    color,
  }));
  return (
    <>
      <TargetCard progress={progress} pendingCounts={pendingCounts} now={now} />
      <MonthMetrics progress={progress} now={now} />
      <SectionHeader title={t('funnel.title')} />
      <Card>
        <BarList bars={funnelBars} />
        <Text variant="caption" color="textTertiary">
          {t('funnel.note')}
        </Text>
      </Card>
      <SectionHeader title={t('returnReasons.title')} />
      <ReturnReasons progress={progress} />
    </>
  );
}

// A newer server can send a reason code that this version has no text for.
function isKnownReason(reasonCode: string): reasonCode is keyof typeof common.returnReason {
  return reasonCode in common.returnReason;
}

function ReturnReasons({ progress }: { progress: MonthProgress }): ReactNode {
  const { t } = useTranslation(['performance', 'common']);
  if (progress.returnReasons.length === 0) {
    const message = t('returnReasons.none', { month: formatMonth(progress.month) });
    return <Notice icon={CircleCheck} color="success" message={message} />;
  }
  const bars = progress.returnReasons.map(({ reasonCode, count }) => ({
    label: t(`common:returnReason.${isKnownReason(reasonCode) ? reasonCode : 'other'}`),
    count,
    color: 'warning' as const,
  }));
  return (
    <Card>
      <BarList bars={bars} />
    </Card>
  );
}
