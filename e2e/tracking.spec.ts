import { sendPackage } from '@dev/testing/connectedPhone';
import { expect, test } from './support/fixtures';
import { connectReviewerApi, decidePackage } from './support/reviewerApi';
import { openReview, returnPackage } from './support/reviewSteps';
import { openTerritory } from './support/territorySteps';

test('acceptance check 8: the agent sees a return with its reason, and Fix reopens it as a draft', async ({
  team,
  openPhone,
  openHeadlessAgent,
}) => {
  const businessName = `Couture ${team.territory.name}`;
  const packageRow = new RegExp(`^${businessName}`);
  await sendPackage(await openHeadlessAgent(team.agent), { provider: { businessName } });
  const [agent, reviewer] = await Promise.all([openPhone(team.agent), openPhone(team.reviewer)]);

  await test.step('the reviewer returns the package', async () => {
    await openReview(reviewer, businessName);
    await returnPackage(reviewer, 'NIN blurred', 'Documents');
  });

  await test.step('the agent sees it as returned, with the reason', async () => {
    await agent.openTab('Packages, 1 new');
    await expect(agent.getButton(packageRow)).toContainText('Returned');
    await expect(agent.getText('NIN blurred')).toBeVisible();
  });

  await test.step('Fix opens the named step, with the photo from the server', async () => {
    await agent.tapButton('Fix');
    await expect(
      agent.page.getByRole('tab', { name: 'Documents step', selected: true }),
    ).toBeVisible();
    await expect(agent.getText(/NIN blurred/)).toBeVisible();
    await expect(agent.page.getByRole('img', { name: 'NIN card', exact: true })).toBeVisible();
  });

  await test.step('the package is a draft', async () => {
    await agent.launch();
    await expect(agent.getButton('Drafts: 1')).toBeVisible();
    await expect(agent.getButton('Returned: 0')).toBeVisible();
  });
});

test('acceptance check 9: Home shows 3/10 approved for a target of 10 and 3 approvals', async ({
  team,
  openPhone,
  openHeadlessAgent,
}) => {
  const headlessAgent = await openHeadlessAgent(team.agent);
  const reviewerApi = await connectReviewerApi(team.reviewer);
  const [agent, reviewer] = await Promise.all([openPhone(team.agent), openPhone(team.reviewer)]);

  await test.step('the reviewer sets a target of 10', async () => {
    await reviewer.openTab('Territories');
    await openTerritory(reviewer, team.territory.name);
    await reviewer.tapButton('Set targets');
    await reviewer.tapButton('Set for every agent');
    await reviewer.getField('Approved packages for each agent').fill('10');
    await reviewer.tapButton('Save target');
    await expect(agent.getText('0/10 approved')).toBeVisible();
  });

  await test.step('three packages are approved', async () => {
    for (let index = 0; index < 3; index += 1) {
      await decidePackage(reviewerApi, (await sendPackage(headlessAgent)).packageId, 'approved');
    }
    await expect(agent.getText('3/10 approved')).toBeVisible();
    await expect(agent.page.getByRole('img', { name: /3 submitted, 3 approved/ })).toBeVisible();
  });
});
