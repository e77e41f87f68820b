import { buildErrorResponse } from '@dev/fakes/fakeBackend';
import { buildPhoto } from '@dev/testing/builders';
import { failWithTimeout } from '@dev/testing/faults';
import { readQueue } from '@dev/testing/inspection';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { createSubmission, REQUIRED_MEDIA_KINDS } from '@dev/testing/workflows';
import { SECOND_MS } from '@utils/time';
import { runBackgroundSync } from './backgroundSync';
import { createServices } from './createServices';

/** Queues a submission offline, then sends the app to the background and regains signal. */
async function setUpBackgroundWork() {
  const fixture = await setUpPhone({ deviceState: { connectionType: 'none' } });
  await createSubmission(fixture.phone.agent, {
    photos: REQUIRED_MEDIA_KINDS.map((kind) => buildPhoto(kind)),
  });
  await fixture.phone.agent.syncEngine.sync();
  fixture.phone.controls.setState({ lifecycle: { isForeground: false, changedAt: Date.now() } });
  fixture.phone.controls.setState({ connectionType: 'wifi' });
  return fixture;
}

it('sends the queue while no JavaScript timer runs', async () => {
  const { phone } = await setUpBackgroundWork();

  await runBackgroundSync(phone.services);

  expect(await readQueue(phone)).toEqual([]);
});

it('opens the stored session in a headless process', async () => {
  const { phone, backend } = await setUpBackgroundWork();
  await phone.close();

  await runBackgroundSync(createServices(phone.services.device, phone.services.config));

  expect(backend.store.listRows('packages')).toMatchObject([{ state: 'submitted' }]);
});

/** Advances the clock during each request, and honours its timeout as the native client does. */
function delayRequests(backend, durationMs) {
  backend.stub('', ({ config }, respond) => {
    jest.setSystemTime(Date.now() + Math.min(durationMs, config.timeout));
    return config.timeout < durationMs ? failWithTimeout() : respond();
  });
}

it('ends at its 25 s budget on a slow link', async () => {
  const { phone, backend } = await setUpBackgroundWork();
  delayRequests(backend, 10 * SECOND_MS);
  const startedAt = Date.now();

  await runBackgroundSync(phone.services);

  expect(Date.now() - startedAt).toBe(25 * SECOND_MS);
});

it.each([
  ['the token refresh', 15],
  ['the retry that follows a token refresh', 10],
])('ends at its 25 s budget during %s', async (_name, requestSeconds) => {
  const { phone, backend } = await setUpBackgroundWork();
  backend.stub('POST /sync/push', () => buildErrorResponse(401, 'unauthorized'));
  backend.stub('POST /auth/refresh', () => ({ data: { accessToken: 'a', refreshToken: 'r' } }));
  delayRequests(backend, requestSeconds * SECOND_MS);
  const startedAt = Date.now();

  await runBackgroundSync(phone.services);

  expect(Date.now() - startedAt).toBe(25 * SECOND_MS);
});
