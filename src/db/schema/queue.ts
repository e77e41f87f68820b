import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { QueueEntity, QueueItem, QueuePayload, SyncFailure } from '@models/queue';

export const queueItems = sqliteTable(
  'queue_item',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    entity: text().$type<QueueEntity>().notNull(),
    entityId: text().notNull(),
    op: text().$type<QueueItem['op']>().notNull(),
    payload: text({ mode: 'json' }).$type<QueuePayload>(),
    version: integer(),
    providerId: text(),
    dependencyIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    sizeBytes: integer().notNull(),
    attempts: integer().notNull().default(0),
    hashMismatchCount: integer().notNull().default(0),
    isRefused: integer({ mode: 'boolean' }).notNull().default(false),
    lastError: text({ mode: 'json' }).$type<SyncFailure>(),
    nextTryAt: integer().notNull().default(0),
    createdAt: text().notNull(),
  },
  (table) => [index('queue_item_entity_id').on(table.entityId)],
);

/** During a pull that started again, the ids of the local rows that it has not yet delivered. */
export const unconfirmedRows = sqliteTable('unconfirmed_row', { id: text().primaryKey() });
