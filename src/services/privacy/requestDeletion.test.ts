import { findProvider } from '@db/repositories/providerRepository';
import { REVIEWER } from '@dev/testing/builders';
import { reconnectAndSync } from '@dev/testing/connectivity';
import { listPushedItems } from '@dev/testing/inspection';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { addProvider } from '@dev/testing/workflows';
import { requestDeletion } from './requestDeletion';

async function requestDeletionOffline() {
  const { phone, backend } = await setUpPhone({ deviceState: { connectionType: 'none' } });
  const providerId = await addProvider(phone.agent);
  await requestDeletion(phone.services.session, { providerId, note: null });
  return { phone, backend, providerId };
}

it('hides the provider at once while offline', async () => {
  const { phone, providerId } = await requestDeletionOffline();

  const provider = await findProvider(phone.agent.database.reader, providerId);

  expect(provider.deletionRequested).toBe(true);
});

it("sends an agent's request after the provider that it refers to", async () => {
  const { phone, backend } = await requestDeletionOffline();

  await reconnectAndSync(phone);

  const entities = listPushedItems(backend).map((item) => item.entity);
  expect(entities).toEqual(['provider', 'deletion_request']);
});

it("sends a reviewer's request directly", async () => {
  const { phone, backend } = await setUpPhone({ account: REVIEWER });
  backend.stub('POST /deletion-requests', () => ({ status: 204 }));
  const request = { providerId: 'provider-1', note: 'By phone' };

  await requestDeletion(phone.services.session, request);

  expect(backend.requests.at(-1)).toMatchObject({
    route: 'POST /deletion-requests',
    body: request,
  });
});
