import { seededLogins } from '../support/fixtures';
import { test } from '../support/screenshotFixtures';

test('sign-in', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone();
  await captureScreen(phone, 'Sign-in');
  await phone.tapButton('Sign in');
  await captureScreen(phone, 'Missing fields');
  await phone.signIn(seededLogins.agent);
  await captureScreen(phone, 'Signed in');
});
