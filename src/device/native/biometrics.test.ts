import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { nativeBiometrics } from './biometrics';

jest.mock('react-native-keychain', () => require('@dev/testing/keychainMock').keychainMock);

const PROMPT = { title: 'Unlock Tabbas', cancelLabel: 'Use password' };

it('stores the sentinel with a cipher that requires a biometric', async () => {
  await nativeBiometrics.enroll('1', PROMPT);

  expect(setGenericPassword).toHaveBeenCalledWith('1', '1', {
    service: 'biometricSentinel.1',
    accessControl: 'BiometryCurrentSet',
    accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    authenticationPrompt: { title: 'Unlock Tabbas', cancel: 'Use password' },
    storage: 'KeystoreAESGCM',
  });
});

it('fails an enrolment whose confirming prompt is cancelled', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce({ code: 'E_AUTH_CANCELED' });

  expect(await nativeBiometrics.enroll('1', PROMPT)).toBe('failed');
});

it('succeeds when the keychain releases the sentinel', async () => {
  expect(await nativeBiometrics.authenticate('1', PROMPT)).toBe('success');
});

it('is unavailable when the sentinel is missing', async () => {
  jest.mocked(getGenericPassword).mockResolvedValueOnce(false);

  expect(await nativeBiometrics.authenticate('1', PROMPT)).toBe('unavailable');
});

it.each([
  ['E_AUTH_CANCELED', 'failed'],
  ['E_BIOMETRIC_TIMEOUT', 'failed'],
  ['E_BIOMETRIC_LOCKOUT', 'locked_out'],
  ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'locked_out'],
  ['E_AUTH_ERROR', 'locked_out'],
  ['E_AUTH_INVALIDATED', 'unavailable'],
  ['E_BIOMETRIC_NOT_ENROLLED', 'unavailable'],
])('reports the error %s as %s', async (code, expectedOutcome) => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce({ code });

  expect(await nativeBiometrics.authenticate('1', PROMPT)).toBe(expectedOutcome);
});
