import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Provider, ProviderStatus } from '@models/provider';

export const providers = sqliteTable('provider', {
  id: text().primaryKey(),
  territoryId: text().notNull(),
  businessName: text().notNull(),
  contactName: text().notNull(),
  phone: text(),
  address: text().notNull(),
  searchText: text().notNull(),
  lat: real().notNull(),
  lng: real().notNull(),
  pinSource: text().$type<Provider['pinSource']>().notNull(),
  pinMovedAt: text(),
  externalPlaceId: text(),
  categoryIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  status: text().$type<ProviderStatus>().notNull(),
  activeAgentId: text(),
  deletionRequested: integer({ mode: 'boolean' }).notNull(),
  createdBy: text().notNull(),
  updatedAt: text().notNull(),
  isOnServer: integer({ mode: 'boolean' }).notNull().default(false),
});
