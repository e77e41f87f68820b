import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthChips } from '@components/progress/MonthChips';
import { PerformanceReport } from '@components/progress/PerformanceReport';
import { TargetCardSkeleton } from '@components/progress/TargetCard';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { useOwnProgress } from '@hooks/queries/useOwnProgress';
import { usePackageCounts } from '@hooks/queries/usePackageSummaries';
import { useLastSyncAt } from '@hooks/queries/useProfile';
import { useNow } from '@hooks/useNow';
import { formatTimeAgo } from '@i18n/format';
import { getPendingCounts } from '@models/packageSummary';
import { getMonthProgress } from '@models/progress';
import { getMonthKey } from '@utils/time';

export function PerformanceScreen(): ReactNode {
  const { t } = useTranslation('performance');
  const now = useNow();
  const [month, setMonth] = useState(() => getMonthKey(now));
  const { data: lastSyncAt } = useLastSyncAt();
  const { data: counts = {} } = usePackageCounts();
  const progressQuery = useOwnProgress();
  const subtitle = lastSyncAt
    ? t('updated', { timeAgo: formatTimeAgo(lastSyncAt, now) })
    : undefined;
  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={subtitle} />}
      toolbar={<MonthChips selectedMonth={month} now={now} onSelect={setMonth} />}
    >
      <QueryView query={progressQuery} skeleton={<TargetCardSkeleton />}>
        {(months) => (
          <PerformanceReport
            progress={getMonthProgress(months, month)}
            pendingCounts={getPendingCounts(counts)}
            now={now}
          />
        )}
      </QueryView>
    </Screen>
  );
}
