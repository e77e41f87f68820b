import { simulateBackgroundPeriod } from '@dev/fakes/deviceControls';
import { setUpBiometricPhone } from '@dev/testing/biometricPhone';
import { AGENT, REVIEWER } from '@dev/testing/builders';
import { disconnectPhone } from '@dev/testing/connectivity';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { addProvider } from '@dev/testing/workflows';
import { runBackgroundSync } from '@services/backgroundSync';
import { DAY_MS, MINUTE_MS } from '@utils/time';
import { storedPasswordVerifier } from './accountSecrets';
import { disableBiometricUnlock } from './biometricUnlock';
import { LockoutError, WrongPasswordError } from './passwordErrors';
import { changePassword, unlockWithPassword } from './passwords';

const isLocked = (phone) => phone.services.sessionStore.getState().isLocked;

describe('locking', () => {
  it.each([
    [9, false],
    [10, true],
  ])('after %i min in the background, isLocked is %s', async (minuteCount, expected) => {
    const { phone } = await setUpBiometricPhone();

    simulateBackgroundPeriod(phone.controls, minuteCount * MINUTE_MS);

    expect(isLocked(phone)).toBe(expected);
  });

  it.each([
    ['to 1970', 0],
    ['a year ahead', Date.now() + 365 * DAY_MS],
  ])('locks when the clock is set %s in the background', async (_name, changedAt) => {
    const { phone } = await setUpBiometricPhone();

    phone.controls.setState({ lifecycle: { isForeground: false, changedAt: Date.now() } });
    phone.controls.setState({ lifecycle: { isForeground: true, changedAt } });

    expect(isLocked(phone)).toBe(true);
  });

  it('locks on relaunch when biometric unlock is on', async () => {
    const { phone } = await setUpBiometricPhone();

    await phone.relaunch();

    expect(isLocked(phone)).toBe(true);
  });

  it('never locks an agent who has turned biometric unlock off', async () => {
    const { phone } = await setUpBiometricPhone();
    await disableBiometricUnlock(phone.services, AGENT.id);

    await phone.relaunch();
    simulateBackgroundPeriod(phone.controls, DAY_MS);

    expect(isLocked(phone)).toBe(false);
  });

  it.each([
    ['on relaunch', (phone) => phone.relaunch()],
    ['after 11 min away', (phone) => simulateBackgroundPeriod(phone.controls, 11 * MINUTE_MS)],
  ])('locks a reviewer without biometrics %s', async (_name, leaveApp) => {
    const { phone } = await setUpPhone({ account: REVIEWER });

    await leaveApp(phone);

    expect(isLocked(phone)).toBe(true);
  });

  it('sends the queue from the background task while it stays locked', async () => {
    const { phone, backend } = await setUpBiometricPhone();
    await disconnectPhone(phone);
    await addProvider(phone.agent);
    phone.controls.setState({ lifecycle: { isForeground: false, changedAt: Date.now() } });
    await phone.relaunch();
    phone.controls.setState({ connectionType: 'wifi' });

    await runBackgroundSync(phone.services);

    expect(backend.store.listRows('providers')).toHaveLength(1);
    expect(isLocked(phone)).toBe(true);
  });
});

describe('unlocking with the password', () => {
  async function setUpLockedPhone() {
    const fixture = await setUpBiometricPhone();
    await disconnectPhone(fixture.phone);
    await fixture.phone.relaunch();
    return fixture;
  }

  const enterPassword = (phone, password) => unlockWithPassword(phone.services, AGENT.id, password);

  async function enterWrongPasswords(phone, attemptCount) {
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      await expect(enterPassword(phone, 'incorrect')).rejects.toThrow();
    }
  }

  it('works offline', async () => {
    const { phone, password } = await setUpLockedPhone();

    await enterPassword(phone, password);

    expect(isLocked(phone)).toBe(false);
  });

  it('stays locked after a wrong password', async () => {
    const { phone } = await setUpLockedPhone();

    await expect(enterPassword(phone, 'incorrect')).rejects.toThrow(WrongPasswordError);

    expect(isLocked(phone)).toBe(true);
  });

  it('accepts the correct password on the fifth attempt', async () => {
    const { phone, password } = await setUpLockedPhone();
    await enterWrongPasswords(phone, 4);

    await enterPassword(phone, password);

    expect(isLocked(phone)).toBe(false);
  });

  it('refuses the correct password after five wrong ones, across a relaunch', async () => {
    const { phone, password } = await setUpLockedPhone();
    await enterWrongPasswords(phone, 3);
    await phone.relaunch();
    await enterWrongPasswords(phone, 2);

    await expect(enterPassword(phone, password)).rejects.toThrow(LockoutError);
  });

  it('ends the lockout after 15 min', async () => {
    const { phone, password } = await setUpLockedPhone();
    await enterWrongPasswords(phone, 5);
    jest.setSystemTime(Date.now() + 15 * MINUTE_MS);

    await enterPassword(phone, password);

    expect(isLocked(phone)).toBe(false);
  });

  it('keeps the lockout at 15 min when the clock is set back a year', async () => {
    const { phone, password } = await setUpLockedPhone();
    await enterWrongPasswords(phone, 5);

    jest.setSystemTime(Date.now() - 365 * DAY_MS);

    const lockedUntil = Date.now() + 15 * MINUTE_MS;
    await expect(enterPassword(phone, password)).rejects.toMatchObject({ lockedUntil });
  });

  it('accepts only the new password after a password change', async () => {
    const { phone, backend, password } = await setUpBiometricPhone();
    backend.stub('PUT /auth/password', () => ({ status: 204 }));
    const change = { currentPassword: password, newPassword: crypto.randomUUID() };

    await changePassword(phone.services, phone.services.session, change);

    await expect(enterPassword(phone, password)).rejects.toThrow(WrongPasswordError);
    await expect(enterPassword(phone, change.newPassword)).resolves.toBeUndefined();
  });

  it('asks for a new sign-in when no verifier was stored', async () => {
    const { phone, password } = await setUpLockedPhone();
    await storedPasswordVerifier.remove(phone.services.device, AGENT.id);

    await enterPassword(phone, password);

    expect(phone.services.sessionStore.getState().status).toBe('expired');
  });
});
