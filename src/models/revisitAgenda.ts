/** The calendar grid and the grouped list of the Revisits screen. Days are Lagos day indices. */
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { fromLagosDate, getDayIndex, getDayStart, toLagosDate } from '@utils/time';
import { isRevisitOverdue, type RevisitDetails } from './revisit';

export type CalendarPeriod = 'week' | 'month';

export interface AgendaRow {
  /** `overdue`, or a day index. */
  group: 'overdue' | number;
  /** Null is the placeholder of a selected day that has no revisit. */
  revisit: RevisitDetails | null;
}

const toDate = (dayIndex: number) => toLagosDate(getDayStart(dayIndex));
const toDayIndex = (lagosDate: Date) => getDayIndex(fromLagosDate(lagosDate));

/** Returns the first Monday and the last Sunday of the weeks that cover the period of dayIndex. */
export function getPeriodBounds(dayIndex: number, period: CalendarPeriod): [number, number] {
  const date = toDate(dayIndex);
  const [firstDate, lastDate] =
    period === 'month' ? [startOfMonth(date), endOfMonth(date)] : [date, date];
  return [toDayIndex(startOfISOWeek(firstDate)), toDayIndex(endOfISOWeek(lastDate))];
}

export function addPeriods(dayIndex: number, period: CalendarPeriod, count: number): number {
  const addToDate = period === 'month' ? addMonths : addWeeks;
  return toDayIndex(addToDate(toDate(dayIndex), count));
}

/**
 * Lists the selected day, then the open revisits of later days. When today is selected, the overdue
 * revisits come first. revisits must be sorted by dueAt.
 */
export function buildAgenda(
  revisits: RevisitDetails[],
  selectedDayIndex: number,
  now: number,
): AgendaRow[] {
  const isTodaySelected = selectedDayIndex === getDayIndex(now);
  const overdueRows: AgendaRow[] = [];
  const selectedRows: AgendaRow[] = [];
  const laterRows: AgendaRow[] = [];
  for (const revisit of revisits) {
    const dayIndex = getDayIndex(revisit.dueAt);
    if (isTodaySelected && isRevisitOverdue(revisit, now)) {
      overdueRows.push({ group: 'overdue', revisit });
    } else if (dayIndex === selectedDayIndex) {
      selectedRows.push({ group: dayIndex, revisit });
    } else if (dayIndex > selectedDayIndex && !revisit.done) {
      laterRows.push({ group: dayIndex, revisit });
    }
  }
  if (selectedRows.length === 0 && revisits.length > 0) {
    selectedRows.push({ group: selectedDayIndex, revisit: null });
  }
  return [...overdueRows, ...selectedRows, ...laterRows];
}
