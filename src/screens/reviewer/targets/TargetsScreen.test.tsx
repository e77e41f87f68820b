import { screen, userEvent } from '@testing-library/react-native';

import type { FakeBackend } from '@dev/fakes/fakeBackend';
import { AGENT, REVIEWER } from '@dev/testing/builders';
import { failWithTimeout } from '@dev/testing/faults';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { buildProgressTotals } from '@dev/testing/trackingBuilders';

const AGENT_PROGRESS = {
  id: AGENT.id,
  name: 'Amaka',
  agentCode: 'AG-1',
  territoryName: 'Yaba',
  targetCount: 40,
  submittedCount: 27,
  approvedCount: 21,
  targetVariance: -3,
};

async function openTargets(): Promise<FakeBackend> {
  const { phone, backend } = await setUpPhone({ account: REVIEWER });
  backend.stub('GET /progress/2027-01', () => ({ data: buildProgressTotals() }));
  backend.stub('GET /progress/2027-01/territories', () => ({
    data: { items: [], nextOffset: null },
  }));
  backend.stub('GET /progress/2027-01/agents', () => ({
    data: { items: [AGENT_PROGRESS], nextOffset: null },
  }));
  await renderApp(phone, 'Targets');
  return backend;
}

async function saveAgentTarget(text: string) {
  await userEvent.press(await screen.findByRole('radio', { name: 'By agent' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Set target for Amaka' }));
  await userEvent.paste(await screen.findByLabelText('Approved packages'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save target' }));
}

it('refuses an invalid count', async () => {
  const backend = await openTargets();

  await saveAgentTarget('4.5');

  expect(await screen.findByText('Enter a whole number from 1 to 9999.')).toBeOnTheScreen();
  expect(backend.requests.filter(({ route }) => route.startsWith('PUT /targets'))).toEqual([]);
});

it('keeps the typed count when saving fails', async () => {
  const backend = await openTargets();
  backend.stub('PUT /targets', failWithTimeout);

  await saveAgentTarget('45');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Approved packages')).toHaveDisplayValue('45');
});

it("copies last month's targets", async () => {
  const backend = await openTargets();
  backend.stub('POST /targets/2027-01/copy', () => ({ data: { agentCount: 2 } }));

  await userEvent.press(await screen.findByRole('button', { name: 'Copy from December' }));

  expect(await screen.findByText('Targets saved for 2 agents')).toBeOnTheScreen();
});
