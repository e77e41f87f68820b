import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const categories = sqliteTable('category', {
  id: text().primaryKey(),
  name: text().notNull(),
  groupName: text().notNull(),
  sortOrder: integer().notNull(),
});
