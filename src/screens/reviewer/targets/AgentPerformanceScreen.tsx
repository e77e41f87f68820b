import FolderCheck from 'lucide-react-native/icons/folder-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthChips } from '@components/progress/MonthChips';
import { PerformanceReport } from '@components/progress/PerformanceReport';
import { TargetCardSkeleton } from '@components/progress/TargetCard';
import { Button } from '@components/ui/Button';
import { RowGroup } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { StaleDataNotice } from '@components/ui/StaleDataNotice';
import { useAgentPerformance } from '@hooks/queries/useAgentPerformance';
import { useNow } from '@hooks/useNow';
import { formatMonth } from '@i18n/format';
import { getMonthProgress } from '@models/progress';
import type { StackScreenProps } from '@navigation/routes';
import { joinDetails } from '@utils/text';
import { getMonthKey } from '@utils/time';
import { LastSyncNotice } from './LastSyncNotice';
import { RecentVisits } from './RecentVisits';
import { TargetSheet } from './TargetSheet';

export function AgentPerformanceScreen({
  navigation,
  route,
}: StackScreenProps<'AgentPerformance'>): ReactNode {
  const { t } = useTranslation('targets');
  const { agentId } = route.params;
  const now = useNow();
  const [month, setMonth] = useState(route.params.month ?? getMonthKey(now));
  const [isEditing, setIsEditing] = useState(false);
  const query = useAgentPerformance(agentId);
  const { agent, territory } = query.data ?? {};

  const header = (
    <ScreenHeader
      title={agent?.displayName ?? t('agent.title')}
      isUserText
      subtitle={agent && joinDetails(agent.agentCode, territory?.name ?? t('noTerritory'))}
      trailing={
        <IconButton
          icon={MessageCircle}
          label={t('agent.message')}
          onPress={() => navigation.navigate('Thread', { agentId })}
        />
      }
    />
  );
  const footer = territory && month === getMonthKey(now) && (
    <Button
      icon={Target}
      label={t('form.openForAgent', { month: formatMonth(month) })}
      onPress={() => setIsEditing(true)}
    />
  );
  return (
    <Screen
      header={header}
      toolbar={<MonthChips selectedMonth={month} now={now} onSelect={setMonth} />}
      footer={footer}
    >
      <StaleDataNotice query={query} />
      <QueryView query={query} skeleton={<TargetCardSkeleton />}>
        {({
          agent: { agentCode, displayName },
          awaitingReviewCount,
          lastSyncAt,
          months,
          recentVisits,
        }) => {
          const progress = getMonthProgress(months, month);
          return (
            <>
              <LastSyncNotice lastSyncAt={lastSyncAt} now={now} />
              <PerformanceReport
                progress={progress}
                pendingCounts={{ awaitingReviewCount, queuedCount: 0 }}
                now={now}
              />
              <RowGroup>
                <ListRow
                  title={t('agent.packages')}
                  subtitle={t('agent.packagesHint')}
                  leading={<IconTile icon={FolderCheck} />}
                  onPress={() => navigation.navigate('Search', { text: agentCode })}
                />
              </RowGroup>
              <RecentVisits visits={recentVisits} polygon={territory?.polygon} />
              {isEditing && (
                <TargetSheet
                  subject={{
                    collection: 'agents',
                    id: agentId,
                    name: displayName,
                    targetCount: progress.targetCount,
                  }}
                  month={month}
                  onClose={() => setIsEditing(false)}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
