import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { AGENT, REVIEWER } from '@dev/testing/builders';
import { failWithTimeout } from '@dev/testing/faults';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { Schemas } from '@models/apiTypes';
import { unlockWithPassword } from '@services/session/passwords';
import { SECOND_MS } from '@utils/time';

const MESSAGES_PATH = `/threads/${AGENT.id}/messages`;

async function openThread({ isActive = true } = {}) {
  const { phone, backend, password } = await setUpPhone({ account: REVIEWER });
  const thread: Schemas['ThreadDetails'] = {
    id: AGENT.id,
    agentCode: AGENT.agentCode,
    agentName: AGENT.displayName,
    territoryName: 'Yaba',
    lastSyncAt: null,
    readSequence: 0,
    isActive,
  };
  backend.stub(`GET /threads/${AGENT.id}`, () => ({ data: thread }));
  backend.stub(`GET ${MESSAGES_PATH}`, () => ({ data: { items: [], hasMore: false } }));
  await renderApp(phone, 'Thread', { agentId: AGENT.id });
  await screen.findByText(AGENT.displayName);
  return { phone, backend, password };
}

it('retries a timed-out message with the same id and text', async () => {
  const { backend } = await openThread();
  backend.stub(`POST ${MESSAGES_PATH}`, failWithTimeout);
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Please call me');
  await userEvent.press(screen.getByLabelText('Send'));
  await screen.findByText(/This needs a connection/);

  await userEvent.press(await screen.findByRole('button', { name: 'Send', busy: false }));

  const [first, second] = backend.requests.filter(({ route }) => route === `POST ${MESSAGES_PATH}`);
  expect(first?.body).toMatchObject({ body: 'Please call me' });
  expect(second?.body).toEqual(first?.body);
});

it("restores a reviewer's draft after a relaunch", async () => {
  const { phone, password } = await openThread();
  fireEvent.changeText(screen.getByLabelText('Write a message'), 'Half a sente');
  await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
  screen.unmount();

  await phone.relaunch();
  await unlockWithPassword(phone.services, REVIEWER.id, password);
  await renderApp(phone, 'Thread', { agentId: AGENT.id });

  expect(await screen.findByDisplayValue('Half a sente')).toBeOnTheScreen();
});

it('has no composer for a deactivated agent', async () => {
  await openThread({ isActive: false });

  expect(screen.queryByLabelText('Write a message')).not.toBeOnTheScreen();
});
