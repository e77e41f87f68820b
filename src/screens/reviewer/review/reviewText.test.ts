import type { RiskSignal } from '@models/review';
import { describeRiskSignal } from './reviewText';

const PROVIDERS = [{ id: 'provider-2', businessName: 'Queens Cut' }];
const CHECK_IN = { distanceM: 310, accuracyM: 180, reason: 'Provider has moved' };

it.each<[string, RiskSignal]>([
  [
    'This BVN is on 1 other provider',
    { kind: 'duplicate', field: 'bvn', providers: PROVIDERS, hasMore: false },
  ],
  ['Checked in 310 m from the pin: “Provider has moved”', { kind: 'far_from_pin', ...CHECK_IN }],
  ['The check-in position could be out by 180 m', { kind: 'low_accuracy', ...CHECK_IN }],
  ['The pin was moved at check-in', { kind: 'pin_moved', seconds: 0 }],
  ['The pin was moved 4\u00a0min before the check-in', { kind: 'pin_moved', seconds: 240 }],
  [
    'The pin has moved 310 m since the check-in',
    { kind: 'pin_moved_after_check_in', distanceM: 310 },
  ],
  ['The phone’s clock was 2\u00a0h behind', { kind: 'clock_behind', seconds: 7200 }],
  [
    'The agent also checked in 42\u00a0km away within 9\u00a0min',
    { kind: 'impossible_travel', distanceM: 42_000, seconds: 540 },
  ],
  [
    'NIN card was kept despite a blur warning',
    { kind: 'quality_overridden', mediaKind: 'nin_card', defect: 'blurry' },
  ],
])('says "%s"', (expectedText, signal) => {
  expect(describeRiskSignal(signal)).toBe(expectedText);
});
