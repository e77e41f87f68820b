import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const revisits = sqliteTable(
  'revisit',
  {
    id: text().primaryKey(),
    providerId: text().notNull(),
    dueAt: text().notNull(),
    reason: text().notNull(),
    done: integer({ mode: 'boolean' }).notNull(),
    /** Valid on this device only, so it is not synced. */
    calendarEventId: text(),
  },
  (table) => [index('revisit_provider_id').on(table.providerId)],
);
