import { MINUTE_MS } from '@utils/time';
import { completePackage, retakeDocument, submitFromEditor } from './support/editorSteps';
import { expect, test } from './support/fixtures';
import {
  addProviderManually,
  checkInAtProvider,
  startProviderPackage,
} from './support/providerSteps';
import { approvePackage, openReview, returnPackage } from './support/reviewSteps';

test('an agent onboards a provider offline, fixes it, and a reviewer approves it', async ({
  openPhone,
  team,
}) => {
  const businessName = `${team.territory.name} Barbers`;
  const agent = await openPhone(team.agent);
  const reviewer = await openPhone(team.reviewer);

  await test.step('the agent completes a package without signal', async () => {
    await expect(agent.getButton('Sync status: Synced')).toBeVisible();
    await agent.setDeviceState({ connectionType: 'none' });
    await addProviderManually(agent, { businessName });
    await checkInAtProvider(agent);
    await startProviderPackage(agent);
    await completePackage(agent);
  });

  await test.step('acceptance check 6: Submit queues it, also across a relaunch', async () => {
    await submitFromEditor(agent);
    await agent.launch();
    await expect(agent.getButton('Queued: 1')).toBeVisible();
    await expect(agent.getButton('Sync status: 1 queued')).toBeVisible();
  });

  await test.step('acceptance check 6: it is submitted within a minute of signal', async () => {
    await agent.setDeviceState({ connectionType: 'cellular' });
    await expect(agent.getButton('Submitted: 1')).toBeVisible({ timeout: MINUTE_MS });
  });

  await test.step('the reviewer sees its photos and verification, and returns it', async () => {
    await openReview(reviewer, businessName);
    await expect(reviewer.getText('Match')).toHaveCount(2);
    await expect(reviewer.page.locator('img[src^="data:image/jpeg"]')).toHaveCount(4);
    await returnPackage(reviewer, 'NIN blurred', 'Documents');
    await reviewer.tapButton('Back to queue');
  });

  await test.step('the agent retakes the card and submits again', async () => {
    await expect(agent.getText(/NIN blurred/)).toBeVisible();
    await agent.tapButton(/^Fix/);
    await retakeDocument(agent);
    await submitFromEditor(agent);
    await agent.tapButton('Done');
    await expect(agent.getButton('Sync status: Synced')).toBeVisible();
  });

  await test.step('the reviewer approves it, and Home counts it', async () => {
    await openReview(reviewer, businessName);
    await approvePackage(reviewer);
    await expect(agent.getButton('Approved: 1')).toBeVisible();
    await expect(agent.getText(/^1\s*approved$/).first()).toBeVisible();
  });
});
