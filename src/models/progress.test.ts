import varianceCases from '@dev/rule-cases/targetVariance.json';
import { buildMonthProgress } from '@dev/testing/trackingBuilders';
import {
  computeCumulativeCounts,
  computeFirstTimeApprovalRate,
  computeRemainingTarget,
  computeTargetVariance,
  getLastReportedDay,
  isValidTargetCount,
  offsetMonth,
} from './progress';

const JANUARY_19 = Date.parse('2027-01-19T09:00:00Z');

describe('the target variance', () => {
  it.each(varianceCases)('$name', ({ month, now, targetCount, approvedCount, expected }) => {
    const progress = buildMonthProgress({ month, targetCount, approvedCount });

    expect(computeTargetVariance(progress, Date.parse(now))).toBe(expected);
  });
});

it('accumulates the counts up to and including a day', () => {
  const progress = buildMonthProgress({
    days: [
      { day: 2, submittedCount: 3, approvedCount: 0 },
      { day: 5, submittedCount: 1, approvedCount: 2 },
      { day: 6, submittedCount: 9, approvedCount: 9 },
    ],
  });

  expect(computeCumulativeCounts(progress, 5)).toEqual({
    day: 5,
    submittedCount: 4,
    approvedCount: 2,
  });
});

it("draws every day that the server counted when the phone's clock is behind", () => {
  const progress = buildMonthProgress({
    month: '2027-01',
    days: [{ day: 22, submittedCount: 1, approvedCount: 1 }],
  });

  expect(getLastReportedDay(progress, JANUARY_19)).toBe(22);
});

it('rounds the approvals needed each day up, counting today', () => {
  const progress = buildMonthProgress({ month: '2027-01', targetCount: 40, approvedCount: 24 });

  expect(computeRemainingTarget(progress, JANUARY_19)).toEqual({
    approvalCount: 16,
    dayCount: 13,
    approvalsPerDay: 1.3,
  });
});

it.each([
  ['the target is reached', { month: '2027-01', targetCount: 10, approvedCount: 10 }],
  ['the month has ended', { month: '2026-12', targetCount: 10 }],
  ['there is no target', { month: '2027-01' }],
])('needs no daily approvals when %s', (_, overrides) => {
  expect(computeRemainingTarget(buildMonthProgress(overrides), JANUARY_19)).toBeNull();
});

it('has no first-time approval rate before the first approval', () => {
  expect(computeFirstTimeApprovalRate(buildMonthProgress())).toBeNull();
});

it('offsets a month across the start of a year', () => {
  expect(offsetMonth('2027-01', -5)).toBe('2026-08');
});

it.each(['1', ' 40 ', '9999'])('accepts the target "%s"', (text) => {
  expect(isValidTargetCount(text)).toBe(true);
});

it.each(['', '0', '-3', '4.5', '1e2', '10000', 'ten'])('rejects the target "%s"', (text) => {
  expect(isValidTargetCount(text)).toBe(false);
});
