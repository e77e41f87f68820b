import { SECOND_MS } from '@utils/time';
import type { Services } from './createServices';
import { restoreSession } from './session/sessionLifecycle';

// The OS ends a background task after 30 s.
const BACKGROUND_BUDGET_MS = 25 * SECOND_MS;

/** Runs one sync for background fetch or the Android headless task. It never rejects. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const deadline = Date.now() + BACKGROUND_BUDGET_MS;
  await restoreSession(services);
  await services.session?.agent?.syncEngine.sync({ deadline });
}
