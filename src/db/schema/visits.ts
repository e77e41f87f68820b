import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const visits = sqliteTable(
  'visit',
  {
    id: text().primaryKey(),
    providerId: text().notNull(),
    agentId: text().notNull(),
    territoryId: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    pinLat: real().notNull(),
    pinLng: real().notNull(),
    accuracyM: real().notNull(),
    distanceM: real().notNull(),
    insideTerritory: integer({ mode: 'boolean' }).notNull(),
    isMocked: integer({ mode: 'boolean' }),
    flagged: integer({ mode: 'boolean' }).notNull(),
    flagReason: text(),
    at: text().notNull(),
  },
  (table) => [index('visit_provider_id_at').on(table.providerId, table.at)],
);
