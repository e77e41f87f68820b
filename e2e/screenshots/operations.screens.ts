import { chooseOption } from '../support/commonSteps';
import { expect, seededLogins } from '../support/fixtures';
import {
  addIssuePhoto,
  chooseProvider,
  getComposer,
  sendThreadMessage,
  startThread,
} from '../support/operationsSteps';
import {
  editFirstItem,
  editResponse,
  leavePending,
  respondWith,
  respondWithEmptyPage,
  respondWithServerError,
} from '../support/routeHandlers';
import { test } from '../support/screenshotFixtures';

const ISSUES_URL = '**/api/issues?*';
const THREADS_URL = '**/api/threads?*';
const LONG_NAME = 'Olúwadámilọ́lá Adéṣànyà-Ɗanjuma';
const LONG_TEXT = 'Ẹ káàárọ̀. The street is closed for Ìyá Ọlọ́jà’s ceremony. '.repeat(4);

test('agent issues', async ({ openPhone, captureScreen, team }) => {
  const phone = await openPhone(seededLogins.agent);
  await phone.tapButton(/^Issues .*acknowledged/);
  // Nothing below may change the seeded rows on the server.
  await phone.setDeviceState({ connectionType: 'none' });
  await captureScreen(phone, 'Issues');
  await phone.tapButton(/Resolved/);
  await captureScreen(phone, 'Resolved');
  await phone.tapButton('Back');

  await phone.tapButton('Log an issue');
  await phone.tapButton('Send to operations');
  await captureScreen(phone, 'Missing fields');
  await chooseOption(phone, 'Access');
  await phone.getField('What happened?').fill('The street is closed for Ìyá Ọlọ́jà’s ceremony.');
  await chooseProvider(phone, 'Bisi Couture');
  await addIssuePhoto(phone);
  await captureScreen(phone, 'Form');
  await phone.tapButton('Send to operations');
  await expect(phone.getText('History')).toBeVisible();
  await expect(phone.getText('Issue logged')).toBeHidden();
  await captureScreen(phone, 'Queued');

  const newPhone = await openPhone(team.agent);
  await newPhone.tapButton(/^Issues/);
  await expect(newPhone.getText('No issues logged')).toBeVisible();
  await captureScreen(newPhone, 'Empty');
});

test('reviewer issues', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  await phone.openTab('Issues');
  await expect(phone.getButton(/^Tejuosho/)).toBeVisible();
  await captureScreen(phone, 'Issues');
  await phone.tapButton(/^Tejuosho/);
  await expect(phone.getButton('Acknowledge')).toBeVisible();
  await captureScreen(phone, 'Open issue');
  await phone.tapButton('Resolve');
  await phone.setDeviceState({ connectionType: 'none' });
  await phone.getField('Note to the agent').fill('The gate opens at 13:00. Start with Sabo.');
  await phone.tapButton('Resolve');
  await captureScreen(phone, 'Resolve without signal');
  await phone.tapButton('Cancel');
  await phone.tapButton('Back');
  await captureScreen(phone, 'Offline');

  await phone.setDeviceState({ connectionType: 'wifi' });
  await phone.tapButton('Filter by type');
  await captureScreen(phone, 'Type filter');
  await chooseOption(phone, 'Other');
  await expect(phone.getText('No issues match')).toBeVisible();
  await captureScreen(phone, 'No match');
});

test('reviewer issue states', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  await phone.page.route(ISSUES_URL, leavePending);
  await phone.openTab('Issues');
  await captureScreen(phone, 'Loading');
  await phone.page.route(ISSUES_URL, respondWithServerError);
  await chooseOption(phone, /^Open/);
  await expect(phone.getText('This did not load')).toBeVisible();
  await captureScreen(phone, 'Server error');

  await phone.page.route(ISSUES_URL, editFirstItem({ agentName: LONG_NAME, text: LONG_TEXT }));
  await chooseOption(phone, /^Resolved/);
  await expect(phone.getButton(/^Ẹ káàárọ̀/)).toBeVisible();
  await captureScreen(phone, 'Long text');
  await phone.tapButton(/^Ẹ káàárọ̀/);
  await expect(phone.getText('History')).toBeVisible();
  await captureScreen(phone, 'Resolved issue');

  const newPhone = await openPhone();
  await newPhone.page.route(ISSUES_URL, respondWithEmptyPage);
  await newPhone.page.route(
    '**/issues/counts*',
    respondWith({ open: 0, acknowledged: 0, resolved: 0 }),
  );
  await newPhone.signIn(seededLogins.reviewer);
  await newPhone.openTab('Issues');
  await expect(newPhone.getText('No issues')).toBeVisible();
  await captureScreen(newPhone, 'Empty');
});

