import transitions from '@dev/rule-cases/packageTransitions.json';
import { canTransition, type PackageState } from './package';

const STATES = Object.keys(transitions) as PackageState[];

it.each(STATES)('allows exactly the listed transitions from %s', (fromState) => {
  const allowedStates = STATES.filter((toState) => canTransition(fromState, toState));

  expect(new Set(allowedStates)).toEqual(new Set(transitions[fromState]));
});
