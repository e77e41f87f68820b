import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

import type { Calendar } from '@device/calendar';
import { toEpochMs, toTimestamp } from '@utils/time';

export const nativeCalendar: Calendar = {
  async saveEvent({ title, startAt, endAt }, eventId) {
    if (Platform.OS === 'ios') {
      // The library's event store sees a permission granted after launch only once it has
      // requested access itself. The request shows no second dialog.
      await CalendarEvents.requestPermissions();
    }
    // Android parses only the format of toISOString.
    const dates = {
      startDate: toTimestamp(toEpochMs(startAt)),
      endDate: toTimestamp(toEpochMs(endAt)),
    };
    // An update of an event that the user has deleted succeeds on Android and saves nothing.
    if (eventId !== null && (await CalendarEvents.findEventById(eventId))) {
      return CalendarEvents.saveEvent(title, { ...dates, id: eventId });
    }
    const calendarId = await findWritableCalendarId();
    return calendarId === null ? null : CalendarEvents.saveEvent(title, { ...dates, calendarId });
  },
  async removeEvent(eventId) {
    if (await CalendarEvents.findEventById(eventId)) {
      await CalendarEvents.removeEvent(eventId);
    }
  },
};

async function findWritableCalendarId(): Promise<string | null> {
  const calendars = await CalendarEvents.findCalendars();
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  const primaryCalendar = writableCalendars.find((calendar) => calendar.isPrimary);
  return (primaryCalendar ?? writableCalendars[0])?.id ?? null;
}
