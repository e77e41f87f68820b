import { MIXED_TEXT } from '@dev/testing/operationsBuilders';
import { MESSAGE_PAGE_SIZE } from '@models/message';
import { sendMessage } from '@services/messages/agentThread';
import { chooseOption } from './support/commonSteps';
import { expect, test } from './support/fixtures';
import {
  addIssuePhoto,
  chooseProvider,
  getComposer,
  sendProvider,
  sendThreadMessage,
  startThread,
} from './support/operationsSteps';

test('an agent and a reviewer exchange messages', async ({
  openHeadlessAgent,
  openPhone,
  team,
}) => {
  const [agent, reviewer] = await Promise.all([openPhone(team.agent), openPhone(team.reviewer)]);

  await test.step('the reviewer starts the thread', async () => {
    await startThread(reviewer, team.agent.displayName);
    await sendThreadMessage(reviewer, MIXED_TEXT);
  });

  await test.step('the agent gets the text unchanged, with its sender', async () => {
    await agent.tapButton('Messages 1 unread');
    await expect(agent.getText(MIXED_TEXT)).toBeVisible();
    await expect(agent.page.getByText(team.reviewer.displayName)).toBeVisible();
  });

  await test.step('a reply without signal stays queued across a relaunch', async () => {
    await agent.setDeviceState({ connectionType: 'none' });
    await sendThreadMessage(agent, `Re: ${MIXED_TEXT}`);
    await agent.launch();
    await agent.openTab('Messages');
    await expect(agent.getText('queued')).toBeVisible();
  });

  await test.step('it reaches the open thread when signal returns', async () => {
    await agent.setDeviceState({ connectionType: 'cellular' });
    await expect(agent.page.getByRole('img', { name: 'Sent' })).toBeVisible();
    await expect(reviewer.getText(`Re: ${MIXED_TEXT}`)).toBeVisible();
  });

  await test.step('a long thread shows its newest message on both phones', async () => {
    const secondDevice = await openHeadlessAgent(team.agent);
    for (let number = 1; number <= MESSAGE_PAGE_SIZE; number += 1) {
      await sendMessage(secondDevice, `Update ${number}`);
    }
    await secondDevice.syncEngine.sync();
    await expect(agent.getText(`Update ${MESSAGE_PAGE_SIZE}`)).toBeInViewport();
    await expect(reviewer.getText(`Update ${MESSAGE_PAGE_SIZE}`)).toBeInViewport();
  });

  await test.step('the newest message stays visible when the composer grows', async () => {
    await getComposer(agent).fill('1\n2\n3\n4\n5');
    await expect(agent.getText(`Update ${MESSAGE_PAGE_SIZE}`)).toBeInViewport({ ratio: 1 });
  });

  await test.step('scrolling up loads the older messages', async () => {
    for (const phone of [agent, reviewer]) {
      await phone.page.mouse.move(200, 400);
      await expect(async () => {
        await phone.page.mouse.wheel(0, -1500);
        await expect(phone.getText(MIXED_TEXT)).toBeInViewport({ timeout: 300 });
      }).toPass({ intervals: [0], timeout: 20_000 });
    }
  });
});

test('an issue with a photo goes from open to resolved', async ({
  openHeadlessAgent,
  openPhone,
  team,
}) => {
  await sendProvider(await openHeadlessAgent(team.agent));
  const [agent, reviewer] = await Promise.all([openPhone(team.agent), openPhone(team.reviewer)]);

  await test.step('the agent logs it without signal', async () => {
    await agent.tapButton(/^Issues/);
    await expect(agent.getText('No issues logged')).toBeVisible();
    await agent.setDeviceState({ connectionType: 'none' });
    await agent.tapButton('Log an issue');
    await chooseOption(agent, 'Document');
    await agent.getField('What happened?').fill(MIXED_TEXT);
    await chooseProvider(agent, 'Kings Cut Barbers');
    await addIssuePhoto(agent);
    await agent.tapButton('Send to operations');
    await expect(agent.getText('Queued')).toBeVisible();
    await agent.setDeviceState({ connectionType: 'cellular' });
    await expect(agent.getText('Open')).toBeVisible();
  });

  await test.step('the reviewer filters the list and sees the text and the photo', async () => {
    await reviewer.openTab('Issues');
    await chooseOption(reviewer, /^Open/);
    await reviewer.tapButton('Filter by type');
    await chooseOption(reviewer, 'Document');
    await reviewer.tapButton(new RegExp(team.agent.displayName));
    await expect(
      reviewer.page.getByRole('img', { name: 'Issue photo', exact: true }),
    ).toBeAttached();
    await expect(reviewer.getText(MIXED_TEXT)).toBeVisible();
    await expect(reviewer.getText('Kings Cut Barbers')).toBeVisible();
  });

  await test.step('the agent sees the acknowledgement', async () => {
    await reviewer.tapButton('Acknowledge');
    await expect(agent.getText('Acknowledged').first()).toBeVisible();
  });

  await test.step('resolving needs a note', async () => {
    await reviewer.tapButton('Resolve');
    await reviewer.page.getByRole('dialog').getByRole('button', { name: 'Resolve' }).click();
    await expect(reviewer.getText('Write a note for the agent.')).toBeVisible();
  });

  await test.step('the agent sees the note', async () => {
    await reviewer.getField('Note to the agent').fill('A paper slip is fine 👍');
    await reviewer.tapButton('Resolve');
    await expect(agent.getText('A paper slip is fine 👍')).toBeVisible();
  });
});
