import { expect, seededLogins } from '../support/fixtures';
import {
  addIssuePhoto,
  chooseProvider,
  getComposer,
  sendThreadMessage,
  startThread,
} from '../support/operationsSteps';
import { test } from '../support/screenshotFixtures';
import { chooseOption } from '../support/trackingSteps';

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

  await phone.page.route('**/messages?*', () => undefined);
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
