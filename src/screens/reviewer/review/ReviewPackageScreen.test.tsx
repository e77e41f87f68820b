import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, type FakeBackend } from '@dev/fakes/fakeBackend';
import { buildMediaRecord, buildProvider, REVIEWER, TERRITORY } from '@dev/testing/builders';
import { failWithTimeout } from '@dev/testing/faults';
import { pressText } from '@dev/testing/pressText';
import { renderApp } from '@dev/testing/renderApp';
import { buildPackageReview } from '@dev/testing/reviewBuilders';
import { setUpPhone } from '@dev/testing/setUpPhone';
import type { CheckResult } from '@models/identityChecks';
import type { PackageReview, ReviewEvent } from '@models/review';
import { navigationRef } from '@navigation/SessionNavigator';
import { getCurrentTimestamp } from '@utils/time';

const PATH = '/packages/package-1';

function buildEvent(kind: ReviewEvent['kind'], steps: ReviewEvent['steps'] = []): ReviewEvent {
  const at = getCurrentTimestamp();
  return { kind, at, steps, reason: null, verification: null, actorName: 'Ngozi Eze' };
}

function buildNinCheck(
  status: CheckResult['status'],
  ...reasons: CheckResult['reasons']
): CheckResult {
  return { kind: 'nin', status, reasons, checkedAt: null };
}

function stubReview(backend: FakeBackend, review: PackageReview): void {
  backend.stub(`GET ${PATH}`, () => ({ data: review }));
  backend.stub(`GET ${PATH}/next`, () => ({
    data: {
      package: { id: 'next', businessName: 'Ade Plumbing', submittedAt: getCurrentTimestamp() },
    },
  }));
}

async function renderReview(review = buildPackageReview(), viewerNames: string[] = []) {
  const { phone, backend } = await setUpPhone({ account: REVIEWER });
  stubReview(backend, { ...review, package: { ...review.package, id: 'package-1' } });
  backend.stub(`POST ${PATH}/`, () => ({ data: { state: 'in_review', version: 2 } }));
  backend.stub(`PUT ${PATH}/presence`, () => ({ data: { names: viewerNames } }));
  await renderApp(phone, 'ReviewPackage', { packageId: 'package-1' });
  await screen.findByText('Face and documents');
  return backend;
}

/** Presses the last match, which is the one in an open sheet. */
async function pressButton(name: string): Promise<void> {
  await userEvent.press((await screen.findAllByLabelText(name)).at(-1));
}

async function openSheet(name: string): Promise<void> {
  await pressButton(name);
  await screen.findByText('Cancel');
}

function listDecisions(backend: FakeBackend): unknown[] {
  return backend.requests
    .filter(({ route }) => route.endsWith('/decision'))
    .map(({ body }) => body);
}

it('moves a submitted package into review when it opens', async () => {
  await renderReview(buildPackageReview({ state: 'submitted', version: 1 }));

  expect(screen.getByText('In review')).toBeOnTheScreen();
});

it('names a colleague who has the package open', async () => {
  await renderReview(buildPackageReview(), ['Ngozi Eze']);

  expect(await screen.findByText('Ngozi Eze also has this open')).toBeOnTheScreen();
});

