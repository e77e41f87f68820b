/** Calendar arithmetic in Africa/Lagos, which is UTC+1 all year, whatever the device's zone. */
import { UTCDateMini } from '@date-fns/utc';
import { format } from 'date-fns/format';

/** Milliseconds since the epoch, or an ISO 8601 timestamp. */
export type Instant = number | string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const LAGOS_OFFSET_MS = HOUR_MS;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : instant;
}

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function getCurrentTimestamp(): string {
  return toTimestamp(Date.now());
}

/** Returns a date whose fields are the Lagos wall-clock time, for use with date-fns. */
export function toLagosDate(instant: Instant): Date {
  return new UTCDateMini(toEpochMs(instant) + LAGOS_OFFSET_MS);
}

/** The inverse of toLagosDate; returns epoch milliseconds. */
export function fromLagosDate(lagosDate: Date): number {
  return lagosDate.getTime() - LAGOS_OFFSET_MS;
}

export function formatInLagos(instant: Instant, pattern: string): string {
  return format(toLagosDate(instant), pattern);
}

/** Counts Lagos days since the epoch. */
export function getDayIndex(instant: Instant): number {
  return Math.floor((toEpochMs(instant) + LAGOS_OFFSET_MS) / DAY_MS);
}

/** Returns the epoch milliseconds of midnight in Lagos. The inverse of getDayIndex. */
export function getDayStart(dayIndex: number): number {
  return dayIndex * DAY_MS - LAGOS_OFFSET_MS;
}

export function getMonthKey(instant: Instant): string {
  return formatInLagos(instant, 'yyyy-MM');
}
