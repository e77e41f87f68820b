import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const messages = sqliteTable(
  'message',
  {
    id: text().primaryKey(),
    senderId: text().notNull(),
    senderName: text().notNull(),
    body: text().notNull(),
    /** The server's arrival order; null while the message is queued. */
    sequence: integer(),
    sentAt: text().notNull(),
  },
  (table) => [index('message_sequence').on(table.sequence)],
);
