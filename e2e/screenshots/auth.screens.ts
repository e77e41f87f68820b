import { submitCredentials, submitUnlockPassword } from '../support/accessSteps';
import { expect, seededLogins } from '../support/fixtures';
import { leavePending } from '../support/routeHandlers';
import { test } from '../support/screenshotFixtures';

test('sign-in', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone();
  await captureScreen(phone, 'Sign-in');
  await phone.tapButton('Sign in');
  await captureScreen(phone, 'Missing fields');

  const wrongLogin = { agentCode: 'AG-4040', password: 'incorrect' };
  await submitCredentials(phone, wrongLogin);
  await captureScreen(phone, 'Refused');
  for (let attempt = 0; attempt < 4; attempt += 1) {
    await submitCredentials(phone, wrongLogin);
  }
  await captureScreen(phone, 'Locked');

  await phone.setDeviceState({ connectionType: 'none' });
  await phone.getField('Agent ID').fill('AG-1001');
  await phone.tapButton('Sign in');
  await captureScreen(phone, 'Unreachable');

  await phone.setDeviceState({ connectionType: 'wifi' });
  await phone.page.route(/\/api\/(sync|auth\/refresh)/, (route) =>
    route.fulfill({ status: 401, headers: { 'tabbas-api': '1' }, json: {} }),
  );
  await submitCredentials(phone, seededLogins.agent);
  await expect(phone.getText('Your session has ended')).toBeVisible();
  await captureScreen(phone, 'Session ended');
});

test('launch', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await phone.page.evaluate(() =>
    window.phone.services.sessionStore.setState({ status: 'restoring' }),
  );
  await captureScreen(phone, 'Launch');

  await phone.launch();
  await phone.page.route('**/auth/login', leavePending);
  await phone.getField('Agent ID').fill(seededLogins.agent.agentCode);
  await phone.getField('Password').fill(seededLogins.agent.password);
  await phone.tapButton('Sign in');
  await expect(phone.getButton('Sign in')).toHaveAttribute('aria-busy', 'true');
  await captureScreen(phone, 'Signing in');
});

test('unlock', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone();
  await phone.setDeviceState({ biometricOutcome: 'success' });
  await submitCredentials(phone, seededLogins.agent);
  await expect(phone.getButton('Not now')).toBeVisible();
  await captureScreen(phone, 'Biometric offer');
  await phone.tapButton('Turn on biometric unlock');
  await phone.openTab('Home');

  await phone.setDeviceState({ biometricOutcome: 'failed' });
  await phone.launch();
  await expect(phone.getText(/2 tries left/)).toBeVisible();
  await captureScreen(phone, 'One failed prompt');
  await phone.tapButton('Use fingerprint or face');
  await expect(phone.getText(/1 try left/)).toBeVisible();
  await phone.tapButton('Use fingerprint or face');
  await captureScreen(phone, 'Password fallback');

  await submitUnlockPassword(phone, 'incorrect');
  await captureScreen(phone, 'Wrong password');
  for (const remainingCount of [4, 3, 2, 1]) {
    await expect(phone.getText(new RegExp(`^${remainingCount} tr`))).toBeVisible();
    await phone.tapButton('Unlock');
  }
  await captureScreen(phone, 'Locked');
  await phone.tapButton(/Sign out/);
  await captureScreen(phone, 'Sign out while locked');
});

test('recovery', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.agent);
  await phone.page.evaluate(() => {
    const { device, session } = window.phone.services;
    return device.secureStorage.removeItem(`databaseKey.${session?.account.id}`);
  });
  await phone.launch();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'Unreadable key');
  await phone.tapButton('Retry');
  await captureScreen(phone, 'After a failed retry');
  await phone.tapButton(/^Reset/);
  await captureScreen(phone, 'Reset confirmation');
});
