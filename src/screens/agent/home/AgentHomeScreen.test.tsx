import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { SELECTION_TIMEOUT_MS } from '@components/progress/ProgressChart';
import { AGENT } from '@dev/testing/builders';
import { reconnectAndSync } from '@dev/testing/connectivity';
import { refuseEntity } from '@dev/testing/faults';
import { renderApp } from '@dev/testing/renderApp';
import { setUpPhone } from '@dev/testing/setUpPhone';
import { buildMonthProgress, buildPackageRows } from '@dev/testing/trackingBuilders';
import { createDraft, createSubmission } from '@dev/testing/workflows';
import type { Schemas } from '@models/apiTypes';
import { DAY_MS } from '@utils/time';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-19T09:00:00Z')));

function setUpOfflinePhone(serverRows: Schemas['ChangeSet'] = {}) {
  return setUpPhone({ serverRows, deviceState: { connectionType: 'none' } });
}

it.each([
  ['the approvals against the target', '21/40 approved'],
  ['the variance from the prorated target', '3 behind pace'],
])('shows %s', async (_description, expectedText) => {
  const { phone } = await setUpOfflinePhone({
    progress: [buildMonthProgress({ targetCount: 40, approvedCount: 21 })],
  });

  await renderApp(phone);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('counts submitted and in-review packages as awaiting review', async () => {
  const { phone } = await setUpOfflinePhone(
    buildPackageRows({ Ade: {}, Bisi: { state: 'in_review' } }),
  );

  await renderApp(phone);

  expect(await screen.findByText('2 awaiting review')).toBeOnTheScreen();
});

it('shows queued work as queued and not as submitted', async () => {
  const { phone } = await setUpOfflinePhone({
    progress: [buildMonthProgress({ submittedCount: 5 })],
  });
  await createSubmission(phone.agent);

  await renderApp(phone);

  expect(await screen.findByText('1 queued to send')).toBeOnTheScreen();
  expect(screen.getByText('5 submitted')).toBeOnTheScreen();
});

it("starts the next month with that month's target while offline", async () => {
  const { phone } = await setUpOfflinePhone({
    progress: [
      buildMonthProgress({ targetCount: 40, approvedCount: 21 }),
      buildMonthProgress({ month: '2027-02', targetCount: 35 }),
    ],
  });
  jest.setSystemTime(Date.parse('2027-01-31T23:00:00Z'));

  await renderApp(phone);

  expect(await screen.findByText('0/35 approved')).toBeOnTheScreen();
  expect(screen.getByText('Day one')).toBeOnTheScreen();
});

it('opens the filtered list from a count, with ready packages among the drafts', async () => {
  const { phone } = await setUpOfflinePhone(buildPackageRows({ 'Ade Plumbing': {} }));
  await createDraft(phone.agent);
  await renderApp(phone);

  await userEvent.press(await screen.findByRole('button', { name: 'Drafts: 1' }));

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
  expect(screen.queryByText('Ade Plumbing')).not.toBeOnTheScreen();
});

it('warns only about the draft whose check-in is about to expire', async () => {
  const { phone } = await setUpOfflinePhone();
  await createDraft(phone.agent, { provider: { businessName: 'Visited last week' } });
  jest.setSystemTime(Date.now() + 6 * DAY_MS);
  await createDraft(phone.agent, { provider: { businessName: 'Visited today' } });

  await renderApp(phone);

  expect(await screen.findByText('Check-in expires in 24 h')).toBeOnTheScreen();
  expect(screen.queryByText('Visited today')).not.toBeOnTheScreen();
});

it.each([
  ['package', 'already_submitted', 'Already submitted for this provider'],
  ['provider', 'outside_territory', 'This provider is not in your territory.'],
])('shows why a submission was not sent when its %s is refused', async (entity, code, reason) => {
  const { phone, backend } = await setUpPhone();
  refuseEntity(backend, entity, code);
  await createSubmission(phone.agent);
  await reconnectAndSync(phone);

  await renderApp(phone);

  expect(await screen.findByText(`Not accepted: ${reason}`)).toBeOnTheScreen();
});

it('counts a refused submission as not sent on the sync badge', async () => {
  const { phone, backend } = await setUpPhone();
  refuseEntity(backend, 'package', 'already_submitted');
  await createSubmission(phone.agent);
  await reconnectAndSync(phone);

  await renderApp(phone);

  expect(await screen.findByLabelText('Sync status: 1 not sent')).toBeOnTheScreen();
});

it('opens the operations thread from the card of an agent without a territory', async () => {
  const { phone } = await setUpPhone({ account: { ...AGENT, territoryId: null } });
  await renderApp(phone);

  await userEvent.press(await screen.findByText('You have no territory yet'));

  expect(await screen.findByPlaceholderText('Message operations')).toBeOnTheScreen();
});

it('leads an agent whose territory is empty to Prospects', async () => {
  const { phone } = await setUpPhone();
  await renderApp(phone);

  await userEvent.press(await screen.findByText('Start with a prospect'));

  expect(await screen.findByText('No prospects yet — find nearby or add one')).toBeOnTheScreen();
});

describe('the chart', () => {
  async function touchTenthDay() {
    const days = [
      { day: 4, submittedCount: 6, approvedCount: 2 },
      { day: 15, submittedCount: 3, approvedCount: 5 },
    ];
    const { phone } = await setUpOfflinePhone({
      progress: [
        buildMonthProgress({ targetCount: 31, submittedCount: 9, approvedCount: 7, days }),
      ],
    });
    await renderApp(phone);
    const chart = await screen.findByLabelText(/^Chart for January/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 322 } } });
    fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 106 } });
    return chart;
  }

  it('describes the touched day', async () => {
    const chart = await touchTenthDay();

    expect(chart).toHaveAccessibleName(
      'Chart for January. By 10 Jan: 6 submitted, 2 approved. The pace for that day is 10 of the target of 31.',
    );
  });

  it("returns to today's values after the touch ends", async () => {
    const chart = await touchTenthDay();

    fireEvent(chart, 'responderRelease');
    await act(() => jest.advanceTimersByTimeAsync(SELECTION_TIMEOUT_MS));

    expect(screen.getByText('9 submitted')).toBeOnTheScreen();
  });
});

it.each([
  ['result', '5 short'],
  ['first-time approval rate', '75%'],
  ['return reasons', 'Face is not clear'],
])("shows an earlier month's %s offline", async (_description, expectedText) => {
  const august = buildMonthProgress({
    month: '2026-08',
    targetCount: 25,
    approvedCount: 20,
    approvedFirstTimeCount: 15,
    returnReasons: [{ reasonCode: 'profile_unclear', count: 4 }],
  });
  const { phone } = await setUpOfflinePhone({ progress: [august] });
  await renderApp(phone);

  await userEvent.press(await screen.findByRole('button', { name: 'Performance' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'August' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
