import { postDeletionRequest } from '@api/endpoints/privacy';
import { putTarget } from '@api/endpoints/targets';
import { sendPackage } from '@dev/testing/connectedPhone';
import { getMonthDayInstant, offsetMonth } from '@models/progress';
import { getMonthKey } from '@utils/time';
import { submitUnlockPassword } from '../support/accessSteps';
import { retakeDocument, submitFromEditor } from '../support/editorSteps';
import { expect, seededLogins } from '../support/fixtures';
import { connectReviewerApi, decidePackage } from '../support/reviewerApi';
import { test } from '../support/screenshotFixtures';

const LONG_NAME = 'Olúwadámilọ́lá Adéṣànyà & Daughters Fashion Academy';
const LONG_REASON =
  'The NIN card is blurred along the bottom edge, and the portfolio photo shows the shop front instead of the work.';

test('agent first sync', async ({ team, openPhone, captureScreen }) => {
  const phone = await openPhone();
  await phone.page.route('**/sync/pull*', () => {});
  await phone.signIn(team.agent);
  await captureScreen(phone, 'Loading');

  await phone.setDeviceState({ connectionType: 'none' });
  await expect(phone.getText('Not synced yet')).toBeVisible();
  await captureScreen(phone, 'Offline before the first sync');

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.setDeviceState({ connectionType: 'wifi' });
  await phone.launch();
  await expect(phone.getText('No target')).toBeVisible();
  await captureScreen(phone, 'No target');
  await phone.tapButton('Performance');
  await expect(phone.getText('No approvals yet')).toBeVisible();
  await captureScreen(phone, 'Empty performance');
  await phone.tapButton('Back');
  await phone.openTab('Packages');
  await expect(phone.getText('No packages yet')).toBeVisible();
  await captureScreen(phone, 'No packages');
});

test('package states', async ({ team, openPhone, openHeadlessAgent, captureScreen }) => {
  const agent = await openHeadlessAgent(team.agent);
  const reviewerApi = await connectReviewerApi(team.reviewer);
  const month = getMonthKey(Date.now());
  const nextMonth = offsetMonth(month, 1);
  const target = { collection: 'agents', id: team.agent.id } as const;
  await putTarget(reviewerApi, { ...target, month, targetCount: 1 });
  await putTarget(reviewerApi, { ...target, month: nextMonth, targetCount: 40 });
  async function sendAndDecide(
    businessName: string,
    decision: Parameters<typeof decidePackage>[2],
    reason?: string,
  ) {
    const ids = await sendPackage(agent, { provider: { businessName } });
    await decidePackage(reviewerApi, ids.packageId, decision, reason);
    return ids;
  }
  await sendAndDecide('Ade Plumbing', 'approved');
  await sendAndDecide('Sweet Crumbs', 'approved');
  await sendAndDecide(LONG_NAME, 'returned', LONG_REASON);
  const rejected = await sendAndDecide('Ɗanƙwali Barbers', 'rejected', 'The shop has closed');

  const phone = await openPhone(team.agent);
  await expect(phone.getText('1 over target')).toBeVisible();
  await captureScreen(phone, 'Target exceeded, long name');
  await phone.tapButton(/^Olúwadámilọ́lá/);
  await expect(phone.getText(LONG_REASON)).toBeVisible();
  await captureScreen(phone, 'Long reason');

  await phone.tapButton('Fix');
  await expect(phone.page.getByRole('tab', { name: 'Review step' })).toBeVisible();
  await phone.launch();
  await phone.openTab('Packages');
  await phone.tapButton('Discard changes');
  await captureScreen(phone, 'Discard changes');
  await phone.tapButton('Cancel');

  await phone.setDeviceState({ connectionType: 'none' });
  await phone.tapButton(/^Olúwadámilọ́lá/);
  await retakeDocument(phone);
  await submitFromEditor(phone);
  await phone.tapButton('Done');
  await expect(phone.getText('1 queued to send')).toBeVisible();
  await captureScreen(phone, 'Queued work on Home');
  await phone.openTab('Packages');
  await captureScreen(phone, 'Queued in the list');
  await phone.tapButton(/^Olúwadámilọ́lá/);
  await expect(phone.getText('Queued on this phone')).toBeVisible();
  await captureScreen(phone, 'Queued package');
  await phone.tapButton('Back');

  await phone.setDeviceState({ connectionType: 'wifi' });
  await phone.tapButton(/^Ɗanƙwali/);
  await expect(phone.getText('The shop has closed')).toBeVisible();
  await captureScreen(phone, 'Rejected package');
  await postDeletionRequest(reviewerApi, { providerId: rejected.providerId, note: null });
  await expect(phone.getText('This package is no longer here')).toBeVisible();
  await captureScreen(phone, 'Hidden package');

  await phone.page.clock.setSystemTime(getMonthDayInstant(nextMonth, 1));
  await phone.launch();
  await expect(phone.getText('Day one')).toBeVisible();
  await captureScreen(phone, 'Day one');
});

test('review queue states', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone();
  const reportRoutes = /\/api\/(review-queue|progress)/;
  await phone.page.route(reportRoutes, () => {});
  await phone.signIn(seededLogins.reviewer);
  await captureScreen(phone, 'Loading');

  await phone.page.route(reportRoutes, (route) => route.abort());
  await phone.launch();
  await submitUnlockPassword(phone, seededLogins.reviewer.password);
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'No signal');

  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.page.route(/\/api\/review-queue/, (route) =>
    route.fulfill({
      json: { items: [], nextOffset: null, territories: [] },
      headers: { 'tabbas-api': '1' },
    }),
  );
  await phone.launch();
  await submitUnlockPassword(phone, seededLogins.reviewer.password);
  await expect(phone.page.getByRole('heading', { name: 'The queue is clear' })).toBeVisible();
  await captureScreen(phone, 'Empty queue');

  await phone.tapButton('Search');
  await phone.getField('Name, phone or agent').fill('zzz');
  await expect(phone.getText('No packages match')).toBeVisible();
  await captureScreen(phone, 'No results');
  await phone.tapButton('Back');

  await phone.tapButton('Targets');
  // The months run from the next one backwards.
  await phone.page.getByRole('radio').nth(2).click();
  await expect(phone.getText(/short$|over target$/).last()).toBeVisible();
  await phone.page.route(reportRoutes, (route) => route.abort());
  await phone.setDeviceState({ connectionType: 'cellular' });
  await expect(phone.getText(/^Last updated/).last()).toBeVisible();
  await captureScreen(phone, 'Past month, signal lost');
});
