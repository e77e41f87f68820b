import { findProvider } from '@db/repositories/providerRepository';
import { sendPackage } from '@dev/testing/connectedPhone';
import { requestDeletion } from '@services/privacy/requestDeletion';
import {
  openDeletionRequest,
  submitCredentials,
  submitUnlockPassword,
} from './support/accessSteps';
import { expect, test } from './support/fixtures';

test('acceptance check 1: five wrong passwords lock sign-in for 15 min', async ({
  openPhone,
  team,
}) => {
  const phone = await openPhone();
  const wrongLogin = { ...team.agent, password: 'incorrect' };

  await test.step('the first four are not recognised', async () => {
    for (let attempt = 0; attempt < 4; attempt += 1) {
      await submitCredentials(phone, wrongLogin);
      await expect(phone.getText('Credentials not recognised')).toBeVisible();
    }
  });

  await test.step('the fifth starts the countdown', async () => {
    await submitCredentials(phone, wrongLogin);
    await expect(phone.page.getByRole('timer')).toHaveText(/^(15:00|14:\d\d)$/);
    await expect(phone.getButton('Sign in')).toBeDisabled();
  });

  await test.step('the correct password is refused after a relaunch', async () => {
    await phone.launch();
    await submitCredentials(phone, team.agent);
    await expect(phone.getText('Locked for 15 min')).toBeVisible();
  });
});

test("a reviewer's confirmation erases a provider from the agent's phone", async ({
  openHeadlessAgent,
  openPhone,
  team,
}) => {
  const businessName = `${team.territory.name} Tailors`;
  const agent = await openHeadlessAgent(team.agent);
  const { providerId } = await sendPackage(agent, { provider: { businessName } });
  await requestDeletion({ agent, api: agent.api }, { providerId, note: null });
  await agent.syncEngine.sync();
  const phone = await openPhone(team.reviewer);

  await test.step('the reviewer unlocks the relaunched app with the password', async () => {
    await phone.launch();
    await submitUnlockPassword(phone, team.reviewer.password);
  });

  await test.step('the reviewer sees what will be erased, and confirms', async () => {
    await phone.tapButton(/Deletion request/);
    await openDeletionRequest(phone, businessName);
    await expect(phone.getText('4 photos')).toBeVisible();
    await phone.tapButton('Erase data');
    await phone.tapButton('Erase for good');
    await expect(phone.getText('Erased provider')).toBeVisible();
  });

  await test.step("the agent's next sync removes the provider", async () => {
    await agent.syncEngine.sync();
    expect(await findProvider(agent.database.reader, providerId)).toBeNull();
  });
});
