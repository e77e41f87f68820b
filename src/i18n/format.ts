/** Formats values for display. Times are in Africa/Lagos. */
import {
  DAY_MS,
  formatInLagos,
  getDayIndex,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  toEpochMs,
} from '@utils/time';
import { i18n } from './i18n';

/** "09:15" */
export function formatTime(instant: Instant): string {
  return formatInLagos(instant, 'HH:mm');
}

/** "Today", "Yesterday", "Tomorrow", "Fri 15 Jan" or, in another year, "15 Jan 2026" */
export function formatDay(instant: Instant, now = Date.now()): string {
  switch (getDayIndex(instant) - getDayIndex(now)) {
    case -1:
      return i18n.t('time.yesterday');
    case 0:
      return i18n.t('time.today');
    case 1:
      return i18n.t('time.tomorrow');
    default: {
      const isSameYear = formatInLagos(instant, 'yyyy') === formatInLagos(now, 'yyyy');
      return formatInLagos(instant, isSameYear ? 'EEE d MMM' : 'd MMM yyyy');
    }
  }
}

/** "Today 09:15" */
export function formatDayAndTime(instant: Instant, now = Date.now()): string {
  return `${formatDay(instant, now)} ${formatTime(instant)}`;
}

/** "January" for the monthKey "2027-01" */
export function formatMonth(monthKey: string, pattern = 'MMMM'): string {
  return formatInLagos(`${monthKey}-01T00:00:00Z`, pattern);
}

/** "40 min", "18 h" or "3 days" */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) {
    return i18n.t('time.minutes', { count: Math.max(1, Math.round(durationMs / MINUTE_MS)) });
  }
  if (durationMs < 2 * DAY_MS) {
    return i18n.t('time.hours', { count: Math.floor(durationMs / HOUR_MS) });
  }
  return i18n.t('time.days', { count: Math.floor(durationMs / DAY_MS) });
}

/** "just now" or "4 min ago" */
export function formatTimeAgo(instant: Instant, now = Date.now()): string {
  const elapsedMs = now - toEpochMs(instant);
  return elapsedMs < MINUTE_MS
    ? i18n.t('time.justNow')
    : i18n.t('time.ago', { duration: formatDuration(elapsedMs) });
}

/** "400 m", "1.2 km" or "35 km" */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000
    ? i18n.t('units.metres', { value: roundedM })
    : i18n.t('units.kilometres', { value: (roundedM / 1000).toFixed(roundedM < 10_000 ? 1 : 0) });
}

/** "500 m" or "2 km": a whole number of kilometres has no decimal. */
export function formatRoundDistance(distanceM: number): string {
  return distanceM % 1000 === 0
    ? i18n.t('units.kilometres', { value: distanceM / 1000 })
    : formatDistance(distanceM);
}

/** "820 KB" or "1.4 MB" */
export function formatBytes(byteCount: number): string {
  return byteCount < 1_000_000
    ? i18n.t('units.kilobytes', { value: Math.ceil(byteCount / 1000) })
    : i18n.t('units.megabytes', { value: (byteCount / 1_000_000).toFixed(1) });
}
