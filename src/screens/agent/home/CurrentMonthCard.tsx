import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetCard, TargetCardSkeleton } from '@components/progress/TargetCard';
import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { SummaryCard } from '@components/ui/SummaryCard';
import { useFirstSyncState } from '@hooks/queries/useFirstSyncState';
import { useOwnProgress } from '@hooks/queries/useOwnProgress';
import { usePackageCounts } from '@hooks/queries/usePackageSummaries';
import { getPendingCounts } from '@models/packageSummary';
import { getMonthProgress } from '@models/progress';
import { getMonthKey } from '@utils/time';

export function CurrentMonthCard({ now }: { now: number }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const progressQuery = useOwnProgress();
  const firstSyncState = useFirstSyncState();
  const { data: counts = {} } = usePackageCounts();

  // The figures arrive with the first page, before the first sync is complete.
  const hasFigures = Boolean(progressQuery.data?.length);
  if (!hasFigures && firstSyncState === 'running') {
    return <TargetCardSkeleton />;
  }
  if (!hasFigures && firstSyncState === 'blocked') {
    return (
      <SummaryCard>
        <EmptyState icon={CloudOff} title={t('firstSync.title')} message={t('firstSync.message')} />
      </SummaryCard>
    );
  }
  return (
    <QueryView query={progressQuery} skeleton={<TargetCardSkeleton />}>
      {(months) => (
        <TargetCard
          progress={getMonthProgress(months, getMonthKey(now))}
          pendingCounts={getPendingCounts(counts)}
          now={now}
          onOpenDetails={() => navigation.navigate('Performance')}
        />
      )}
    </QueryView>
  );
}
