import { fetchCategories } from '@api/endpoints/categories';
import { buildErrorResponse } from '@dev/fakes/fakeBackend';
import { AGENT } from '@dev/testing/builders';
import { disconnectPhone, reconnectAndSync } from '@dev/testing/connectivity';
import { dropResponse, failWithTimeout } from '@dev/testing/faults';
import { readPackage, readProviderNames, readQueue } from '@dev/testing/inspection';
import { setUpPhone, stubLogin } from '@dev/testing/setUpPhone';
import { addProvider, createDraft } from '@dev/testing/workflows';
import { restoreSession, signIn, signOut } from './sessionLifecycle';
import { discardStoredSession } from './sessionRecovery';

const DATABASE_KEY_NAME = `databaseKey.${AGENT.id}`;
const REFRESHED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

const getStatus = (phone) => phone.services.sessionStore.getState().status;
const hasDatabase = (phone) => phone.services.device.databaseFiles.exists(`${AGENT.id}.db`);
const listRequests = (backend, route) => backend.requests.filter((item) => item.route === route);

function signInAs({ phone, backend, password }, account) {
  stubLogin(backend, account);
  phone.controls.setState({ connectionType: 'wifi' });
  return signIn(phone.services, { agentCode: account.agentCode, password });
}

async function setUpQueuedWork() {
  const fixture = await setUpPhone();
  await disconnectPhone(fixture.phone);
  await addProvider(fixture.phone.agent, { businessName: 'Bisi Couture' });
  return fixture;
}

describe('token refresh', () => {
  /** Returns a function that removes the stub. */
  function expireAccessToken(backend) {
    const removeStub = backend.stub('', ({ config }, respond) =>
      config.headers.Authorization === `Bearer access-${AGENT.id}`
        ? buildErrorResponse(401, 'unauthorized')
        : respond(),
    );
    backend.stub('POST /auth/refresh', () => ({ data: REFRESHED_TOKENS }));
    return removeStub;
  }

  it.each([
    ['times out', failWithTimeout],
    ['gets 503', () => buildErrorResponse(503, 'unavailable')],
  ])('stays signed in when the refresh %s', async (_name, failRefresh) => {
    const { phone, backend } = await setUpQueuedWork();
    expireAccessToken(backend);
    backend.stub('POST /auth/refresh', failRefresh);

    await reconnectAndSync(phone);

    expect(listRequests(backend, 'POST /auth/refresh')).not.toHaveLength(0);
    expect(getStatus(phone)).toBe('signed_in');
  });

  async function setUpRefusedRefresh() {
    const fixture = await setUpQueuedWork();
    const acceptAccessToken = expireAccessToken(fixture.backend);
    fixture.backend.stub('POST /auth/refresh', () => buildErrorResponse(401, 'unauthorized'));
    await reconnectAndSync(fixture.phone);
    acceptAccessToken();
    return fixture;
  }

  it('a refresh 401 shows sign-in', async () => {
    const { phone } = await setUpRefusedRefresh();

    expect(getStatus(phone)).toBe('expired');
  });

  it('a refresh 401 keeps the queue', async () => {
    const fixture = await setUpRefusedRefresh();

    await signInAs(fixture, AGENT);
    await reconnectAndSync(fixture.phone);

    expect(fixture.backend.store.listRows('providers')).toHaveLength(1);
  });

  it('five concurrent 401 responses cause one refresh', async () => {
    const { phone, backend } = await setUpPhone();
    expireAccessToken(backend);

    await Promise.all(Array.from({ length: 5 }, () => fetchCategories(phone.agent.api)));

    expect(listRequests(backend, 'POST /auth/refresh')).toHaveLength(1);
  });

  it('the session survives a lost refresh response', async () => {
    const { phone, backend } = await setUpPhone();
    expireAccessToken(backend);
    const deliverResponses = backend.stub('POST /auth/refresh', dropResponse);
    await expect(fetchCategories(phone.agent.api)).rejects.toThrow('request timed out');

    deliverResponses();

    expect(await fetchCategories(phone.agent.api)).not.toHaveLength(0);
  });

  it('keeps refreshed tokens across a relaunch', async () => {
    const { phone, backend } = await setUpPhone();
    expireAccessToken(backend);
    await fetchCategories(phone.agent.api);

    await phone.relaunch();

    expect(phone.services.session.api.getTokens()).toEqual(REFRESHED_TOKENS);
  });
});

