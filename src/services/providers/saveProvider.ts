import { storedTerritory } from '@db/repositories/profileRepository';
import { getProvider, saveProviders } from '@db/repositories/providerRepository';
import { listEntityItems } from '@db/repositories/queueRepository';
import type { Provider, ProviderChanges } from '@models/provider';
import { diffProviderFields, type ProviderFields } from '@models/providerForm';
import { type AgentContext, commitAndSync } from '@services/agentContext';
import { enqueueProvider } from '@sync/enqueue';
import type { QueueWriter } from '@sync/syncContext';
import { getCurrentTimestamp } from '@utils/time';

export type NewProvider = ProviderChanges &
  Pick<Provider, 'businessName' | 'lat' | 'lng' | 'pinSource'>;

/** Resolves the id of the provider, which is created in the agent's current territory. */
export function createProvider(
  context: AgentContext,
  fields: NewProvider,
  id = context.device.crypto.generateUuid(),
): Promise<string> {
  return commitAndSync(context, async (writer) => {
    const territory = await storedTerritory.read(writer.transaction);
    if (!territory) {
      throw new Error(`agent ${context.account.id} has no territory`);
    }
    const provider: Provider = {
      id,
      territoryId: territory.id,
      contactName: '',
      phone: null,
      address: '',
      categoryIds: [],
      pinMovedAt: null,
      externalPlaceId: null,
      status: 'prospect',
      activeAgentId: null,
      deletionRequested: false,
      createdBy: context.account.id,
      updatedAt: getCurrentTimestamp(),
      ...fields,
    };
    await saveProviders(writer.transaction, [provider]);
    // Values prefilled from a place must not overwrite the edits of a colleague who saved it first.
    const values = fields.externalPlaceId ? { initial: fields, changes: {} } : { changes: fields };
    await enqueueProvider(writer, id, { territoryId: territory.id, ...values });
    return id;
  });
}

/** changes must hold only the fields that the agent set, so that two agents' edits merge. */
export function updateProvider(
  context: AgentContext,
  providerId: string,
  changes: ProviderChanges,
): Promise<void> {
  return commitAndSync(context, (writer) => writeProviderChanges(writer, providerId, changes));
}

/** Creates a provider when original is null, otherwise saves what differs. Resolves its id. */
export async function saveProviderFields(
  context: AgentContext,
  fields: ProviderFields,
  original: Provider | null,
): Promise<string> {
  if (!original) {
    return createProvider(context, fields);
  }
  const changes = diffProviderFields(original, fields, getCurrentTimestamp());
  const queuedItems = await listEntityItems(context.database.reader, original.id);
  // The cause of a refusal can be on the server, so a save without a change sends the item again.
  if (Object.keys(changes).length > 0 || queuedItems.some((item) => item.isRefused)) {
    await updateProvider(context, original.id, changes);
  }
  return original.id;
}

/** serverOwnedFields predicts values that the server will set; they are stored but not sent. */
export async function writeProviderChanges(
  writer: QueueWriter,
  providerId: string,
  changes: ProviderChanges,
  serverOwnedFields: Partial<Provider> = {},
): Promise<void> {
  const provider = await getProvider(writer.transaction, providerId);
  await saveProviders(writer.transaction, [
    { ...provider, ...changes, ...serverOwnedFields, updatedAt: getCurrentTimestamp() },
  ]);
  await enqueueProvider(writer, providerId, { territoryId: provider.territoryId, changes });
}