test('agent messages', async ({ openPhone, captureScreen, team }) => {
  const phone = await openPhone(seededLogins.agent);
  await expect(phone.getButton('Messages 1 unread')).toBeVisible();
  await phone.setDeviceState({ connectionType: 'none' });
  await phone.openTab('Messages');
  await sendThreadMessage(phone, 'Tejuosho market gate is locked. I have logged an issue.');
  await captureScreen(phone, 'Queued');
  await getComposer(phone).fill('Ẹ káàárọ̀, Ɗanjuma. '.repeat(95));
  await captureScreen(phone, 'Near the limit');
  await getComposer(phone).fill('Ẹ káàárọ̀, Ɗanjuma. '.repeat(101));
  await captureScreen(phone, 'Too long');

  const newPhone = await openPhone();
  await newPhone.page.route('**/sync/pull*', (route) => route.abort());
  await newPhone.signIn(team.agent);
  await newPhone.openTab('Messages');
  await expect(newPhone.getButton('Sync now')).toBeVisible();
  await captureScreen(newPhone, 'Before the first sync');
  await newPhone.page.unrouteAll();
  await newPhone.tapButton('Sync now');
  await expect(newPhone.getText('No messages yet')).toBeVisible();
  await captureScreen(newPhone, 'Empty');
});

test('reviewer messages', async ({ openPhone, captureScreen, team }) => {
  const phone = await openPhone(seededLogins.reviewer);
  // The seeded threads must stay unread.
  await phone.page.route('**/read-position', (route) => route.abort());
  await phone.openTab('Messages');
  await expect(phone.getButton(/You: Thank you/)).toBeVisible();
  await captureScreen(phone, 'Inbox');
  await phone.tapButton(/You: Thank you/);
  await expect(phone.getText('Yes, I pass there later.')).toBeVisible();
  await captureScreen(phone, 'Thread');
  await phone.tapButton('Back');

  await startThread(phone, team.agent.displayName);
  await expect(phone.getText('No messages yet')).toBeVisible();
  await captureScreen(phone, 'New thread');
  await phone.tapButton('Back');

  await phone.page.route('**/messages?*', leavePending);
  await phone.tapButton(/You: Thank you/);
  await captureScreen(phone, 'Loading');
  await phone.tapButton('Back');
  await phone.tapButton('New message');
  await captureScreen(phone, 'Choose an agent');
  await phone.setDeviceState({ connectionType: 'none' });
  await phone.tapButton(new RegExp(team.agent.displayName));
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScreen(phone, 'Offline');
});

test('reviewer inbox states', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(seededLogins.reviewer);
  await phone.page.route('**/read-position', (route) => route.abort());
  await phone.page.route(THREADS_URL, editFirstItem({ agentName: LONG_NAME, unreadCount: 120 }));
  await phone.page.route(
    /\/api\/threads\/[0-9a-f-]{36}$/,
    editResponse((thread) => Object.assign(thread, { agentName: LONG_NAME, isActive: false })),
  );
  await phone.openTab('Messages');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await captureScreen(phone, 'Long name');
  await phone.getText(LONG_NAME).click();
  await expect(phone.getText(/account is deactivated/)).toBeVisible();
  await captureScreen(phone, 'Deactivated agent');
  await phone.tapButton('Back');
  await phone.tapButton('New message');
  await phone.getField('Name, agent ID or territory').fill('zzz');
  await expect(phone.getText(/^No agent matches/)).toBeVisible();
  await captureScreen(phone, 'No agent matches');

  const newPhone = await openPhone();
  await newPhone.page.route(THREADS_URL, respondWithEmptyPage);
  await newPhone.page.route('**/unread-count', respondWith({ count: 0 }));
  await newPhone.signIn(seededLogins.reviewer);
  await newPhone.openTab('Messages');
  await expect(newPhone.getText('No messages yet')).toBeVisible();
  await captureScreen(newPhone, 'Empty');
});
