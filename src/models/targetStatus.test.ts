import { buildMonthProgress } from '@dev/testing/trackingBuilders';
import { computeTargetVariance } from './progress';
import { deriveTargetStatus } from './targetStatus';

it.each([
  { today: '2027-01-19', targetCount: null, approvedCount: 3, kind: 'none', count: 0 },
  { today: '2026-12-31', targetCount: 40, approvedCount: 0, kind: 'notStarted', count: 0 },
  { today: '2027-01-01', targetCount: 40, approvedCount: 0, kind: 'firstDay', count: 0 },
  { today: '2027-01-19', targetCount: 40, approvedCount: 21, kind: 'negative', count: 3 },
  { today: '2027-01-19', targetCount: 40, approvedCount: 24, kind: 'zero', count: 0 },
  { today: '2027-01-19', targetCount: 40, approvedCount: 26, kind: 'positive', count: 2 },
  { today: '2027-01-19', targetCount: 40, approvedCount: 40, kind: 'reached', count: 0 },
  { today: '2027-01-19', targetCount: 40, approvedCount: 43, kind: 'exceeded', count: 3 },
  { today: '2027-02-01', targetCount: 40, approvedCount: 35, kind: 'missed', count: 5 },
])(
  "derives January's status $kind on $today at $approvedCount of $targetCount",
  ({ today, targetCount, approvedCount, kind, count }) => {
    const now = Date.parse(today);
    const progress = buildMonthProgress({ month: '2027-01', targetCount, approvedCount });

    const status = deriveTargetStatus(
      progress,
      computeTargetVariance(progress, now),
      '2027-01',
      now,
    );

    expect(status).toEqual({ kind, count });
  },
);
