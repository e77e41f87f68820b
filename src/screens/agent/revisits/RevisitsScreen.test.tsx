import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildProvider, PIN } from '@dev/testing/builders';
import { buildRevisit, TUESDAY_MORNING } from '@dev/testing/operationsBuilders';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { TestPhone } from '@dev/testing/testPhone';
import type { PermissionStatus } from '@device/permissions';
import { offsetCoordinates } from '@models/geometry';
import { HOUR_MS, toTimestamp } from '@utils/time';

const PROVIDER = buildProvider({ id: 'provider-1', ...offsetCoordinates(PIN, 420, 0) });
const REVISIT = buildRevisit({ dueAt: toTimestamp(TUESDAY_MORNING + 2 * HOUR_MS) });

beforeEach(() => jest.setSystemTime(TUESDAY_MORNING));

async function setUpOfflinePhone(calendar: PermissionStatus = 'granted'): Promise<TestPhone> {
  const { phone } = await setUpPhone({
    serverRows: {
      providers: [PROVIDER, buildProvider({ businessName: 'Ọláyínká Stitches' })],
      revisits: [REVISIT],
    },
    deviceState: {
      connectionType: 'none',
      permissions: { camera: 'granted', location: 'granted', calendar },
    },
  });
  return phone;
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

it('does not say that nothing is due when the revisits cannot be read', async () => {
  const phone = await setUpOfflinePhone();
  await renderApp(phone);
  await screen.findByText('Collect CAC certificate · 420 m');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(phone.agent.database.reader, 'select').mockImplementation(() => {
    throw new Error('disk I/O error');
  });

  await userEvent.press(screen.getByRole('tab', { name: 'Revisits' }));

  await screen.findByText('This did not load');
  consoleError.mockRestore();
  expect(screen.queryByText('Nothing due today')).toBeNull();
});

it("shows today's revisit on Home with its distance", async () => {
  await renderApp(await setUpOfflinePhone());

  expect(await screen.findByText('Collect CAC certificate · 420 m')).toBeOnTheScreen();
});

describe('the list', () => {
  beforeEach(async () => renderApp(await setUpOfflinePhone(), 'AgentTabs', { screen: 'Revisits' }));

  it('marks the day of a revisit', async () => {
    expect(await screen.findByLabelText('Tuesday 19 January, 1 revisit')).toBeOnTheScreen();
  });

  it('expands the week to the month', async () => {
    await pressButton('January, show the month');

    expect(screen.getByLabelText('Sunday 31 January')).toBeOnTheScreen();
  });

  it('reopens a completed revisit on Undo', async () => {
    await userEvent.press(await screen.findByRole('checkbox'));
    await screen.findByRole('checkbox', { checked: true });

    await pressButton('Undo');

    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('refuses a past time', async () => {
    await renderApp(await setUpOfflinePhone(), 'RevisitForm', { revisitId: REVISIT.id });
    await pressButton('Time: 12:00');

    fireEvent.changeText(screen.getByLabelText('Time'), '09:30');

    expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  });

  it('finds a provider without its diacritics', async () => {
    await renderApp(await setUpOfflinePhone(), 'RevisitForm');
    await pressButton('Provider: Choose a provider');

    fireEvent.changeText(await screen.findByLabelText('Name, phone or street'), 'olayinka');
    await pressButton(/Ọláyínká/);

    expect(await screen.findByLabelText('Provider: Ọláyínká Stitches')).toBeOnTheScreen();
  });

  it('hides the calendar toggle when access is blocked', async () => {
    await renderApp(await setUpOfflinePhone('blocked'), 'RevisitForm', { revisitId: REVISIT.id });

    await screen.findByLabelText('Provider: Kings Cut Barbers');

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('hides the calendar toggle when the agent refuses access', async () => {
    const phone = await setUpOfflinePhone('denied');
    jest.spyOn(phone.agent.device.permissions, 'request').mockResolvedValue('denied');
    await renderApp(phone, 'RevisitForm');

    await userEvent.press(await screen.findByRole('switch'));

    await screen.findByText(/Calendar access is off/);
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('says so when the revisit no longer exists', async () => {
    await renderApp(await setUpOfflinePhone(), 'RevisitForm', { revisitId: 'deleted' });

    expect(await screen.findByText('This revisit is no longer here')).toBeOnTheScreen();
  });
});
