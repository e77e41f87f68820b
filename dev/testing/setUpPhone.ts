import type { DeviceState } from '@dev/fakes/deviceControls';
import { FakeBackend } from '@dev/fakes/fakeBackend';
import type { Account } from '@models/account';
import type { Schemas } from '@models/apiTypes';
import { signIn } from '@services/session/sessionLifecycle';
import { AGENT, CATEGORIES, TERRITORY } from './builders';
import { stubMediaUploads } from './mediaStubs';
import { createTestPhone, type TestPhone } from './testPhone';

export interface PhoneOptions {
  account?: Account;
  /** Rows on the server before the first pull. */
  serverRows?: Schemas['ChangeSet'];
  /** Applied after sign-in and the first pull. */
  deviceState?: Partial<DeviceState>;
  isSignedOut?: boolean;
}

export interface PhoneFixture {
  phone: TestPhone;
  backend: FakeBackend;
  password: string;
  receivedBytesById: Map<string, number>;
}

const openPhones: TestPhone[] = [];

afterEach(() => Promise.all(openPhones.splice(0).map((phone) => phone.close())));

export function stubLogin(backend: FakeBackend, account: Account): void {
  const data = {
    account,
    accessToken: `access-${account.id}`,
    refreshToken: `refresh-${account.id}`,
  };
  backend.stub('POST /auth/login', () => ({ data }));
}

/** Creates a phone that is signed in to a fake backend and has completed its first sync. */
export async function setUpPhone({
  account = AGENT,
  serverRows = {},
  deviceState = {},
  isSignedOut,
}: PhoneOptions = {}): Promise<PhoneFixture> {
  const backend = new FakeBackend(account);
  backend.store.save({
    accounts: [account],
    territories: account.territoryId ? [TERRITORY] : [],
    categories: CATEGORIES,
    ...serverRows,
  });
  stubLogin(backend, account);
  const receivedBytesById = stubMediaUploads(backend);
  const phone = await createTestPhone({ httpAdapter: backend.httpAdapter });
  openPhones.push(phone);
  const password = crypto.randomUUID();
  if (!isSignedOut) {
    await signIn(phone.services, { agentCode: account.agentCode, password });
    await phone.services.session?.agent?.syncEngine.sync();
  }
  phone.controls.setState(deviceState);
  return { phone, backend, password, receivedBytesById };
}
