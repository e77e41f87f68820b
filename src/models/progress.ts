/** Figures derived from the server's monthly counts. The device never counts progress itself. */
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { sumBy } from '@utils/collections';
import { DAY_MS, fromLagosDate, getDayIndex, getMonthKey, toLagosDate } from '@utils/time';
import type { Schemas } from './apiTypes';

export type MonthProgress = Schemas['MonthProgress'];
export type TargetProgress = Pick<
  MonthProgress,
  'targetCount' | 'submittedCount' | 'approvedCount'
>;

export const HISTORY_MONTH_COUNT = 6;
export const MAX_TARGET_COUNT = 9999;

interface MonthSpan {
  dayCount: number;
  /** Includes today. It is dayCount for a past month and 0 for a later one. */
  elapsedDayCount: number;
}

/** Returns epoch milliseconds within the given Lagos day of month. */
export function getMonthDayInstant(month: string, day: number): number {
  return Date.parse(`${month}-01T00:00:00Z`) + (day - 1) * DAY_MS;
}

export function offsetMonth(month: string, monthCount: number): string {
  const firstDay = toLagosDate(getMonthDayInstant(month, 1));
  return getMonthKey(fromLagosDate(addMonths(firstDay, monthCount)));
}

export function getMonthSpan(month: string, now: number): MonthSpan {
  const firstDay = getMonthDayInstant(month, 1);
  const dayCount = getDaysInMonth(toLagosDate(firstDay));
  const day = getDayIndex(now) - getDayIndex(firstDay) + 1;
  return { dayCount, elapsedDayCount: Math.min(Math.max(day, 0), dayCount) };
}

/** A month that the server has not reported has no target and no counts. */
export function getMonthProgress(months: MonthProgress[], month: string): MonthProgress {
  return (
    months.find((progress) => progress.month === month) ?? {
      month,
      targetCount: null,
      addedCount: 0,
      visitedCount: 0,
      submittedCount: 0,
      approvedCount: 0,
      approvedFirstTimeCount: 0,
      rejectedCount: 0,
      days: [],
      returnReasons: [],
    }
  );
}

export function computeProratedTarget(targetCount: number, day: number, dayCount: number): number {
  return Math.floor((targetCount * day) / dayCount);
}

/** Returns null without a target. The server applies the same rule. */
export function computeTargetVariance(
  { month, targetCount, approvedCount }: MonthProgress,
  now: number,
): number | null {
  if (targetCount === null) {
    return null;
  }
  const { dayCount, elapsedDayCount } = getMonthSpan(month, now);
  return approvedCount - computeProratedTarget(targetCount, elapsedDayCount, dayCount);
}

export function computeCumulativeCounts(
  progress: MonthProgress,
  day: number,
): Schemas['DayProgress'] {
  const days = progress.days.filter((entry) => entry.day <= day);
  return {
    day,
    submittedCount: sumBy(days, (entry) => entry.submittedCount),
    approvedCount: sumBy(days, (entry) => entry.approvedCount),
  };
}

/** Today, or the last day with a count when the device's clock is behind the server's. */
export function getLastReportedDay(progress: MonthProgress, now: number): number {
  const { elapsedDayCount } = getMonthSpan(progress.month, now);
  return Math.max(1, elapsedDayCount, ...progress.days.map(({ day }) => day));
}

interface RemainingTarget {
  approvalCount: number;
  /** Includes today. */
  dayCount: number;
  /** Rounded up to one decimal place, so that keeping to it reaches the target. */
  approvalsPerDay: number;
}

/** Returns null unless the month is the current one and its target has not been reached. */
export function computeRemainingTarget(
  { month, targetCount, approvedCount }: MonthProgress,
  now: number,
): RemainingTarget | null {
  if (month !== getMonthKey(now) || targetCount === null || approvedCount >= targetCount) {
    return null;
  }
  const span = getMonthSpan(month, now);
  const approvalCount = targetCount - approvedCount;
  const dayCount = span.dayCount - span.elapsedDayCount + 1;
  return {
    approvalCount,
    dayCount,
    approvalsPerDay: Math.ceil((approvalCount * 10) / dayCount) / 10,
  };
}

/** Returns the percentage of approvals that were never returned, or null without an approval. */
export function computeFirstTimeApprovalRate(progress: MonthProgress): number | null {
  return progress.approvedCount === 0
    ? null
    : Math.round((100 * progress.approvedFirstTimeCount) / progress.approvedCount);
}

export function isValidTargetCount(text: string): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= MAX_TARGET_COUNT;
}
