import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { simulateBackgroundPeriod } from '@dev/fakes/deviceControls';
import { buildErrorResponse } from '@dev/fakes/fakeBackend';
import { setUpBiometricPhone } from '@dev/testing/biometricPhone';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { MINUTE_MS } from '@utils/time';

describe('sign-in', () => {
  async function openSignIn(deviceState = {}) {
    const fixture = await setUpPhone({ isSignedOut: true, deviceState });
    await renderApp(fixture.phone);
    await userEvent.paste(screen.getByLabelText('Agent ID'), 'AG-1');
    await userEvent.paste(screen.getByLabelText('Password'), fixture.password);
    return fixture;
  }

  function stubLockout(backend, retryAfterSeconds) {
    const data = { code: 'locked', retryAfterSeconds };
    backend.stub('POST /auth/login', () => ({ status: 423, data }));
  }

  it('shows "Credentials not recognised" when the server refuses them', async () => {
    const { backend } = await openSignIn();
    backend.stub('POST /auth/login', () => buildErrorResponse(401, 'invalid_credentials'));

    await pressButton('Sign in');

    expect(await screen.findByText('Credentials not recognised')).toBeOnTheScreen();
  });

  it('disables Sign in until the lockout countdown ends', async () => {
    stubLockout((await openSignIn()).backend, 65);

    await pressButton('Sign in');
    expect(await screen.findByText('1:05')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(65_000));
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  it('signs in with Retry after the server was unreachable', async () => {
    const { phone } = await openSignIn({ connectionType: 'none' });
    await pressButton('Sign in');
    await screen.findByText('Cannot reach the server');
    act(() => phone.controls.setState({ connectionType: 'wifi' }));

    await pressButton('Retry');

    expect(await screen.findByRole('tab', { name: 'Prospects' })).toBeOnTheScreen();
  });

  it('points the public to the marketplace app', async () => {
    const { phone } = await openSignIn();

    await pressButton(/Looking to hire or sell/);

    expect(phone.controls.getState().openedUrls).toEqual(['https://marketplace.example']);
  });

  it.each([
    ['Turn on biometric unlock', true],
    ['Not now', false],
  ])('offers biometric unlock, and "%s" leads to Home', async (answer, isEnabled) => {
    const { phone } = await openSignIn({ biometricOutcome: 'success' });
    await pressButton('Sign in');

    await pressButton(answer);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(phone.services.sessionStore.getState().isBiometricEnabled).toBe(isEnabled);
  });
});

describe('unlock', () => {
  async function openSettings() {
    const fixture = await setUpBiometricPhone();
    await renderApp(fixture.phone, 'Settings');
    return fixture;
  }

  function leaveFor11Minutes(phone) {
    return act(async () => simulateBackgroundPeriod(phone.controls, 11 * MINUTE_MS));
  }

  it('acceptance check 2: prompts after 11 min, and a third failure offers the password', async () => {
    const { phone } = await openSettings();
    const showPrompt = jest.spyOn(phone.services.device.biometrics, 'authenticate');

    await leaveFor11Minutes(phone);
    expect(showPrompt).toHaveBeenCalledTimes(1);

    await pressButton('Use fingerprint or face');
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();

    await pressButton('Use fingerprint or face');
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  it.each(['locked_out', 'unavailable'])(
    'asks for the password at once when the prompt ends as %s',
    async (biometricOutcome) => {
      const { phone } = await openSettings();
      phone.controls.setState({ biometricOutcome });

      await leaveFor11Minutes(phone);

      expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    },
  );

  it("leaves the sign-out confirmation on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await leaveFor11Minutes((await openSettings()).phone);
    await pressButton('Use password');
    await pressButton('Forgot your password? Sign out');

    act(() => addListener.mock.lastCall[1]());

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  it('hides the screen and its open sheet until the app is unlocked', async () => {
    const { phone, password } = await openSettings();
    await pressButton('Sign out');
    await screen.findByText('Sign out?');

    await leaveFor11Minutes(phone);
    expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Field agent', { includeHiddenElements: true })).not.toBeVisible();

    await pressButton('Use password');
    await userEvent.paste(screen.getByLabelText('Password'), password);
    await pressButton('Unlock');
    expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
  });
});

it('offers to reset an unreadable database only after a retry has failed', async () => {
  const { phone } = await setUpPhone();
  await phone.services.device.secureStorage.removeItem(`databaseKey.${phone.agent.account.id}`);
  await phone.relaunch();
  await renderApp(phone);
  expect(screen.queryByText(/Reset/)).not.toBeOnTheScreen();

  await pressButton('Retry');
  await pressButton(/Reset this phone’s data/);
  await pressButton('Delete and reset');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