describe('sign-in and sign-out', () => {
  it('opens the session before the password verifier is derived', async () => {
    const fixture = await setUpPhone({ isSignedOut: true });
    let finishDerivation;
    const derivation = new Promise((resolve) => (finishDerivation = resolve));
    jest
      .spyOn(fixture.phone.services.device.crypto, 'derivePasswordKey')
      .mockReturnValueOnce(derivation);

    await signInAs(fixture, AGENT);

    expect(getStatus(fixture.phone)).toBe('signed_in');
    finishDerivation('');
  });

  it('revokes the refresh token', async () => {
    const { phone, backend } = await setUpPhone();

    await signOut(phone.services);

    const [request] = listRequests(backend, 'POST /auth/logout');
    expect(request.config.headers.Authorization).toBe(`Bearer refresh-${AGENT.id}`);
  });

  it('stays signed out after an offline sign-out and a relaunch', async () => {
    const { phone } = await setUpQueuedWork();

    await signOut(phone.services);
    await phone.relaunch();

    expect(getStatus(phone)).toBe('signed_out');
  });

  it('deletes the database and its key when nothing is unsent', async () => {
    const { phone } = await setUpPhone();

    await signOut(phone.services);

    expect(await hasDatabase(phone)).toBe(false);
    expect(await phone.services.device.secureStorage.getItem(DATABASE_KEY_NAME)).toBeNull();
  });

  it('keeps a draft although the queue is empty', async () => {
    const fixture = await setUpPhone();
    const { packageId } = await createDraft(fixture.phone.agent);
    await reconnectAndSync(fixture.phone);
    expect(await readQueue(fixture.phone)).toEqual([]);

    await signOut(fixture.phone.services);
    await signInAs(fixture, AGENT);

    expect(await readPackage(fixture.phone, packageId)).not.toBeNull();
  });

  it("the next account sees and sends nothing of the first one's work", async () => {
    const fixture = await setUpQueuedWork();
    await signOut(fixture.phone.services);

    await signInAs(fixture, { ...AGENT, id: 'agent-2' });
    await reconnectAndSync(fixture.phone);

    expect(await readProviderNames(fixture.phone)).toEqual([]);
    expect(listRequests(fixture.backend, 'POST /sync/push')).toEqual([]);
  });

  it('queued work is sent when its account returns', async () => {
    const fixture = await setUpQueuedWork();
    await signOut(fixture.phone.services);
    await signInAs(fixture, { ...AGENT, id: 'agent-2' });
    await signOut(fixture.phone.services);

    await signInAs(fixture, AGENT);
    await reconnectAndSync(fixture.phone);

    expect(fixture.backend.store.listRows('providers')).toHaveLength(1);
  });
});

describe('an unreadable database key', () => {
  it.each([
    ['is missing', (storage) => storage.removeItem(DATABASE_KEY_NAME)],
    ['is wrong', (storage) => storage.setItem(DATABASE_KEY_NAME, '00')],
  ])('keeps the database when the key %s', async (_name, corruptKey) => {
    const { phone } = await setUpPhone();
    await corruptKey(phone.services.device.secureStorage);

    await phone.relaunch();

    expect(getStatus(phone)).toBe('key_unreadable');
    expect(await hasDatabase(phone)).toBe(true);
  });

  async function setUpKeychainFailure() {
    const { phone } = await setUpQueuedWork();
    const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest
      .spyOn(phone.services.device.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('E_INTERNAL_ERROR'));
    await phone.relaunch();
    return { phone, consoleError };
  }

  it('logs the cause when the keychain fails', async () => {
    const { consoleError } = await setUpKeychainFailure();

    expect(consoleError).toHaveBeenLastCalledWith('session start failed: Error: E_INTERNAL_ERROR');
  });

  it('recovers unsent work when a retry can read the keychain', async () => {
    const { phone } = await setUpKeychainFailure();
    expect(getStatus(phone)).toBe('restore_failed');

    await restoreSession(phone.services);

    expect(await readProviderNames(phone)).toEqual(['Bisi Couture']);
  });

  it('keeps the database when the agent signs out instead', async () => {
    const { phone } = await setUpPhone();
    await phone.services.device.secureStorage.removeItem(DATABASE_KEY_NAME);
    await phone.relaunch();

    await discardStoredSession(phone.services);

    expect(getStatus(phone)).toBe('signed_out');
    expect(await hasDatabase(phone)).toBe(true);
  });
});
