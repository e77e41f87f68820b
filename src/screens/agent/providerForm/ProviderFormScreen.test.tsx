import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { listQueueItems } from '@db/repositories/queueRepository';
import { buildProvider, PIN } from '@dev/testing/builders';
import { pressText } from '@dev/testing/pressText';
import { renderApp } from '@dev/testing/renderApp';
import { type PhoneOptions, setUpPhone } from '@dev/testing/setUpPhone';
import type { TestPhone } from '@dev/testing/testPhone';
import { offsetCoordinates } from '@models/geometry';
import type { ProviderUpsert } from '@models/provider';

const OTHER_POSITION = offsetCoordinates(PIN, 300, 0);

async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function openFilledForm({ deviceState, serverRows }: PhoneOptions = {}) {
  const { phone } = await setUpPhone({
    serverRows,
    deviceState: { connectionType: 'none', ...deviceState },
  });
  await renderApp(phone, 'AgentTabs', { screen: 'Prospects' });
  await pressText('Add manually');
  await fillField('Business name', 'Bisi Couture');
  await fillField('Phone number', '+234 803-000-0142');
  await act(() => jest.advanceTimersByTimeAsync(100));
  return phone;
}

async function readQueuedChanges(phone: TestPhone) {
  const [item] = await listQueueItems(phone.agent.database.reader);
  return (item?.payload as ProviderUpsert).changes;
}

it('acceptance check 3: rejects "0803…" and lists the provider after the correction', async () => {
  await openFilledForm();
  await fillField('Phone number', '0803 000 0142');

  await pressText('Save provider');
  await screen.findByText('Enter a valid number as +234 followed by 10 digits.');
  await pressText('Use +234');
  await pressText('Save provider');
  await screen.findByText('No visits yet');
  await userEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('All 1')).toBeOnTheScreen();
  expect(screen.getByText('Bisi Couture')).toBeOnTheScreen();
});

it('shows a likely duplicate before saving', async () => {
  await openFilledForm({ serverRows: { providers: [buildProvider(OTHER_POSITION)] } });

  await pressText('Save provider');

  expect(await screen.findByText('Same phone number · 300 m away')).toBeOnTheScreen();
});

it('saves a pin outside the territory after confirmation', async () => {
  await openFilledForm({ deviceState: { position: { lat: 6.6, lng: 3.38 } } });

  await pressText('Save provider');
  await pressText('Save anyway');

  expect(await screen.findByText('Provider saved')).toBeOnTheScreen();
});

it('keeps the pin in place when the agent walks away while typing', async () => {
  const phone = await openFilledForm();

  act(() => phone.controls.setState({ position: OTHER_POSITION, accuracyM: 4 }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  await pressText('Save provider');
  await screen.findByText('Provider saved');

  expect(await readQueuedChanges(phone)).toMatchObject({ ...PIN, pinSource: 'gps' });
});

it('asks for a pin when there is no fix', async () => {
  await openFilledForm({ deviceState: { receiver: 'no_fix' } });

  await pressText('Save provider');

  expect(await screen.findByText(/^Set the pin from your position/)).toBeOnTheScreen();
});

it('keeps what was typed when storage is full', async () => {
  const phone = await openFilledForm();
  act(() => phone.controls.setState({ freeBytes: 0 }));

  await pressText('Save provider');
  await screen.findByText(/storage is full, so this was not saved/);

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Bisi Couture');
});

it('sends only the pin, with its source and time, when an edit moves it', async () => {
  const provider = buildProvider();
  const { phone } = await setUpPhone({
    serverRows: { providers: [provider] },
    deviceState: { connectionType: 'none' },
  });
  await renderApp(phone, 'ProviderForm', { providerId: provider.id });

  await pressText('Choose on map');
  fireEvent.press(screen.getAllByTestId('map').at(-1), OTHER_POSITION);
  await pressText('Use this spot');
  await pressText('Save changes');
  await screen.findByText('Changes saved');

  expect(await readQueuedChanges(phone)).toEqual({
    ...OTHER_POSITION,
    pinSource: 'map',
    pinMovedAt: expect.any(String),
  });
});
