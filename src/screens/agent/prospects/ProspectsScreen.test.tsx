import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { CardList } from '@components/ui/CardList';
import { buildErrorResponse } from '@dev/fakes/fakeBackend';
import { AGENT, buildProvider, PIN } from '@dev/testing/builders';
import { failWithTimeout } from '@dev/testing/faults';
import { pressText } from '@dev/testing/pressText';
import { renderApp } from '@dev/testing/renderApp';
import { type PhoneOptions, setUpPhone } from '@dev/testing/setUpPhone';
import type { TestPhone } from '@dev/testing/testPhone';
import { type Coordinates, offsetCoordinates } from '@models/geometry';
import type { ProviderSummary } from '@models/provider';
import { SAMPLE_INTERVAL_MS } from '@services/location/observeLiveLocation';

const NEAR_PROVIDER = buildProvider({
  businessName: 'Zainab Shop',
  ...offsetCoordinates(PIN, 40, 0),
});
const FAR_PROVIDER = buildProvider({
  businessName: 'Ade Shop',
  status: 'onboarded',
  ...offsetCoordinates(PIN, 900, 0),
});
const LOCATION_BLOCKED = {
  permissions: { camera: 'granted', calendar: 'granted', location: 'blocked' },
} as const;

async function openProspects(options: PhoneOptions = {}) {
  const fixture = await setUpPhone({
    serverRows: { providers: [FAR_PROVIDER, NEAR_PROVIDER] },
    ...options,
  });
  await renderApp(fixture.phone, 'AgentTabs', { screen: 'Prospects' });
  return fixture;
}

function moveAndWaitForSample(phone: TestPhone, position: Coordinates) {
  return act(() => {
    phone.controls.setState({ position });
    return jest.advanceTimersByTimeAsync(SAMPLE_INTERVAL_MS);
  });
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function listRowNames() {
  return screen
    .UNSAFE_getByType(CardList)
    .props.items.map(({ businessName }: ProviderSummary) => businessName);
}

describe('the list', () => {
  it('sorts again as the agent moves', async () => {
    const { phone } = await openProspects();
    await waitFor(() => expect(listRowNames()).toEqual(['Zainab Shop', 'Ade Shop']));

    await moveAndWaitForSample(phone, FAR_PROVIDER);

    await waitFor(() => expect(listRowNames()).toEqual(['Ade Shop', 'Zainab Shop']));
  });

  it('updates distances but keeps the order once a row is touched', async () => {
    const { phone } = await openProspects();
    fireEvent(await screen.findByText('40 m'), 'touchStart');

    await moveAndWaitForSample(phone, FAR_PROVIDER);
    await screen.findByText('860 m');
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(listRowNames()).toEqual(['Zainab Shop', 'Ade Shop']);
    expect(screen.getByText('Sort from here')).toBeOnTheScreen();
  });

  it('sorts by name, with a notice, when there is no position', async () => {
    await openProspects({ deviceState: LOCATION_BLOCKED });

    expect(await screen.findByText('Sorted by name')).toBeOnTheScreen();
    expect(listRowNames()).toEqual(['Ade Shop', 'Zainab Shop']);
  });

  it('applies the status filter to the map', async () => {
    await openProspects();

    await pressText('Onboarded 1');
    await userEvent.press(screen.getByLabelText('Show map'));

    expect(await screen.findByLabelText('Ade Shop')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Zainab Shop')).not.toBeOnTheScreen();
  });

  it("returns from the map to the list on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openProspects();
    await userEvent.press(await screen.findByLabelText('Show map'));

    act(() => addListener.mock.lastCall[1]());

    expect(await screen.findByText('40 m')).toBeOnTheScreen();
  });

  it('disables nearby search offline and says why', async () => {
    await openProspects({ deviceState: { connectionType: 'none' } });
    await screen.findByText('40 m');

    expect(screen.getByText('Nearby search needs signal')).toBeOnTheScreen();
    expect(screen.getByLabelText('Find nearby')).toBeDisabled();
  });

  it('tells an agent without a territory to contact operations', async () => {
    await openProspects({ account: { ...AGENT, territoryId: null }, serverRows: {} });

    expect(await screen.findByText(/^Contact operations to be assigned/)).toBeOnTheScreen();
  });
});

describe('Find nearby', () => {
  it('acceptance check 10: explains how to enable location when it is denied', async () => {
    const { phone } = await openProspects({ deviceState: LOCATION_BLOCKED });

    await pressText('Find nearby');
    await screen.findByText(/Open settings, tap Location/);
    await pressText('Open settings');

    expect(phone.controls.getState().openedUrls).toEqual(['app-settings:']);
  });

  it('searches with the chosen radius and service', async () => {
    const { backend } = await openProspects();
    backend.stub('GET /places/nearby', () => ({ data: { items: [], hasMore: false } }));

    await pressText('Find nearby');
    await pressText('Search within 3 km');
    await pressText('All services');
    await pressText('Tailoring');

    const request = backend.requests.findLast(({ route }) => route === 'GET /places/nearby');
    expect(request?.config.params).toEqual({ ...PIN, radius: 3000, category: 'tailoring' });
  });

  it.each([
    ['timeout', failWithTimeout],
    ['refusal', () => buildErrorResponse(403, 'forbidden')],
  ])('says that it needs signal after a %s', async (_name, handler) => {
    const { backend } = await openProspects();
    backend.stub('GET /places/nearby', handler);

    await pressText('Find nearby');

    expect(await screen.findByText('Nearby search needs signal')).toBeOnTheScreen();
  });
});
