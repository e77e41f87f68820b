import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FirstSyncGate } from '@components/domain/FirstSyncGate';
import { TargetCard, TargetCardSkeleton } from '@components/progress/TargetCard';
import { QueryView } from '@components/ui/QueryView';
import { useOwnProgress } from '@hooks/queries/useOwnProgress';
import { usePackageCounts } from '@hooks/queries/usePackageSummaries';
import { getPendingCounts } from '@models/packageSummary';
import { getMonthProgress, type MonthProgress } from '@models/progress';
import { getMonthKey } from '@utils/time';

export function CurrentMonthCard({ now }: { now: number }): ReactNode {
  const navigation = useNavigation();
  const progressQuery = useOwnProgress();
  const { data: counts = {} } = usePackageCounts();
  const skeleton = <TargetCardSkeleton />;

  function renderCard(months: MonthProgress[]): ReactNode {
    const card = (
      <TargetCard
        progress={getMonthProgress(months, getMonthKey(now))}
        pendingCounts={getPendingCounts(counts)}
        now={now}
        onOpenDetails={() => navigation.navigate('Performance')}
      />
    );
    // The figures arrive with the first page, before the first sync is complete.
    return months.length > 0 ? card : <FirstSyncGate skeleton={skeleton}>{card}</FirstSyncGate>;
  }

  return (
    <QueryView query={progressQuery} skeleton={skeleton}>
      {renderCard}
    </QueryView>
  );
}
