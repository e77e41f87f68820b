import { buildRevisit, TUESDAY_MORNING } from '@dev/testing/operationsBuilders';
import { formatInLagos, getDayIndex, HOUR_MS, toTimestamp } from '@utils/time';
import {
  combineDateAndTime,
  getDefaultDueAt,
  listInvalidFields,
  listTimeShortcuts,
} from './revisitForm';

const VALID_VALUES = {
  providerId: 'provider-1',
  dueAt: TUESDAY_MORNING + HOUR_MS,
  reason: 'Owner was away',
  isInCalendar: false,
};

it('offers shortcuts at full hours in Lagos', () => {
  const times = listTimeShortcuts(TUESDAY_MORNING).map(({ dueAt }) =>
    formatInLagos(dueAt, 'd MMM HH:mm'),
  );

  expect(times).toEqual(['19 Jan 12:00', '20 Jan 09:00', '20 Jan 14:00', '26 Jan 09:00']);
});

it('omits "Later today" in the evening', () => {
  const names = listTimeShortcuts(TUESDAY_MORNING + 8 * HOUR_MS).map(({ name }) => name);

  expect(names).not.toContain('later_today');
});

it('defaults to a future time when a past day is selected', () => {
  const dueAt = getDefaultDueAt(TUESDAY_MORNING, getDayIndex(TUESDAY_MORNING) - 3);

  expect(dueAt).toBeGreaterThan(TUESDAY_MORNING);
});

it('keeps the time of day when the date changes', () => {
  const dueAt = combineDateAndTime(Date.parse('2027-02-03T00:00:00+01:00'), TUESDAY_MORNING);

  expect(formatInLagos(dueAt, 'd MMM HH:mm')).toBe('3 Feb 10:00');
});

it.each([
  ['providerId', null],
  ['dueAt', TUESDAY_MORNING - 1],
  ['reason', '  '],
])('refuses %s = %p', (name, value) => {
  const values = { ...VALID_VALUES, [name]: value };

  expect(listInvalidFields(values, null, TUESDAY_MORNING)).toEqual([name]);
});

it('lets an overdue revisit keep its time', () => {
  const dueAt = TUESDAY_MORNING - HOUR_MS;
  const savedRevisit = { ...buildRevisit({ dueAt: toTimestamp(dueAt) }), isInCalendar: false };

  expect(listInvalidFields({ ...VALID_VALUES, dueAt }, savedRevisit, TUESDAY_MORNING)).toEqual([]);
});
