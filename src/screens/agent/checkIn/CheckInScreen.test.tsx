import { act, screen } from '@testing-library/react-native';

import { getProvider } from '@db/repositories/providerRepository';
import { listProviderVisits } from '@db/repositories/visitRepository';
import type { DeviceState } from '@dev/fakes/deviceControls';
import { buildPackageRecord, buildProvider, PIN } from '@dev/testing/builders';
import { pressText } from '@dev/testing/pressText';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { TestPhone } from '@dev/testing/testPhone';
import type { Schemas } from '@models/apiTypes';
import { offsetCoordinates } from '@models/geometry';
import { navigationRef } from '@navigation/SessionNavigator';
import { SECOND_MS } from '@utils/time';

const PROVIDER = buildProvider({ id: 'provider-1' });
const DISTANT_POSITION = offsetCoordinates(PIN, 400, 0);
const OTHER_PERMISSIONS = { camera: 'granted', calendar: 'granted' } as const;

async function openCheckIn(
  deviceState: Partial<DeviceState> = {},
  rows: Schemas['ChangeSet'] = {},
) {
  const { phone } = await setUpPhone({
    serverRows: { providers: [PROVIDER], ...rows },
    deviceState: { connectionType: 'none', ...deviceState },
  });
  await renderApp(phone, 'CheckIn', { providerId: PROVIDER.id });
  return phone;
}

function advanceSeconds(seconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * SECOND_MS));
}

async function waitForVisits(phone: TestPhone) {
  await screen.findByText('Checked in');
  return listProviderVisits(phone.agent.database.reader, PROVIDER.id);
}

it('saves one unflagged visit when the agent walks into range', async () => {
  const phone = await openCheckIn({ position: DISTANT_POSITION });
  await screen.findByText('You are 400 m away');

  act(() => phone.controls.setState({ position: PIN }));
  await screen.findByText('Checked in');
  await advanceSeconds(3);

  expect(await waitForVisits(phone)).toMatchObject([{ flagged: false }]);
});

it('acceptance check 4: flags a check-in 400 m away that has a logged reason', async () => {
  const phone = await openCheckIn({ position: DISTANT_POSITION });
  await screen.findByText('You are 400 m away');

  await pressText('Road closed');
  await pressText('Log reason');

  expect(await waitForVisits(phone)).toMatchObject([{ flagged: true, flagReason: 'Road closed' }]);
});

it('asks for the typed reason as soon as Other is selected', async () => {
  await openCheckIn({ position: DISTANT_POSITION });

  await pressText('Other');

  expect(await screen.findByText('Why check in from here?')).toBeOnTheScreen();
});

it('refuses an empty typed reason', async () => {
  await openCheckIn({ position: DISTANT_POSITION });

  await pressText('Log reason');
  await pressText('Save check-in');

  expect(screen.getByText('Write a short reason.')).toBeOnTheScreen();
});

it.each([
  ['Move pin here', DISTANT_POSITION],
  ['Keep the pin', PIN],
])('follows the answer "%s" about a wrong pin', async (answer, expectedPin) => {
  const phone = await openCheckIn({ position: DISTANT_POSITION });

  await pressText('Pin is in the wrong place');
  await pressText('Log reason');
  await pressText(answer);
  await screen.findByText('Checked in');

  expect(await getProvider(phone.agent.database.reader, PROVIDER.id)).toMatchObject(expectedPin);
});

it('offers the reason "Fixing a returned package" when there is one', async () => {
  await openCheckIn(
    { position: DISTANT_POSITION },
    { packages: [buildPackageRecord({ state: 'returned' })] },
  );

  await pressText('Fixing a returned package');

  expect(screen.getByText('Your first visit stays as the onboarding location.')).toBeOnTheScreen();
});

it('waits 30 s for accuracy, then saves the visit as low accuracy', async () => {
  const phone = await openCheckIn({ accuracyM: 180 });
  await screen.findByText('Waiting for better GPS');

  await advanceSeconds(29);
  await screen.findByText('1 s left');
  await advanceSeconds(1);

  expect(await waitForVisits(phone)).toMatchObject([{ flagReason: 'low accuracy' }]);
});

it('flags a mock location', async () => {
  const phone = await openCheckIn({ receiver: 'mocked' });

  expect(await waitForVisits(phone)).toMatchObject([{ flagReason: 'mock location' }]);
});

it('lets the agent start the draft when no fix arrives', async () => {
  await openCheckIn({ receiver: 'no_fix' });
  await screen.findByText('Finding your position');

  await advanceSeconds(30);
  await pressText('Start package');
  await advanceSeconds(1);

  expect(navigationRef.getCurrentRoute()?.name).toBe('PackageEditor');
});

it('says that the visit was not saved when storage is full', async () => {
  await openCheckIn({ freeBytes: 0 });

  expect(await screen.findByText('The check-in was not saved')).toBeOnTheScreen();
});

it('says why a check-in with a reason was not saved', async () => {
  await openCheckIn({ position: DISTANT_POSITION, freeBytes: 0 });

  await pressText('Road closed');
  await pressText('Log reason');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

it('asks for a reason at a pin outside the territory', async () => {
  const position = { lat: 6.6, lng: 3.38 };

  await openCheckIn({ position }, { providers: [{ ...PROVIDER, ...position }] });

  expect(await screen.findByText('You are 0 m away')).toBeOnTheScreen();
  expect(screen.getByText(/^Move inside your territory/)).toBeOnTheScreen();
});

it.each([
  ['Location is turned off', { receiver: 'location_off' }],
  ['Precise location is off', { permissions: { ...OTHER_PERMISSIONS, location: 'approximate' } }],
  ['Location access is off', { permissions: { ...OTHER_PERMISSIONS, location: 'blocked' } }],
] as const)('explains "%s"', async (expectedTitle, deviceState) => {
  await openCheckIn(deviceState);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('requests a permission that was never asked for', async () => {
  const phone = await openCheckIn({ permissions: { ...OTHER_PERMISSIONS, location: 'denied' } });

  expect(await waitForVisits(phone)).toHaveLength(1);
});
