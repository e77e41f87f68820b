import { screen, userEvent } from '@testing-library/react-native';

import { buildErrorResponse } from '@dev/fakes/fakeBackend';
import { REVIEWER } from '@dev/testing/builders';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { createDraft } from '@dev/testing/workflows';
import { submitPackage } from '@services/packages/packageLifecycle';

describe('sign-out with unsent work', () => {
  beforeEach(async () => {
    const { phone } = await setUpPhone({ deviceState: { connectionType: 'none' } });
    await submitPackage(phone.agent, (await createDraft(phone.agent)).packageId);
    await createDraft(phone.agent);
    await renderApp(phone, 'Settings');
    await pressButton('Sign out');
  });

  it('lists what is unsent', async () => {
    expect(await screen.findByText('1 package waiting to send')).toBeOnTheScreen();
    expect(screen.getByText('1 draft not submitted')).toBeOnTheScreen();
  });

  it('signs out after confirmation', async () => {
    await pressButton('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

it('counts the stored photos under Storage used', async () => {
  const { phone } = await setUpPhone();
  await createDraft(phone.agent);

  await renderApp(phone, 'Settings');

  expect(await screen.findByText(/with 4 photos/)).toBeOnTheScreen();
});

it('disables biometric unlock, with the reason, on a phone without biometrics', async () => {
  const { phone } = await setUpPhone({ account: REVIEWER });

  await renderApp(phone, 'Settings');

  expect(await screen.findByText(/Set up a fingerprint or face/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Biometric unlock' })).toBeDisabled();
});

it('keeps the chosen theme across a relaunch', async () => {
  const { phone } = await setUpPhone();
  await renderApp(phone, 'Settings');

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  screen.unmount();
  await phone.relaunch();

  expect(phone.services.settingsStore.getState().theme).toBe('dark');
});

it("names the data controller in a reviewer's privacy notice", async () => {
  const { phone, backend } = await setUpPhone({ account: REVIEWER });
  backend.stub('GET /operator', () => ({ data: { name: 'Oja Ltd', contact: 'dpo@oja.example' } }));

  await renderApp(phone, 'PrivacyNotice');

  expect(await screen.findByText('dpo@oja.example')).toBeOnTheScreen();
});

describe('change password', () => {
  async function submitChange(response) {
    const { phone, backend, password } = await setUpPhone();
    backend.stub('PUT /auth/password', () => response);
    await renderApp(phone, 'ChangePassword');
    const newPassword = crypto.randomUUID();
    await userEvent.paste(screen.getByLabelText('Current password'), password);
    await userEvent.paste(screen.getByLabelText('New password'), newPassword);
    await userEvent.paste(screen.getByLabelText('Repeat new password'), newPassword);
    await userEvent.press(screen.getByRole('button', { name: 'Change password' }));
  }

  it('leaves the form after the server accepts the change', async () => {
    await submitChange({ status: 204 });

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('New password')).not.toBeOnTheScreen();
  });

  it('shows a wrong current password at its field', async () => {
    await submitChange(buildErrorResponse(422, 'invalid_credentials'));

    expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
  });
});
