import type { Calendar } from '@device/calendar';
import type { DeviceControls } from './deviceControls';

export function createFakeCalendar(controls: DeviceControls): Calendar {
  function requirePermission(): void {
    const status = controls.getState().permissions.calendar;
    if (status !== 'granted') {
      throw new Error(`calendar permission is ${status}; expected granted`);
    }
  }

  return {
    async saveEvent(event, eventId) {
      requirePermission();
      const isUpdate = eventId !== null && eventId in controls.getState().calendarEvents;
      const id = isUpdate ? eventId : crypto.randomUUID();
      controls.setState(({ calendarEvents }) => ({
        calendarEvents: { ...calendarEvents, [id]: event },
      }));
      return id;
    },
    async removeEvent(eventId) {
      requirePermission();
      const calendarEvents = { ...controls.getState().calendarEvents };
      delete calendarEvents[eventId];
      controls.setState({ calendarEvents });
    },
  };
}
