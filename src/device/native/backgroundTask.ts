import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import { first } from 'rxjs';

import type { AppLifecycle } from '@device/system';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes; the shortest interval that Android and iOS accept.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Has the OS call runTask periodically. Call it while the entry module loads. */
export function registerBackgroundTask(
  runTask: () => Promise<void>,
  lifecycle: AppLifecycle,
): void {
  const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
  const handleFetchEvent = (taskId: string) => runTask().finally(() => finishTask(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : handleFetchEvent(taskId),
  );

  // configure schedules the job again, so a headless launch, which is that job, must not call it.
  lifecycle.state$.pipe(first((state) => state.isForeground)).subscribe(() => {
    // iOS rejects when Background App Refresh is off. The app then syncs only in the foreground.
    void Promise.allSettled([
      BackgroundFetch.configure(FETCH_CONFIG, handleFetchEvent, finishTask),
    ]);
  });
}
