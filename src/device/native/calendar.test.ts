import CalendarEvents, {
  type Calendar,
  type CalendarEventReadable,
} from 'react-native-calendar-events';

import { nativeCalendar } from './calendar';

jest.mock('react-native-calendar-events');

const EVENT = { title: 'Revisit', startAt: '2027-01-19T10:00+01:00', endAt: '2027-01-19T09:30Z' };
const HOLIDAY_CALENDAR = { id: 'holidays', allowsModifications: false } as Calendar;
const SHARED_CALENDAR = { id: 'shared', allowsModifications: true } as Calendar;
const PRIMARY_CALENDAR = { id: 'primary', allowsModifications: true, isPrimary: true } as Calendar;

const library = jest.mocked(CalendarEvents);
const getSavedDetails = () => library.saveEvent.mock.lastCall?.[1];

beforeEach(() => {
  jest.clearAllMocks();
  library.findCalendars.mockResolvedValue([HOLIDAY_CALENDAR, SHARED_CALENDAR, PRIMARY_CALENDAR]);
  library.findEventById.mockResolvedValue(null);
});

it('passes dates in the format of toISOString', async () => {
  await nativeCalendar.saveEvent(EVENT, null);

  expect(getSavedDetails()).toMatchObject({
    startDate: '2027-01-19T09:00:00.000Z',
    endDate: '2027-01-19T09:30:00.000Z',
  });
});

it('creates an event in the primary calendar', async () => {
  await nativeCalendar.saveEvent(EVENT, null);

  expect(getSavedDetails()?.calendarId).toBe('primary');
});

it('uses the first writable calendar when none is primary', async () => {
  library.findCalendars.mockResolvedValue([HOLIDAY_CALENDAR, SHARED_CALENDAR]);

  await nativeCalendar.saveEvent(EVENT, null);

  expect(getSavedDetails()?.calendarId).toBe('shared');
});

it('resolves null without a writable calendar', async () => {
  library.findCalendars.mockResolvedValue([HOLIDAY_CALENDAR]);

  expect(await nativeCalendar.saveEvent(EVENT, null)).toBeNull();
});

it('updates an event that still exists', async () => {
  library.findEventById.mockResolvedValue({ id: '7' } as CalendarEventReadable);

  await nativeCalendar.saveEvent(EVENT, '7');

  expect(getSavedDetails()?.id).toBe('7');
});

it('creates the event again after the user deleted it', async () => {
  await nativeCalendar.saveEvent(EVENT, '7');

  expect(getSavedDetails()).not.toHaveProperty('id');
});
