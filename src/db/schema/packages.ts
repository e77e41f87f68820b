import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PackageRecord, PackageState } from '@models/package';

export const packages = sqliteTable(
  'package',
  {
    id: text().primaryKey(),
    providerId: text().notNull(),
    state: text().$type<PackageState>().notNull().default('draft'),
    bvn: text().notNull().default(''),
    nin: text().notNull().default(''),
    fullName: text().notNull().default(''),
    dob: text().notNull().default(''),
    cacNumber: text(),
    categoryIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    noticeReadAt: text(),
    consentAt: text(),
    consentNoticeVersion: text(),
    baseVersion: integer().notNull().default(0),
    hasUnsentEdits: integer({ mode: 'boolean' }).notNull().default(true),
    hasConflict: integer({ mode: 'boolean' }).notNull().default(false),
    seenVersion: integer().notNull().default(0),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    serverCopy: text({ mode: 'json' }).$type<PackageRecord>(),
  },
  (table) => [index('package_provider_id').on(table.providerId)],
);
