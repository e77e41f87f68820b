import { fromByteArray } from 'base64-js';

import { fetchMediaContent } from '@api/endpoints/media';
import { findMediaBytes } from '@db/repositories/mediaRepository';
import type { Crypto } from '@device/system';
import type { EncodedPhoto, Media, NewPhoto } from '@models/media';
import type { Session } from '@services/session/openSession';
import { getCurrentTimestamp } from '@utils/time';

/** Builds the row of a photo that belongs to no package or provider yet. */
export async function buildMediaRow(crypto: Crypto, photo: NewPhoto): Promise<Media> {
  return {
    id: crypto.generateUuid(),
    packageId: null,
    providerId: null,
    sortOrder: 0,
    kind: photo.kind,
    source: photo.source,
    caption: photo.caption ?? null,
    qualityDefect: photo.qualityDefect ?? null,
    sha256: await crypto.computeSha256(photo.content),
    bytes: photo.content.length,
    uploadState: 'local',
    remoteKey: null,
    receivedBytes: 0,
    createdAt: getCurrentTimestamp(),
  };
}

export function encodeJpegUri(content: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(content)}`;
}

/** Reads the photo from the device, or from the server when the device does not have it. */
export async function loadPhotoUri(
  { agent, api }: Session,
  mediaId: string,
  variant: keyof EncodedPhoto,
): Promise<string> {
  const localBytes = agent && (await findMediaBytes(agent.database.reader, mediaId, variant));
  return encodeJpegUri(
    localBytes ?? (await fetchMediaContent(api, mediaId, variant === 'thumbnail')),
  );
}
