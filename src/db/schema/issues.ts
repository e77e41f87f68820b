import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Schemas } from '@models/apiTypes';

export const issues = sqliteTable('issue', {
  id: text().primaryKey(),
  providerId: text(),
  mediaId: text(),
  type: text().$type<Schemas['IssueType']>().notNull(),
  text: text().notNull(),
  state: text().$type<Schemas['IssueState']>().notNull(),
  createdAt: text().notNull(),
  acknowledgedAt: text(),
  resolvedAt: text(),
  resolutionNote: text(),
});
