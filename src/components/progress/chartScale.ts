import { computeCumulativeCounts, getMonthSpan, type MonthProgress } from '@models/progress';

export const CHART_HEIGHT = 96;
// Keeps the markers at the edges of the plot inside the view.
const PLOT_INSET = 6;
// Without a target, one submission must not fill the height of the plot.
const DEFAULT_MAX_COUNT = 5;

export interface ChartScale {
  dayCount: number;
  /** Day 0 is the start of the month, and day n is the end of its nth day. */
  getX: (day: number) => number;
  getY: (count: number) => number;
  getDay: (x: number) => number;
}

export function createChartScale(progress: MonthProgress, now: number, width: number): ChartScale {
  const { dayCount } = getMonthSpan(progress.month, now);
  const { targetCount, submittedCount, approvedCount } = progress;
  const maxCount = Math.max(1, targetCount ?? DEFAULT_MAX_COUNT, submittedCount, approvedCount);
  const plotWidth = Math.max(1, width - 2 * PLOT_INSET);
  const plotHeight = CHART_HEIGHT - 2 * PLOT_INSET;
  return {
    dayCount,
    getX: (day) => PLOT_INSET + (plotWidth * day) / dayCount,
    getY: (count) => PLOT_INSET + plotHeight * (1 - count / maxCount),
    getDay: (x) => Math.round(((x - PLOT_INSET) * dayCount) / plotWidth),
  };
}

/** Whether both series stay below the top third of the plot in the first half of the month. */
export function isTopLeftEmpty(progress: MonthProgress, { dayCount, getY }: ChartScale): boolean {
  const { submittedCount, approvedCount } = computeCumulativeCounts(progress, dayCount / 2);
  return getY(Math.max(submittedCount, approvedCount)) > CHART_HEIGHT / 3;
}
