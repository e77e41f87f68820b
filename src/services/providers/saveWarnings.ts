import { storedTerritory } from '@db/repositories/profileRepository';
import { listDuplicateCandidates } from '@db/repositories/prospectRepository';
import { type DuplicateMatch, matchDuplicates } from '@models/duplicateProvider';
import { isPointInPolygon } from '@models/geometry';
import type { Provider } from '@models/provider';
import type { ProviderFields } from '@models/providerForm';
import type { AgentContext } from '@services/agentContext';

export interface SaveWarnings {
  duplicates: DuplicateMatch[];
  isOutsideTerritory: boolean;
}

/** Resolves null when there is no warning. One that already applied to original is omitted. */
export async function findSaveWarnings(
  { database }: AgentContext,
  fields: ProviderFields,
  original: Provider | null,
): Promise<SaveWarnings | null> {
  const identity = { ...fields, phone: fields.phone ?? null };
  const candidates = await listDuplicateCandidates(database.reader, identity);
  const ignoredIds = original
    ? [original.id, ...matchDuplicates(original, candidates).map(({ provider }) => provider.id)]
    : [];
  const duplicates = matchDuplicates(
    identity,
    candidates.filter(({ id }) => !ignoredIds.includes(id)),
  );

  const polygon = (await storedTerritory.read(database.reader))?.polygon ?? [];
  const isNewPin = fields.lat !== original?.lat || fields.lng !== original.lng;
  const isOutsideTerritory = isNewPin && !isPointInPolygon(fields, polygon);
  return duplicates.length > 0 || isOutsideTerritory ? { duplicates, isOutsideTerritory } : null;
}
