/** Authenticates by reading a keychain item, the sentinel, that only a biometric releases. */
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  type GetOptions,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { BiometricOutcome, BiometricPrompt, Biometrics } from '@device/biometrics';

const OUTCOMES_BY_ERROR_CODE: Record<string, BiometricOutcome> = {
  [ERROR_CODE.AUTH_CANCELED]: 'failed',
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'failed',
  [ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED]: 'failed',
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'locked_out',
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'locked_out',
  // iOS reports too many failed scans with this code.
  [ERROR_CODE.AUTH_ERROR]: 'locked_out',
};

export const nativeBiometrics: Biometrics = {
  isAvailable: async () => Boolean(await getSupportedBiometryType()),
  enroll: (accountId, prompt) =>
    writeSentinel(accountId, prompt)
      // Only Android prompts on a write, and it skips the prompt of a read that follows at once.
      .then(() => readSentinel(accountId, prompt))
      .catch(convertKeychainError),
  authenticate: (accountId, prompt) => readSentinel(accountId, prompt).catch(convertKeychainError),
  unenroll: deleteSentinel,
};

const getSentinelService = (accountId: string) => `biometricSentinel.${accountId}`;

function getSentinelOptions(accountId: string, prompt: BiometricPrompt): GetOptions {
  return {
    service: getSentinelService(accountId),
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title: prompt.title, cancel: prompt.cancelLabel },
  };
}

async function writeSentinel(accountId: string, prompt: BiometricPrompt): Promise<void> {
  // Android would otherwise reuse the service's Keystore key, which may be invalidated.
  await deleteSentinel(accountId);
  await setGenericPassword(accountId, accountId, {
    ...getSentinelOptions(accountId, prompt),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Without this option Android can choose a cipher that needs no authentication.
    storage: STORAGE_TYPE.AES_GCM,
  });
}

async function readSentinel(accountId: string, prompt: BiometricPrompt): Promise<BiometricOutcome> {
  const sentinel = await getGenericPassword(getSentinelOptions(accountId, prompt));
  return sentinel ? 'success' : 'unavailable';
}

async function deleteSentinel(accountId: string): Promise<void> {
  await resetGenericPassword({ service: getSentinelService(accountId) });
}

function convertKeychainError(error: { code: string }): BiometricOutcome {
  return OUTCOMES_BY_ERROR_CODE[error.code] ?? 'unavailable';
}
