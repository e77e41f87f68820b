import { screen, userEvent } from '@testing-library/react-native';

import { REVIEWER } from '@dev/testing/builders';
import { failWithTimeout } from '@dev/testing/faults';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { buildPackageListItem, buildProgressTotals } from '@dev/testing/trackingBuilders';
import { navigationRef } from '@navigation/SessionNavigator';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-19T09:00:00Z')));

async function setUpReviewer(queueItems = [buildPackageListItem()]) {
  const fixture = await setUpPhone({ account: REVIEWER });
  const { backend } = fixture;
  backend.stub('GET /review-queue', () => ({ data: { items: queueItems, nextOffset: null } }));
  backend.stub('GET /review-queue/counts', () => ({
    data: {
      territories: [
        { id: 'wuse', name: 'Wuse', packageCount: 4, riskPackageCount: 1 },
        { id: 'yaba', name: 'Yaba', packageCount: 10, riskPackageCount: 2 },
      ],
    },
  }));
  backend.stub('GET /progress/', () => ({ data: buildProgressTotals() }));
  return fixture;
}

it.each([
  ['waiting time', { submittedAt: '2027-01-18T14:30:00Z' }, /^Yaba · 18 h/],
  ['verification result', { verification: 'mismatch' }, 'Mismatch'],
  ['risk signal count', { riskSignalCount: 2 }, '2 flags'],
  ['upload progress', { uploadedPhotoCount: 1 }, '1 of 4 photos arrived'],
] as const)("shows a package's %s", async (_name, overrides, expectedText) => {
  const { phone } = await setUpReviewer([buildPackageListItem(overrides)]);

  await renderApp(phone);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows a dash instead of 0 for a count that has not loaded', async () => {
  const { phone, backend } = await setUpReviewer();
  backend.stub('GET /issues/counts', failWithTimeout);

  await renderApp(phone);

  expect(await screen.findByLabelText('Open issues: –')).toBeOnTheScreen();
});

it('combines the territory filter with "Needs a look"', async () => {
  const { phone, backend } = await setUpReviewer();
  await renderApp(phone);

  await userEvent.press(await screen.findByRole('button', { name: 'Territory' }));
  await userEvent.press(await screen.findByText('Wuse'));
  await userEvent.press(await screen.findByRole('radio', { name: 'Needs a look 1' }));

  const request = backend.requests.findLast(({ route }) => route === 'GET /review-queue');
  expect(request.config.params).toEqual({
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

it('opens a package with the territory filter', async () => {
  const { phone } = await setUpReviewer();
  await renderApp(phone);
  await userEvent.press(await screen.findByRole('button', { name: 'Territory' }));
  await userEvent.press(await screen.findByText('Wuse'));

  await userEvent.press(await screen.findByText('Kings Cut Barbers'));

  expect(navigationRef.getCurrentRoute().params).toMatchObject({ queueTerritoryId: 'wuse' });
});

it('loads the queue and the totals on one Retry', async () => {
  const { phone, backend } = await setUpReviewer();
  const restoreRoutes = backend.stub('GET /', failWithTimeout);
  await renderApp(phone);
  await screen.findByText('No signal');

  restoreRoutes();
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Kings Cut Barbers')).toBeOnTheScreen();
  expect(await screen.findByText('21/40 approved')).toBeOnTheScreen();
});
