import type { ApiClient } from '@api/client';
import { connectPhone } from '@dev/testing/connectedPhone';
import { reconnectAndSync } from '@dev/testing/connectivity';
import { readQueue } from '@dev/testing/inspection';
import { SeededRandom } from '@dev/testing/seededRandom';
import { createTeam, type ServerStack, startServerStack } from '@dev/testing/serverStack';
import { ACTIONS, type Actor } from './simulation/actions';
import { expectAgreementWithServer, expectLedgerOnServer } from './simulation/assertions';
import { createLedger } from './simulation/ledger';
import { createUnreliableNetwork } from './simulation/unreliableNetwork';
import { expect, test as base } from './support/fixtures';

const SEED_COUNT = Number(process.env.SEED_COUNT ?? 3);
const AGENT_COUNT = 3;
const STEP_COUNT = 150;

// The simulation kills the API, so it cannot share the other tests' server.
const test = base.extend<object, { stack: ServerStack }>({
  stack: [
    async ({}, provide) => {
      const stack = await startServerStack();
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],
});

// A seed fixes the actions. Their interleaving with requests in flight varies from run to run.
for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`saved work reaches the server exactly once despite faults, seed ${seed}`, async ({
    stack,
  }) => {
    const random = new SeededRandom(seed);
    const network = createUnreliableNetwork(new SeededRandom(seed + 1_000_000));
    const team = await createTeam(stack.environment, AGENT_COUNT);
    const reviewerApi = (await connectPhone(stack.apiUrl, team.reviewer)).services.session
      ?.api as ApiClient;
    const actors = await Promise.all(
      team.agents.map(async (login) => ({
        login,
        phone: await connectPhone(stack.apiUrl, login, network),
        ledger: createLedger(),
        random,
        reviewerApi,
      })),
    );

    network.isFaulty = true;
    const restartStep = Math.floor(random.generateFraction() * STEP_COUNT);
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await random.chooseItem(ACTIONS)?.(random.chooseItem(actors) as Actor);
      if (step === restartStep) {
        await stack.restartApi();
      }
    }
    network.isFaulty = false;
    for (const { phone } of actors) {
      await expect.poll(() => reconnectAndSync(phone).then(() => readQueue(phone))).toEqual([]);
    }

    for (const { login, phone, ledger } of actors) {
      const newPhone = await connectPhone(stack.apiUrl, login);
      await expectLedgerOnServer(ledger, newPhone, reviewerApi);
      await expectAgreementWithServer(phone, newPhone);
      await Promise.all([phone.close(), newPhone.close()]);
    }
  });
}
