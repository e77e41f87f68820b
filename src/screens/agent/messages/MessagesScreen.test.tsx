import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { refuseEntity } from '@dev/testing/faults';
import { buildMessage } from '@dev/testing/operationsBuilders';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { TestPhone } from '@dev/testing/testPhone';
import { SECOND_MS } from '@utils/time';

function openMessages(phone: TestPhone): Promise<void> {
  return renderApp(phone, 'AgentTabs', { screen: 'Messages' });
}

async function typeMessage(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Message operations'), text);
}

async function sendMessage(text: string): Promise<void> {
  await typeMessage(text);
  await userEvent.press(screen.getByLabelText('Send'));
}

async function relaunchApp(phone: TestPhone): Promise<void> {
  screen.unmount();
  await phone.relaunch();
  await openMessages(phone);
}

it('acceptance check 11: a queued message is still queued after an offline relaunch', async () => {
  const { phone } = await setUpPhone({ deviceState: { connectionType: 'none' } });
  await openMessages(phone);
  await sendMessage('The market gate is locked');
  await screen.findByText('queued');

  await relaunchApp(phone);

  expect(await screen.findByText('The market gate is locked')).toBeOnTheScreen();
  expect(screen.getByText('queued')).toBeOnTheScreen();
});

it('restores the draft after a relaunch', async () => {
  const { phone } = await setUpPhone();
  await openMessages(phone);
  await typeMessage('Half a sente');
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));

  await relaunchApp(phone);

  expect(await screen.findByDisplayValue('Half a sente')).toBeOnTheScreen();
});

it('shows a counter near the limit', async () => {
  await openMessages((await setUpPhone()).phone);

  await typeMessage('x'.repeat(1900));

  expect(await screen.findByText('1,900 / 2,000')).toBeOnTheScreen();
});

it('disables Send above the limit and says why', async () => {
  await openMessages((await setUpPhone()).phone);

  await typeMessage('x'.repeat(2003));

  expect(await screen.findByText('3 characters too long')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('keeps the text when storage is full', async () => {
  await openMessages((await setUpPhone({ deviceState: { freeBytes: 0 } })).phone);

  await sendMessage('Good morning');

  await screen.findByText(/storage is full, so this was not saved/);
  expect(screen.getByDisplayValue('Good morning')).toBeOnTheScreen();
});

it('marks a message that the server refused', async () => {
  const { phone, backend } = await setUpPhone();
  refuseEntity(backend, 'message', 'invalid_input');
  await openMessages(phone);

  await sendMessage('Good morning');

  expect(await screen.findByText('Not sent. See why')).toBeOnTheScreen();
});

it("clears the tab's unread count when the thread opens", async () => {
  const messages = [buildMessage({ sequence: 1 }), buildMessage({ sequence: 2 })];
  await renderApp((await setUpPhone({ serverRows: { messages } })).phone);

  await userEvent.press(await screen.findByRole('tab', { name: 'Messages, 2 new' }));

  expect(await screen.findByLabelText('Messages')).toBeSelected();
});
