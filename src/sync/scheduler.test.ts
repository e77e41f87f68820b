import { storedLastSyncAt } from '@db/repositories/profileRepository';
import { buildErrorResponse } from '@dev/fakes/fakeBackend';
import { buildProvider } from '@dev/testing/builders';
import { failWithTimeout } from '@dev/testing/faults';
import { readProviderNames, readQueue } from '@dev/testing/inspection';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { addProvider } from '@dev/testing/workflows';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@utils/time';
import { storedPullPosition } from './pullPosition';

it('retries a 503 after 30 s, 2 min, 10 min, 30 min and 30 min without user input', async () => {
  const { phone, backend } = await setUpPhone();
  const attemptTimes = [];
  backend.stub('POST /sync/push', (_request, respond) => {
    attemptTimes.push(Date.now());
    return attemptTimes.length <= 5 ? buildErrorResponse(503, 'unavailable') : respond();
  });

  await addProvider(phone.agent);
  await jest.advanceTimersByTimeAsync(2 * HOUR_MS);

  const delaysInMinutes = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]) / MINUTE_MS);
  expect(delaysInMinutes).toEqual([0.5, 2, 10, 30, 30]);
});

it('sends at once on reconnection, whatever the backoff', async () => {
  const { phone, backend } = await setUpPhone();
  const removeFault = backend.stub('POST /sync/push', failWithTimeout);
  await addProvider(phone.agent);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  removeFault();

  phone.controls.setState({ connectionType: 'cellular' });
  await jest.advanceTimersByTimeAsync(0);

  expect(await readQueue(phone)).toEqual([]);
});

it('pulls when a socket event arrives', async () => {
  const { phone, backend } = await setUpPhone();
  backend.store.save({ providers: [buildProvider({ businessName: 'New' })] });

  phone.serverChanges$.next();
  await jest.advanceTimersByTimeAsync(0);

  expect(await readProviderNames(phone)).toEqual(['New']);
});

it('syncs again 30 s after a database read error', async () => {
  const { phone, backend } = await setUpPhone();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const failingSelect = jest.spyOn(phone.agent.database.reader, 'select').mockImplementation(() => {
    throw new Error('disk I/O error');
  });
  await phone.agent.syncEngine.sync();
  await jest.advanceTimersByTimeAsync(0);
  failingSelect.mockRestore();
  consoleError.mockRestore();
  backend.store.save({ providers: [buildProvider({ businessName: 'New' })] });

  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(await readProviderNames(phone)).toEqual(['New']);
});

it('closes the socket in the background', async () => {
  const { phone } = await setUpPhone();

  phone.controls.setState({ lifecycle: { isForeground: false, changedAt: Date.now() } });

  expect(phone.serverChanges$.observed).toBe(false);
});

it.each([
  ['1970', () => 0],
  ['a year ahead', () => Date.now() + 365 * DAY_MS],
])('does not stall after a failure while the clock was set to %s', async (_label, getWrongTime) => {
  const { phone, backend } = await setUpPhone();
  const correctTime = Date.now();
  jest.setSystemTime(getWrongTime());
  const removeFault = backend.stub('POST /sync/push', failWithTimeout);
  await addProvider(phone.agent);
  await jest.advanceTimersByTimeAsync(0);
  removeFault();

  jest.setSystemTime(correctTime);
  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);

  expect(await readQueue(phone)).toEqual([]);
});

it.each([200, 302, 401, 403])(
  'changes nothing when a captive portal answers %i',
  async (status) => {
    const { phone, backend } = await setUpPhone();
    const position = await storedPullPosition.read(phone.agent.database.reader);
    const tokens = phone.services.session.api.getTokens();
    backend.stub('', () => ({
      status,
      data: '<html>Buy data</html>',
      headers: { 'content-type': 'text/html' },
    }));

    await addProvider(phone.agent);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(await readQueue(phone)).toMatchObject([
      { isRefused: false, lastError: { code: 'unreachable' } },
    ]);
    expect(await storedPullPosition.read(phone.agent.database.reader)).toEqual(position);
    expect(phone.services.session.api.getTokens()).toEqual(tokens);
  },
);

it('does not advance the last sync time while every request times out', async () => {
  const { phone, backend } = await setUpPhone();
  const lastSyncAt = Date.now();
  backend.stub('', failWithTimeout);

  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(await storedLastSyncAt.read(phone.agent.database.reader)).toBe(lastSyncAt);
});

it('sends on Retry although the OS reports no connection', async () => {
  const { phone } = await setUpPhone();
  jest.spyOn(phone.services.device.network, 'getConnectionType').mockResolvedValue('none');
  await addProvider(phone.agent);

  await phone.agent.syncEngine.sync({ ignoreBackoff: true, ignoreOffline: true });

  expect(await readQueue(phone)).toEqual([]);
});

describe('"Wi-Fi only" on mobile data', () => {
  async function setUpWifiOnly() {
    const fixture = await setUpPhone({ deviceState: { connectionType: 'cellular' } });
    fixture.phone.services.settingsStore.setState({ isWifiOnly: true });
    return fixture;
  }

  it('holds the queue', async () => {
    const { phone } = await setUpWifiOnly();

    await addProvider(phone.agent);
    await phone.agent.syncEngine.sync();

    expect(await readQueue(phone)).toMatchObject([{ attempts: 0 }]);
  });

  it('still pulls', async () => {
    const { phone, backend } = await setUpWifiOnly();
    backend.store.save({ providers: [buildProvider({ businessName: 'New' })] });

    await phone.agent.syncEngine.sync();

    expect(await readProviderNames(phone)).toEqual(['New']);
  });

  it('applies again after one sync was allowed on mobile data', async () => {
    const { phone } = await setUpWifiOnly();
    await phone.agent.syncEngine.sync({ allowMobileData: true });

    await addProvider(phone.agent);
    await phone.agent.syncEngine.sync();

    expect(await readQueue(phone)).toHaveLength(1);
  });
});
