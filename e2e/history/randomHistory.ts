import fc from 'fast-check';

import type { TestPhone } from '@dev/testing/testPhone';
import { type Action, type SimulatedAgent, type Simulation, WEIGHTED_ACTIONS } from './actions';

/** The phone has signal only during a sync action, so its work reaches the server late. */
export function createSimulatedAgent(phone: TestPhone): SimulatedAgent {
  phone.controls.setState({ connectionType: 'none' });
  return {
    phone,
    expected: {
      targetCount: null,
      addedCount: 0,
      visitedCount: 0,
      submittedCount: 0,
      approvedCount: 0,
      approvedFirstTimeCount: 0,
    },
  };
}

interface HistoryOptions extends Omit<Simulation, 'packages'> {
  agents: SimulatedAgent[];
  actionCount: number;
  seed: number;
}

/** Runs actionCount actions. One that finds no candidate is skipped and is not counted. */
export async function runRandomHistory({
  agents,
  actionCount,
  seed,
  ...options
}: HistoryOptions): Promise<void> {
  const simulation = { ...options, packages: [] };
  const actions = WEIGHTED_ACTIONS.flatMap(([weight, action]) =>
    Array<Action>(weight).fill(action),
  );
  const step = fc.noBias(
    fc.tuple(fc.constantFrom(...actions), fc.constantFrom(...agents), fc.nat()),
  );
  let completedCount = 0;
  for (const [runAction, agent, randomIndex] of fc.sample(step, {
    seed,
    numRuns: 2 * actionCount,
  })) {
    completedCount += Number(await runAction(simulation, agent, randomIndex));
    if (completedCount === actionCount) {
      return;
    }
  }
  throw new Error(`completedCount is ${completedCount}; expected ${actionCount}`);
}
