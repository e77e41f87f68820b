import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const revisits = sqliteTable(
  'revisit',
  {
    id: text().primaryKey(),
    providerId: text().notNull(),
    dueAt: text().notNull(),
    reason: text().notNull(),
    done: integer({ mode: 'boolean' }).notNull(),
    /** The calendar toggle. It applies to this device only, so it is not synced. */
    isInCalendar: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('revisit_provider_id').on(table.providerId)],
);

/** What the device calendar holds. A row outlives its revisit until the event has been removed. */
export const calendarEvents = sqliteTable('calendar_event', {
  revisitId: text().primaryKey(),
  calendarEventId: text().notNull(),
  title: text().notNull(),
  startAt: text().notNull(),
});
