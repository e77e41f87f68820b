import type { DeviceAdapters } from '@device/deviceAdapters';
import type { Account, TokenPair } from '@models/account';

export interface Credentials {
  account: Account;
  tokens: TokenPair;
}

// Stored in preferences because, unlike the iOS keychain, they do not survive an uninstall.
const ACTIVE_ACCOUNT_KEY = 'activeAccountId';

const getCredentialsKey = (accountId: string) => `credentials.${accountId}`;

export async function loadCredentials({
  preferences,
  secureStorage,
}: DeviceAdapters): Promise<Credentials | null> {
  const accountId = await preferences.getItem(ACTIVE_ACCOUNT_KEY);
  const json = accountId && (await secureStorage.getItem(getCredentialsKey(accountId)));
  return json ? (JSON.parse(json) as Credentials) : null;
}

export async function saveCredentials(
  { preferences, secureStorage }: DeviceAdapters,
  credentials: Credentials,
): Promise<void> {
  await secureStorage.setItem(
    getCredentialsKey(credentials.account.id),
    JSON.stringify(credentials),
  );
  await preferences.setItem(ACTIVE_ACCOUNT_KEY, credentials.account.id);
}

export async function deleteCredentials(
  { preferences, secureStorage }: DeviceAdapters,
  accountId: string,
): Promise<void> {
  await preferences.removeItem(ACTIVE_ACCOUNT_KEY);
  await secureStorage.removeItem(getCredentialsKey(accountId));
}
