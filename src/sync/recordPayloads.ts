/** Queues a local row with exactly the fields that the server accepts from an agent. */
import type { Schemas } from '@models/apiTypes';
import type { Media } from '@models/media';
import type { Visit } from '@models/visit';
import { enqueueRecord, enqueueUploads } from './enqueue';
import type { QueueWriter } from './syncContext';

export function enqueueVisit(writer: QueueWriter, visit: Visit): Promise<void> {
  const { id, providerId } = visit;
  const payload: Schemas['VisitUpsert'] = {
    providerId,
    territoryId: visit.territoryId,
    lat: visit.lat,
    lng: visit.lng,
    pinLat: visit.pinLat,
    pinLng: visit.pinLng,
    accuracyM: visit.accuracyM,
    isMocked: visit.isMocked,
    flagReason: visit.flagReason,
    at: visit.at,
  };
  return enqueueRecord(writer, { entity: 'visit', entityId: id, providerId, payload });
}

export function enqueueRevisit(
  writer: QueueWriter,
  { id, providerId, dueAt, reason, done }: Schemas['RevisitRecord'],
): Promise<void> {
  const payload = { providerId, dueAt, reason, done };
  return enqueueRecord(writer, { entity: 'revisit', entityId: id, providerId, payload });
}

export async function enqueueIssue(
  writer: QueueWriter,
  { id, providerId, type, text, createdAt }: Schemas['IssueRecord'],
  media: Media | null,
): Promise<void> {
  const photo = media && {
    id: media.id,
    kind: media.kind,
    sha256: media.sha256,
    bytes: media.bytes,
  };
  const payload = { providerId, type, text, createdAt, photo };
  await enqueueRecord(writer, { entity: 'issue', entityId: id, providerId, payload });
  await enqueueUploads(writer, id, media ? [media] : []);
}

export function enqueueMessage(
  writer: QueueWriter,
  { id, body }: { id: string; body: string },
): Promise<void> {
  return enqueueRecord(writer, {
    entity: 'message',
    entityId: id,
    providerId: null,
    payload: { body },
  });
}

export function enqueueDeletionRequest(
  writer: QueueWriter,
  payload: Schemas['DeletionRequestUpsert'],
): Promise<void> {
  return enqueueRecord(writer, {
    entity: 'deletion_request',
    entityId: writer.crypto.generateUuid(),
    providerId: payload.providerId,
    payload,
  });
}