describe('while a photo is missing', () => {
  const media = [buildMediaRecord('profile'), buildMediaRecord('nin_card', { isUploaded: false })];

  it('counts the photos that have arrived', async () => {
    await renderReview(buildPackageReview({ media }));

    expect(screen.getByText('1 of 2 photos have arrived')).toBeOnTheScreen();
  });

  it('disables Approve', async () => {
    await renderReview(buildPackageReview({ media }));

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});

it('names a result that is not a match before approving', async () => {
  await renderReview(buildPackageReview({ checks: [buildNinCheck('mismatch', 'not_found')] }));

  await openSheet('Approve');

  expect(screen.getByText('NIN: Mismatch')).toBeOnTheScreen();
});

it('offers the next package after an approval', async () => {
  await renderReview();
  await openSheet('Approve');

  await pressButton('Approve');

  expect(await screen.findByText('Ade Plumbing')).toBeOnTheScreen();
});

describe('opened from a queue that is filtered by territory', () => {
  async function approveInTerritory(territoryId: string) {
    const backend = await renderReview();
    act(() => navigationRef.setParams({ queueTerritoryId: territoryId }));
    await openSheet('Approve');
    await pressButton('Approve');
    await screen.findByText('Ade Plumbing');
    return backend;
  }

  it('asks for the next package of that territory', async () => {
    const backend = await approveInTerritory('wuse');

    const request = backend.requests.findLast(({ route }) => route === `GET ${PATH}/next`);
    expect(request.config.params).toEqual({ territoryId: 'wuse' });
  });

  it('passes the filter on to the next review', async () => {
    await approveInTerritory('wuse');

    await pressButton('Review next');

    expect(navigationRef.getCurrentRoute().params).toEqual({
      packageId: 'next',
      queueTerritoryId: 'wuse',
    });
  });
});

it.each([
  [
    'the pending request',
    'request-1',
    { name: 'DeletionRequest', params: { requestId: 'request-1' } },
  ],
  ['the list after a colleague has decided the request', null, { name: 'DeletionRequests' }],
])('from a hidden provider, opens %s', async (_name, requestId, expectedRoute) => {
  const provider = buildProvider({ deletionRequested: true });
  const backend = await renderReview(buildPackageReview({}, { provider }));
  backend.stub(`GET /providers/${provider.id}/pending-deletion`, () => ({ data: { requestId } }));

  await pressButton('Open the deletion request');

  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
});

it.each(['Return', 'Reject'])('asks for a reason before it sends %s', async (name) => {
  const backend = await renderReview();
  await openSheet(name);

  await pressButton(name);

  expect(await screen.findByText(/^Give a reason/)).toBeOnTheScreen();
  expect(listDecisions(backend)).toEqual([]);
});

it("returns with a preset's reason, code and step", async () => {
  const backend = await renderReview();
  await openSheet('Return');
  await userEvent.press(screen.getByText('Face not clear'));

  await pressButton('Return');

  await screen.findByText('Package returned');
  expect(listDecisions(backend)).toEqual([
    {
      decision: 'returned',
      version: 2,
      reason: 'Face is not clear',
      reasonCode: 'profile_unclear',
      steps: ['profile'],
    },
  ]);
});

it('fills in the reason when a returned package is rejected as abandoned', async () => {
  await renderReview(buildPackageReview({ state: 'returned' }));

  await openSheet('Reject as abandoned');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Not fixed in time');
});

it("opens the thread of the package's agent", async () => {
  const review = buildPackageReview();
  const backend = await renderReview(review);

  await userEvent.press(screen.getByText('Send a message'));

  await screen.findByText('Messages');
  expect(backend.requests.map(({ route }) => route)).toContain(
    `GET /threads/${review.package.agentId}`,
  );
});

it('goes back to the open review from its provider', async () => {
  const { provider, agentName } = buildPackageReview();
  const backend = await renderReview();
  const submittedAt = getCurrentTimestamp();
  const packages = [{ id: 'package-1', state: 'submitted', agentName, submittedAt }];
  backend.stub('GET /providers/', () => ({
    data: { provider, territory: TERRITORY, visits: [], packages },
  }));
  await pressText('Open provider');

  await pressText('Submitted');

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
    'ReviewerTabs',
    'ReviewPackage',
  ]);
});

it('keeps the typed reason when the decision cannot be sent', async () => {
  const backend = await renderReview();
  backend.stub(`POST ${PATH}/decision`, failWithTimeout);
  await openSheet('Return');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'NIN blurred');

  await pressButton('Return');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('NIN blurred');
});

it('shows the decision of the colleague who decided first', async () => {
  const backend = await renderReview();
  await openSheet('Approve');
  const history = [buildEvent('rejected')];
  stubReview(backend, buildPackageReview({ state: 'rejected', version: 3 }, { history }));
  backend.stub(`POST ${PATH}/decision`, () => buildErrorResponse(409, 'invalid_transition'));

  await pressButton('Approve');

  expect(await screen.findByText('Rejected by Ngozi Eze')).toBeOnTheScreen();
});

it('runs a failed check again', async () => {
  const checks = [buildNinCheck('error', 'partner_unavailable')];
  const backend = await renderReview(buildPackageReview({ checks }));
  backend.stub(`POST ${PATH}/recheck`, () => {
    stubReview(backend, buildPackageReview({ checks: [buildNinCheck('pending')] }));
    return {};
  });

  await pressButton('Run the check again');

  expect(await screen.findByText('Waiting for the registry.')).toBeOnTheScreen();
});

it('points out a requested step that the resubmission did not change', async () => {
  const changes = {
    steps: [],
    identity: [],
    addedCategoryIds: [],
    removedCategoryIds: [],
    addedMediaIds: [],
  };
  const history = [buildEvent('returned', ['documents'])];

  await renderReview(buildPackageReview({}, { changes, history }));

  expect(screen.getByText('Not changed')).toBeOnTheScreen();
});

it('removes the details from the screen once the provider is erased', async () => {
  const backend = await renderReview();
  await openSheet('Approve');
  backend.stub('', () => buildErrorResponse(404, 'not_found'));

  await pressButton('Approve');

  expect(await screen.findByText('This package is no longer here')).toBeOnTheScreen();
  expect(screen.queryByText('220 0000 4821')).toBeNull();
});
