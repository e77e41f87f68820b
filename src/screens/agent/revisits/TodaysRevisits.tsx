import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProviderTile } from '@components/domain/ProviderTile';
import { RowGroup } from '@components/ui/Card';
import { IconTile } from '@components/ui/IconTile';
import { ListRow } from '@components/ui/ListRow';
import { QueryView } from '@components/ui/QueryView';
import { SectionHeader } from '@components/ui/SectionHeader';
import { ListSkeleton } from '@components/ui/Skeleton';
import { useFirstSyncState } from '@hooks/queries/useFirstSyncState';
import { useAgendaRevisits } from '@hooks/queries/useRevisits';
import { usePosition } from '@hooks/useLocation';
import { useNow } from '@hooks/useNow';
import { formatDistance } from '@i18n/format';
import { computeHaversineDistanceM } from '@models/geometry';
import type { RevisitDetails } from '@models/revisit';
import { joinDetails } from '@utils/text';
import { getDayIndex } from '@utils/time';
import { RevisitTime } from './RevisitTime';

/** Home's section with today's revisits and the link to the day route. */
export function TodaysRevisits(): ReactNode {
  const { t } = useTranslation('revisits');
  const { navigate } = useNavigation();
  const now = useNow();
  const firstSyncState = useFirstSyncState();
  const todayIndex = getDayIndex(now);
  const revisitsQuery = useAgendaRevisits(todayIndex, todayIndex);
  const skeleton = <ListSkeleton rowCount={1} />;

  const renderRevisits = (revisits: RevisitDetails[]) => {
    if (revisits.some(({ dueAt }) => getDayIndex(dueAt) <= todayIndex)) {
      return <DueRevisits revisits={revisits} now={now} />;
    }
    return firstSyncState === 'running' ? (
      skeleton
    ) : (
      <RowGroup>
        <ListRow
          title={t(firstSyncState === 'complete' ? 'home.none' : 'home.notDownloaded')}
          subtitle={t('schedule')}
          leading={<IconTile icon={CalendarPlus} />}
          onPress={() => navigate('RevisitForm')}
        />
      </RowGroup>
    );
  };
  return (
    <>
      <SectionHeader
        title={t('home.title')}
        detail={t('planRoute')}
        onDetailPress={() => navigate('DayRoute')}
      />
      <QueryView query={revisitsQuery} skeleton={skeleton}>
        {renderRevisits}
      </QueryView>
    </>
  );
}

/** A separate component, so that the GPS receiver stays off while nothing is due. */
function DueRevisits({ revisits, now }: { revisits: RevisitDetails[]; now: number }): ReactNode {
  const { t } = useTranslation('revisits');
  const { navigate } = useNavigation();
  const { position } = usePosition();
  const todaysRevisits = revisits.filter(({ dueAt }) => getDayIndex(dueAt) === getDayIndex(now));
  const earlierRevisits = revisits.filter(({ dueAt }) => getDayIndex(dueAt) < getDayIndex(now));
  return (
    <RowGroup>
      {todaysRevisits.map(({ provider, ...revisit }) => (
        <ListRow
          key={revisit.id}
          title={provider.businessName}
          subtitle={joinDetails(
            revisit.reason,
            position && formatDistance(computeHaversineDistanceM(position, provider)),
          )}
          leading={<ProviderTile provider={provider} />}
          trailing={<RevisitTime revisit={revisit} now={now} />}
          onPress={() => navigate('ProviderDetail', { providerId: provider.id })}
        />
      ))}
      {earlierRevisits.length > 0 && (
        <ListRow
          title={t('home.overdue', { count: earlierRevisits.length })}
          subtitle={earlierRevisits.map(({ provider }) => provider.businessName).join(', ')}
          leading={<IconTile icon={ClockAlert} color="warning" />}
          onPress={() => navigate('AgentTabs', { screen: 'Revisits' })}
        />
      )}
    </RowGroup>
  );
}
