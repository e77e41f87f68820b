import { buildProvider } from '@dev/testing/builders';
import { buildRevisit, TUESDAY_MORNING } from '@dev/testing/operationsBuilders';
import { getDayIndex, HOUR_MS, toTimestamp } from '@utils/time';
import type { RevisitDetails } from './revisit';
import { addPeriods, buildAgenda, getPeriodBounds } from './revisitAgenda';

const TODAY = getDayIndex(TUESDAY_MORNING);

function buildRevisitIn(hourCount: number, done = false): RevisitDetails {
  const dueAt = toTimestamp(TUESDAY_MORNING + hourCount * HOUR_MS);
  return { ...buildRevisit({ dueAt, done }), isInCalendar: false, provider: buildProvider() };
}

function listGroups(revisits: RevisitDetails[], selectedDayIndex = TODAY) {
  return buildAgenda(revisits, selectedDayIndex, TUESDAY_MORNING).map((row) => row.group);
}

describe('buildAgenda', () => {
  it('groups overdue revisits first, then the others by day', () => {
    const revisits = [-48, -1, 2, 24].map((hourCount) => buildRevisitIn(hourCount));

    expect(listGroups(revisits)).toEqual(['overdue', 'overdue', TODAY, TODAY + 1]);
  });

  it('starts a new day at midnight in Lagos', () => {
    expect(listGroups([buildRevisitIn(13.9), buildRevisitIn(14)])).toEqual([TODAY, TODAY + 1]);
  });

  it('does not treat a completed revisit as overdue', () => {
    expect(listGroups([buildRevisitIn(-1, true)])).toEqual([TODAY]);
  });

  it('starts at a selected later day', () => {
    const revisits = [-1, 2, 24, 48].map((hourCount) => buildRevisitIn(hourCount));

    expect(listGroups(revisits, TODAY + 1)).toEqual([TODAY + 1, TODAY + 2]);
  });

  it('adds a placeholder for a selected day without revisits', () => {
    const [firstRow] = buildAgenda([buildRevisitIn(24)], TODAY, TUESDAY_MORNING);

    expect(firstRow).toEqual({ group: TODAY, revisit: null });
  });
});

describe('getPeriodBounds', () => {
  it('runs a week from Monday to Sunday', () => {
    expect(getPeriodBounds(TODAY, 'week')).toEqual(['2027-01-18', '2027-01-24'].map(getDayIndex));
  });

  it('pads a month to whole weeks', () => {
    expect(getPeriodBounds(TODAY, 'month')).toEqual(['2026-12-28', '2027-01-31'].map(getDayIndex));
  });
});

it('moves from 31 January to the last day of February', () => {
  expect(addPeriods(getDayIndex('2027-01-31'), 'month', 1)).toBe(getDayIndex('2027-02-28'));
});
