import { getProvider } from '@db/repositories/providerRepository';
import { buildPackageRecord, buildProvider } from '@dev/testing/builders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { Schemas } from '@models/apiTypes';
import type { Provider } from '@models/provider';
import { discardDraft, startPackage } from './packageLifecycle';

async function setUpOfflineDraft(provider: Provider, packages: Schemas['ChangeSet']['packages']) {
  const { phone } = await setUpPhone({
    serverRows: { providers: [provider], packages },
    deviceState: { connectionType: 'none' },
  });
  return { agent: phone.agent, packageId: await startPackage(phone.agent, provider.id) };
}

it('makes the provider a prospect again when its first draft is discarded', async () => {
  const provider = buildProvider({ status: 'prospect' });
  const { agent, packageId } = await setUpOfflineDraft(provider, []);

  await discardDraft(agent, packageId);

  expect((await getProvider(agent.database.reader, provider.id)).status).toBe('prospect');
});

it('makes the provider rejected again when a draft after a rejection is discarded', async () => {
  const provider = buildProvider({ status: 'rejected' });
  const rejectedPackage = buildPackageRecord({ providerId: provider.id, state: 'rejected' });
  const { agent, packageId } = await setUpOfflineDraft(provider, [rejectedPackage]);

  await discardDraft(agent, packageId);

  expect((await getProvider(agent.database.reader, provider.id)).status).toBe('rejected');
});
