import { screen, userEvent } from '@testing-library/react-native';

import type { FakeBackend } from '@dev/fakes/fakeBackend';
import { AGENT, REVIEWER } from '@dev/testing/builders';
import { failWithTimeout } from '@dev/testing/faults';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { buildPackageListItem } from '@dev/testing/trackingBuilders';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-19T09:00:00Z')));

function stubPage(backend: FakeBackend, route: string, items: object[]) {
  backend.stub(route, () => ({ data: { items, nextOffset: null } }));
}

function findLastRequest(backend: FakeBackend, route: string) {
  return backend.requests.findLast((request) => request.route === route);
}

async function setUpReviewer(queueItems = [buildPackageListItem()]) {
  const fixture = await setUpPhone({ account: REVIEWER });
  const { backend } = fixture;
  const counts = { targetCount: 40, submittedCount: 27, approvedCount: 21 };
  stubPage(backend, 'GET /review-queue', queueItems);
  backend.stub('GET /review-queue/counts', () => ({
    data: {
      territories: [
        { id: 'wuse', name: 'Wuse', packageCount: 4, riskPackageCount: 1 },
        { id: 'yaba', name: 'Yaba', packageCount: 10, riskPackageCount: 2 },
      ],
    },
  }));
  backend.stub('GET /progress/2027-01', () => ({
    data: {
      ...counts,
      territoryName: null,
      agentCount: 3,
      negativeVarianceCount: 1,
      copyableTargetCount: 2,
    },
  }));
  stubPage(backend, 'GET /progress/2027-01/territories', [
    { ...counts, id: 'yaba', name: 'Yaba', agentCount: 3, targetVariance: -3 },
  ]);
  stubPage(backend, 'GET /progress/2027-01/agents', [
    {
      ...counts,
      id: AGENT.id,
      name: 'Amaka',
      agentCode: 'AG-1',
      territoryName: 'Yaba',
      targetVariance: -3,
    },
  ]);
  return fixture;
}

describe('the queue', () => {
  it("shows a package's waiting time, result, flags and missing photos", async () => {
    const { phone } = await setUpReviewer([
      buildPackageListItem({
        submittedAt: '2027-01-18T14:30:00Z',
        verification: 'mismatch',
        riskSignalCount: 2,
        uploadedPhotoCount: 1,
      }),
    ]);

    await renderApp(phone);

    expect(await screen.findByText(/^Yaba · 18 h/)).toBeOnTheScreen();
    expect(screen.getByText('Mismatch')).toBeOnTheScreen();
    expect(screen.getByText('2 flags')).toBeOnTheScreen();
    expect(screen.getByText('1 of 4 photos arrived')).toBeOnTheScreen();
  });

  it('combines the territory filter with "Needs a look"', async () => {
    const { phone, backend } = await setUpReviewer();
    await renderApp(phone);

    await userEvent.press(await screen.findByRole('button', { name: 'Territory' }));
    await userEvent.press(await screen.findByText('Wuse'));
    await userEvent.press(await screen.findByRole('radio', { name: 'Needs a look 1' }));

    expect(findLastRequest(backend, 'GET /review-queue').config.params).toEqual({
      territoryId: 'wuse',
      hasRiskSignals: true,
      offset: 0,
    });
  });

  it('names the chosen territory in the header', async () => {
    const { phone } = await setUpReviewer();
    await renderApp(phone);

    await userEvent.press(await screen.findByRole('button', { name: 'Territory' }));
    await userEvent.press(await screen.findByText('Wuse'));

    expect(screen.getByText('Wuse · 4 waiting · oldest first')).toBeOnTheScreen();
  });

  it('says that there is no signal and loads on Retry', async () => {
    const { phone, backend } = await setUpReviewer();
    const restoreSignal = backend.stub('GET /', failWithTimeout);
    await renderApp(phone);
    await screen.findByText('No signal');

    restoreSignal();
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Kings Cut Barbers')).toBeOnTheScreen();
    expect(await screen.findByText('21/40 approved')).toBeOnTheScreen();
  });
});

it('searches packages by the typed text and the chosen state', async () => {
  const { phone, backend } = await setUpReviewer();
  backend.stub('GET /search/packages', ({ config: { params } }) => ({
    data: {
      items: [buildPackageListItem({ businessName: `${params.text}, ${params.state}` })],
      nextOffset: null,
    },
  }));
  await renderApp(phone, 'Search');

  await userEvent.press(screen.getByRole('radio', { name: 'Rejected' }));
  await userEvent.paste(screen.getByLabelText('Name, phone or agent'), ' bisi ');

  expect(await screen.findByText('bisi, rejected')).toBeOnTheScreen();
});

describe('Targets', () => {
  async function saveAgentTarget(text: string) {
    await userEvent.press(await screen.findByRole('radio', { name: 'By agent' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Set target for Amaka' }));
    await userEvent.paste(await screen.findByLabelText('Approved packages'), text);
    await userEvent.press(screen.getByRole('button', { name: 'Save target' }));
  }

  it('shows an error at the field and sends nothing for an invalid count', async () => {
    const { phone, backend } = await setUpReviewer();
    await renderApp(phone, 'Targets');

    await saveAgentTarget('4.5');

    expect(await screen.findByText('Enter a whole number from 1 to 9999.')).toBeOnTheScreen();
    expect(findLastRequest(backend, `PUT /targets/2027-01/agents/${AGENT.id}`)).toBeUndefined();
  });

  it('keeps the typed count when saving fails', async () => {
    const { phone, backend } = await setUpReviewer();
    backend.stub('PUT /targets', failWithTimeout);
    await renderApp(phone, 'Targets');

    await saveAgentTarget('45');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Approved packages')).toHaveDisplayValue('45');
  });

  it("copies last month's targets", async () => {
    const { phone, backend } = await setUpReviewer();
    backend.stub('POST /targets/2027-01/copy', () => ({ data: { agentCount: 2 } }));
    await renderApp(phone, 'Targets');

    await userEvent.press(await screen.findByRole('button', { name: 'Copy from December' }));

    expect(await screen.findByText('Targets saved for 2 agents')).toBeOnTheScreen();
  });
});
