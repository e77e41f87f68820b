import { fetchAgentPerformance } from '@api/endpoints/reports';
import { fetchProgressByAgent } from '@api/endpoints/targets';
import { countPackagesByState } from '@db/repositories/packageSummaryRepository';
import { storedProgress } from '@db/repositories/profileRepository';
import { connectPhone } from '@dev/testing/connectedPhone';
import { reconnectAndSync } from '@dev/testing/connectivity';
import { createTeam } from '@dev/testing/serverStack';
import { getPendingCounts } from '@models/packageSummary';
import { computeTargetVariance, getMonthProgress } from '@models/progress';
import { getMonthKey } from '@utils/time';
import type { SimulatedAgent } from './history/actions';
import { createSimulatedAgent, runRandomHistory } from './history/randomHistory';
import { expect, getServerEnvironment, test } from './support/fixtures';
import { connectReviewerApi } from './support/reviewerApi';

const agents: SimulatedAgent[] = [];

test.afterEach(() => Promise.all(agents.splice(0).map(({ phone }) => phone.close())));

test("a random history of 500 actions leaves Home equal to the reviewer's figures", async ({
  team,
  openPhone,
}) => {
  const otherTeam = await createTeam(getServerEnvironment(), 2);
  for (const login of [team.agent, ...otherTeam.agents]) {
    agents.push(createSimulatedAgent(await connectPhone(process.env.API_URL ?? '', login)));
  }
  const reviewerApi = await connectReviewerApi(team.reviewer);
  const territoryIds = [team.territory.id, otherTeam.territory.id];
  const month = getMonthKey(Date.now());

  await runRandomHistory({ agents, reviewerApi, territoryIds, actionCount: 500, seed: 6 });

  for (const { phone, expected } of agents) {
    await test.step(`the phone, the reviewer and the expected counts agree on ${phone.agent.account.displayName}`, async () => {
      await reconnectAndSync(phone);
      const { account, database } = phone.agent;
      const progress = getMonthProgress(await storedProgress.read(database.reader), month);
      const performance = await fetchAgentPerformance(reviewerApi, account.id);
      const { items } = await fetchProgressByAgent(
        reviewerApi,
        { month, territoryId: performance.territory?.id },
        0,
      );

      expect(expected.approvedCount).toBeGreaterThan(expected.approvedFirstTimeCount);
      expect(progress).toMatchObject({ ...expected });
      expect(progress).toEqual(getMonthProgress(performance.months, month));
      expect(items.find(({ id }) => id === account.id)).toMatchObject({
        targetCount: progress.targetCount,
        submittedCount: progress.submittedCount,
        approvedCount: progress.approvedCount,
        targetVariance: computeTargetVariance(progress, Date.now()),
      });
      expect(getPendingCounts(await countPackagesByState(database.reader))).toEqual({
        awaitingReviewCount: performance.awaitingReviewCount,
        queuedCount: 0,
      });
    });
  }

  await test.step('Home shows those figures', async () => {
    const { months } = await fetchAgentPerformance(reviewerApi, team.agent.id);
    const { approvedCount, submittedCount, targetCount } = getMonthProgress(months, month);
    const phone = await openPhone(team.agent);
    await expect(phone.getText(`${approvedCount}/${targetCount} approved`)).toBeVisible();
    await expect(phone.getText(`${submittedCount} submitted`)).toBeVisible();
  });
});
