import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FirstSyncGate } from '@components/domain/FirstSyncGate';
import { Button } from '@components/ui/Button';
import { CardList } from '@components/ui/CardList';
import { EmptyState } from '@components/ui/EmptyState';
import { QueryView } from '@components/ui/QueryView';
import { Screen } from '@components/ui/Screen';
import { Text } from '@components/ui/Text';
import { useAgendaRevisits } from '@hooks/queries/useRevisits';
import { useNow } from '@hooks/useNow';
import { formatDay } from '@i18n/format';
import { type AgendaRow, buildAgenda, getPeriodBounds } from '@models/revisitAgenda';
import { spacing } from '@theme/layout';
import { getDayIndex, getDayStart } from '@utils/time';
import { RevisitActionsSheet } from './RevisitActionsSheet';
import { RevisitCalendar } from './RevisitCalendar';
import { RevisitRow } from './RevisitRow';
import { RevisitsHeader } from './RevisitsHeader';
import { useRevisitCompletion } from './useRevisitCompletion';

export function RevisitsScreen(): ReactNode {
  const { t } = useTranslation('revisits');
  const { navigate } = useNavigation();
  const now = useNow();
  const toggleDone = useRevisitCompletion();
  // An offset from today keeps today selected when the app stays open past midnight.
  const [selectedDayOffset, setSelectedDayOffset] = useState(0);
  const [openRevisitId, setOpenRevisitId] = useState<string | null>(null);
  const selectedDayIndex = getDayIndex(now) + selectedDayOffset;
  const revisitsQuery = useAgendaRevisits(...getPeriodBounds(selectedDayIndex, 'month'));
  const revisits = revisitsQuery.data ?? [];
  const openRevisit = revisits.find(({ id }) => id === openRevisitId);

  const scheduleButton = (
    <Button
      label={t('schedule')}
      icon={Plus}
      onPress={() => navigate('RevisitForm', { dayIndex: selectedDayIndex })}
    />
  );
  const renderGroupHeader = ({ group }: AgendaRow) => (
    <Text
      role="heading"
      variant="heading"
      color={group === 'overdue' ? 'warning' : 'textPrimary'}
      style={styles.groupHeader}
    >
      {group === 'overdue' ? t('overdue') : formatDay(getDayStart(group), now)}
    </Text>
  );
  const renderRow = ({ revisit }: AgendaRow) =>
    revisit ? (
      <RevisitRow
        revisit={revisit}
        now={now}
        onPress={() => setOpenRevisitId(revisit.id)}
        onToggleDone={() => toggleDone(revisit)}
      />
    ) : (
      <Text color="textTertiary" style={styles.emptyDay}>
        {t(selectedDayOffset === 0 ? 'emptyToday' : 'emptyDay')}
      </Text>
    );
  const renderEmptyState = () => (
    <FirstSyncGate>
      <EmptyState icon={CalendarClock} title={t('empty.title')} message={t('empty.message')} />
    </FirstSyncGate>
  );

  return (
    <Screen
      header={<RevisitsHeader revisits={revisitsQuery.data} now={now} />}
      footer={scheduleButton}
      isScrollable={false}
    >
      <CardList
        items={buildAgenda(revisits, selectedDayIndex, now)}
        getKey={({ group, revisit }) => revisit?.id ?? String(group)}
        getGroupKey={({ group }) => String(group)}
        renderGroupHeader={renderGroupHeader}
        renderItem={renderRow}
        header={
          <RevisitCalendar
            revisits={revisits}
            now={now}
            selectedDayIndex={selectedDayIndex}
            onSelect={(dayIndex) => setSelectedDayOffset(dayIndex - getDayIndex(now))}
          />
        }
        empty={<QueryView query={revisitsQuery}>{renderEmptyState}</QueryView>}
      />
      {openRevisit && (
        <RevisitActionsSheet revisit={openRevisit} onClose={() => setOpenRevisitId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingTop: 4, paddingBottom: 10 },
  emptyDay: { padding: spacing.cardPadding },
});
