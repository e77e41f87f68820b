import type { BiometricOutcome } from '@device/biometrics';
import { i18n } from '@i18n/i18n';
import type { Services } from '@services/createServices';
import { storedBiometricSetting, storedFailureCounter } from './accountSecrets';

/** Resolves false when the user did not pass the system prompt. */
export async function enableBiometricUnlock(
  { device, sessionStore }: Services,
  accountId: string,
): Promise<boolean> {
  const outcome = await device.biometrics.enroll(accountId, {
    title: i18n.t('biometrics.enrollPrompt', { ns: 'auth' }),
    cancelLabel: i18n.t('actions.cancel'),
  });
  if (outcome !== 'success') {
    return false;
  }
  await storedBiometricSetting.write(device, accountId, true);
  sessionStore.setState({ isBiometricEnabled: true, isBiometricOfferOpen: false });
  return true;
}

export async function disableBiometricUnlock(
  { device, sessionStore }: Services,
  accountId: string,
): Promise<void> {
  await storedBiometricSetting.remove(device, accountId);
  await device.biometrics.unenroll(accountId);
  sessionStore.setState({ isBiometricEnabled: false });
}

export async function unlockWithBiometrics(
  { device, sessionStore }: Services,
  accountId: string,
): Promise<BiometricOutcome> {
  const outcome = await device.biometrics.authenticate(accountId, {
    title: i18n.t('biometrics.unlockPrompt', { ns: 'auth' }),
    cancelLabel: i18n.t('actions.cancel'),
  });
  if (outcome === 'success') {
    await storedFailureCounter.remove(device, accountId);
    sessionStore.setState({ isLocked: false });
  }
  return outcome;
}
