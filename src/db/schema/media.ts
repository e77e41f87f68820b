import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MediaKind, MediaSource, QualityDefect, UploadState } from '@models/media';

// Drizzle's own blob column needs Node's Buffer.
const bytes = customType<{ data: Uint8Array; driverData: Uint8Array | ArrayBuffer }>({
  dataType: () => 'blob',
  fromDriver: (value) => new Uint8Array(value),
});

export const media = sqliteTable(
  'media',
  {
    id: text().primaryKey(),
    packageId: text(),
    providerId: text(),
    kind: text().$type<MediaKind>().notNull(),
    caption: text(),
    sortOrder: integer().notNull(),
    source: text().$type<MediaSource>().notNull(),
    qualityDefect: text().$type<QualityDefect>(),
    sha256: text().notNull(),
    bytes: integer().notNull(),
    uploadState: text().$type<UploadState>().notNull(),
    remoteKey: text(),
    receivedBytes: integer().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('media_package_id').on(table.packageId),
    index('media_provider_id').on(table.providerId),
  ],
);

/** Photos are stored in the encrypted database, never as files. */
export const mediaBlobs = sqliteTable('media_blob', {
  mediaId: text()
    .primaryKey()
    .references(() => media.id, { onDelete: 'cascade' }),
  thumbnail: bytes().notNull(),
  content: bytes().notNull(),
});
