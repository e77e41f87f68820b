/** Sequences of real use cases that bring an agent's device into a state. */
import type { MediaKind, NewPhoto } from '@models/media';
import type { PackageFields } from '@models/package';
import type { AgentContext } from '@services/agentContext';
import { addPackagePhoto, updatePackageFields } from '@services/packages/editPackage';
import { startPackage, submitPackage } from '@services/packages/packageLifecycle';
import { createProvider, type NewProvider } from '@services/providers/saveProvider';
import { recordVisit } from '@services/visits/recordVisit';
import { buildFix, buildPackageFields, buildPhoto, buildProvider } from './builders';

export const REQUIRED_MEDIA_KINDS: MediaKind[] = ['nin_card', 'profile', 'portfolio', 'signature'];

export function addProvider(
  agent: AgentContext,
  overrides: Partial<NewProvider> = {},
): Promise<string> {
  const { businessName, contactName, phone, address, lat, lng, pinSource, categoryIds } =
    buildProvider();
  return createProvider(agent, {
    businessName,
    contactName,
    phone: phone ?? undefined,
    address,
    lat,
    lng,
    pinSource,
    categoryIds,
    ...overrides,
  });
}

export interface DraftOptions {
  provider?: Partial<NewProvider>;
  fields?: Partial<PackageFields>;
  photos?: NewPhoto[];
}

/** Adds a provider, checks in, and fills a package. By default the package is ready to submit. */
export async function createDraft(
  agent: AgentContext,
  options: DraftOptions = {},
): Promise<{ providerId: string; packageId: string }> {
  const providerId = await addProvider(agent, options.provider);
  const { lat, lng } = buildProvider(options.provider);
  await recordVisit(agent, { providerId, fix: buildFix({ lat, lng }), reason: null });
  const packageId = await startPackage(agent, providerId);
  await updatePackageFields(agent, packageId, buildPackageFields(options.fields));
  for (const photo of options.photos ?? REQUIRED_MEDIA_KINDS.map((kind) => buildPhoto(kind))) {
    await addPackagePhoto(agent, packageId, photo);
  }
  return { providerId, packageId };
}

export async function createSubmission(
  agent: AgentContext,
  options?: DraftOptions,
): ReturnType<typeof createDraft> {
  const ids = await createDraft(agent, options);
  await submitPackage(agent, ids.packageId);
  return ids;
}
