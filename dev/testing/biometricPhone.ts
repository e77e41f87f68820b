import { enableBiometricUnlock } from '@services/session/biometricUnlock';
import { AGENT } from './builders';
import { type PhoneFixture, setUpPhone } from './setUpPhone';

/** Creates an agent's phone with biometric unlock on. Its later prompts fail by default. */
export async function setUpBiometricPhone(): Promise<PhoneFixture> {
  const fixture = await setUpPhone({ deviceState: { biometricOutcome: 'success' } });
  await enableBiometricUnlock(fixture.phone.services, AGENT.id);
  fixture.phone.controls.setState({ biometricOutcome: 'failed' });
  return fixture;
}
