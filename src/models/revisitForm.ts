import { DAY_MS, getDayIndex, getDayStart, HOUR_MS, toEpochMs } from '@utils/time';
import type { Revisit } from './revisit';

const MORNING_HOUR = 9;
const AFTERNOON_HOUR = 14;
const CLOSING_HOUR = 18;

export interface RevisitFormValues {
  providerId: string | null;
  /** Epoch milliseconds. */
  dueAt: number;
  reason: string;
  isInCalendar: boolean;
}

interface TimeShortcut {
  name: 'later_today' | 'tomorrow_morning' | 'tomorrow_afternoon' | 'next_week';
  dueAt: number;
}

const getHourOfDay = (dayIndex: number, hour: number) => getDayStart(dayIndex) + hour * HOUR_MS;
const getNextFullHour = (now: number) => (Math.floor(now / HOUR_MS) + 1) * HOUR_MS;

export function listTimeShortcuts(now: number): TimeShortcut[] {
  const todayIndex = getDayIndex(now);
  const laterToday: TimeShortcut = { name: 'later_today', dueAt: getNextFullHour(now + HOUR_MS) };
  return [
    ...(laterToday.dueAt <= getHourOfDay(todayIndex, CLOSING_HOUR) ? [laterToday] : []),
    { name: 'tomorrow_morning', dueAt: getHourOfDay(todayIndex + 1, MORNING_HOUR) },
    { name: 'tomorrow_afternoon', dueAt: getHourOfDay(todayIndex + 1, AFTERNOON_HOUR) },
    { name: 'next_week', dueAt: getHourOfDay(todayIndex + 7, MORNING_HOUR) },
  ];
}

/** Returns the morning of dayIndex or, when that has passed, the earliest shortcut. */
export function getDefaultDueAt(now: number, dayIndex = getDayIndex(now) + 1): number {
  const morning = getHourOfDay(dayIndex, MORNING_HOUR);
  return morning > now ? morning : Math.min(...listTimeShortcuts(now).map(({ dueAt }) => dueAt));
}

/** Returns the instant on the Lagos day of date at the time of day of time. */
export function combineDateAndTime(date: number, time: number): number {
  return time + (getDayIndex(date) - getDayIndex(time)) * DAY_MS;
}

export function isRescheduled(values: RevisitFormValues, savedRevisit: Revisit | null): boolean {
  return !savedRevisit || toEpochMs(savedRevisit.dueAt) !== values.dueAt;
}

/** An overdue revisit may keep its time while its other fields are edited. */
export function listInvalidFields(
  values: RevisitFormValues,
  savedRevisit: Revisit | null,
  now: number,
): ('providerId' | 'dueAt' | 'reason')[] {
  const isInvalid = {
    providerId: values.providerId === null,
    dueAt: values.dueAt <= now && isRescheduled(values, savedRevisit),
    reason: values.reason.trim() === '',
  };
  return (['providerId', 'dueAt', 'reason'] as const).filter((name) => isInvalid[name]);
}
