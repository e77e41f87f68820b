import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@components/ui/Card';
import { Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import type { Revisit } from '@models/revisit';
import { type CalendarPeriod, getPeriodBounds } from '@models/revisitAgenda';
import { groupBy, splitIntoChunks } from '@utils/collections';
import { formatInLagos, getDayIndex, getDayStart, getMonthKey } from '@utils/time';
import { CalendarDay } from './CalendarDay';
import { CalendarToolbar } from './CalendarToolbar';

const DAYS_PER_WEEK = 7;

interface RevisitCalendarProps {
  revisits: Revisit[];
  now: number;
  selectedDayIndex: number;
  onSelect: (dayIndex: number) => void;
}

/** A week strip that expands to a month. */
export function RevisitCalendar({
  revisits,
  now,
  selectedDayIndex,
  onSelect,
}: RevisitCalendarProps): ReactNode {
  const [period, setPeriod] = useState<CalendarPeriod>('week');
  const [firstIndex, lastIndex] = getPeriodBounds(selectedDayIndex, period);
  const dayIndices = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, offset) => firstIndex + offset,
  );
  const revisitsByDay = groupBy(revisits, ({ dueAt }) => getDayIndex(dueAt));
  const monthKey = getMonthKey(getDayStart(selectedDayIndex));
  return (
    <Card style={styles.card}>
      <CalendarToolbar
        period={period}
        selectedDayIndex={selectedDayIndex}
        todayIndex={getDayIndex(now)}
        onPeriodChange={setPeriod}
        onSelect={onSelect}
      />
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {dayIndices.slice(0, DAYS_PER_WEEK).map((dayIndex) => (
          <Text
            key={dayIndex}
            variant="caption"
            color="textTertiary"
            align="center"
            style={styles.weekday}
          >
            {formatInLagos(getDayStart(dayIndex), 'EEE')}
          </Text>
        ))}
      </Row>
      {splitIntoChunks(dayIndices, DAYS_PER_WEEK).map((week) => (
        <Row key={week[0]} gap={0}>
          {week.map((dayIndex) => (
            <CalendarDay
              key={dayIndex}
              dayIndex={dayIndex}
              revisits={revisitsByDay.get(dayIndex) ?? []}
              now={now}
              isSelected={dayIndex === selectedDayIndex}
              isOutsideMonth={period === 'month' && getMonthKey(getDayStart(dayIndex)) !== monthKey}
              onPress={() => onSelect(dayIndex)}
            />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  weekdays: { paddingBottom: 6 },
  weekday: { flex: 1 },
});
