import type { TestPhone } from './testPhone';

/** Waits for the running sync to end, then takes the phone offline. */
export async function disconnectPhone(phone: TestPhone): Promise<void> {
  await phone.agent.syncEngine.sync();
  phone.controls.setState({ connectionType: 'none' });
}

/** Puts the phone on Wi-Fi and runs one sync that ignores backoff. */
export function reconnectAndSync(phone: TestPhone): Promise<void> {
  phone.controls.setState({ connectionType: 'wifi' });
  return phone.agent.syncEngine.sync({ ignoreBackoff: true });
}
