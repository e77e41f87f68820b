export interface CalendarEvent {
  title: string;
  /** ISO 8601 timestamps. */
  startAt: string;
  endAt: string;
}

export interface Calendar {
  /** Creates the event, or updates eventId. Resolves its id, or null without a writable calendar. */
  saveEvent(event: CalendarEvent, eventId: string | null): Promise<string | null>;
  removeEvent(eventId: string): Promise<void>;
}

/** The picker is open while it is mounted. Values are epoch milliseconds, shown in Lagos time. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: number;
  minimumValue?: number;
  onChange: (value: number) => void;
  onClose: () => void;
}
