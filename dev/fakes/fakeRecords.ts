/** Completes a pushed payload with the fields that the server owns. */
import { buildPackageRecord, buildProvider, buildVisit } from '@dev/testing/builders';
import type { Schemas } from '@models/apiTypes';
import type { ProviderUpsert } from '@models/provider';
import { getCurrentTimestamp } from '@utils/time';

export const RECORD_TABLES: Partial<Record<Schemas['PushEntity'], keyof Schemas['ChangeSet']>> = {
  provider: 'providers',
  visit: 'visits',
  package: 'packages',
  revisit: 'revisits',
  issue: 'issues',
  message: 'messages',
};

export function buildPushedRecord(
  item: Schemas['PushItem'],
  storedRow: object | undefined,
  account: Schemas['AccountRecord'],
  sequence: number,
): object {
  const { entityId: id, payload } = item;
  switch (item.entity) {
    case 'provider': {
      const { territoryId, initial, changes } = payload as ProviderUpsert;
      const emptyFields = { contactName: '', phone: null, address: '', categoryIds: [] };
      const activeAgent = changes.status && {
        activeAgentId: changes.status === 'in_progress' ? account.id : null,
      };
      return {
        ...buildProvider({ id, territoryId, ...emptyFields, ...initial }),
        ...storedRow,
        ...changes,
        ...activeAgent,
        updatedAt: getCurrentTimestamp(),
      };
    }
    case 'visit': {
      const visit = payload as Schemas['VisitUpsert'];
      return buildVisit({ id, ...visit, flagged: visit.flagReason !== null });
    }
    case 'package':
      return buildPushedPackage(item, storedRow as Schemas['PackageRecord'] | undefined);
    case 'issue': {
      const { photo, ...issue } = payload as Schemas['IssueUpsert'];
      return {
        id,
        ...issue,
        mediaId: photo?.id ?? null,
        state: 'open',
        acknowledgedAt: null,
        resolvedAt: null,
        resolutionNote: null,
      };
    }
    case 'message':
      return {
        id,
        ...payload,
        senderId: account.id,
        senderName: account.displayName,
        sequence,
        sentAt: getCurrentTimestamp(),
      };
    default:
      return { id, ...payload };
  }
}

function buildPushedPackage(
  item: Schemas['PushItem'],
  stored: Schemas['PackageRecord'] | undefined,
): Schemas['PackageRecord'] {
  const { queuedAt, media, ...fields } = item.payload as Schemas['PackageUpsert'];
  return buildPackageRecord({
    state: 'draft',
    submittedAt: null,
    ...stored,
    ...fields,
    ...(queuedAt && { state: 'submitted', submittedAt: getCurrentTimestamp() }),
    id: item.entityId,
    version: item.version ?? 0,
    media: media.map((photo) => ({
      ...photo,
      isUploaded: stored?.media.find(({ id }) => id === photo.id)?.isUploaded ?? false,
    })),
  });
}
