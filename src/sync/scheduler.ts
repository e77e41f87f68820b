import {
  catchError,
  distinctUntilChanged,
  EMPTY,
  filter,
  from,
  map,
  merge,
  type Observable,
  of,
  skip,
  startWith,
  type Subscription,
  switchMap,
  timer,
} from 'rxjs';
import type { StoreApi } from 'zustand/vanilla';

import type { LocalDatabase } from '@db/database';
import { listQueueItems } from '@db/repositories/queueRepository';
import type { ConnectionType } from '@device/network';
import { MIN_BACKOFF_MS } from '@models/queue';
import type { SyncState } from '@store/syncStore';
import { logUnexpectedError } from '@utils/errors';
import { MINUTE_MS } from '@utils/time';
import type { SyncEngine, SyncOptions } from './syncEngine';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;

interface SchedulerInputs {
  database: LocalDatabase;
  syncStore: StoreApi<SyncState>;
  isForeground$: Observable<boolean>;
  connectionType$: Observable<ConnectionType>;
  serverChanges$: Observable<void>;
}

/** Starts syncs while the app is in the foreground. A local write starts its own. */
export function scheduleSyncs(engine: SyncEngine, inputs: SchedulerInputs): Subscription {
  const launchOrReconnection$ = inputs.connectionType$.pipe(
    distinctUntilChanged(),
    skip(1),
    filter((connectionType) => connectionType !== 'none'),
    startWith(null),
    map((): SyncOptions => ({ ignoreBackoff: true, deadline: Infinity })),
  );
  const timer$ = engine.finished$.pipe(
    switchMap(() => observeNextSyncDelayMs(inputs)),
    switchMap((delayMs) => timer(delayMs)),
  );
  const routineTrigger$ = merge(timer$, inputs.serverChanges$).pipe(map((): SyncOptions => ({})));

  return inputs.isForeground$
    .pipe(
      switchMap((isForeground) =>
        isForeground ? merge(routineTrigger$, launchOrReconnection$) : EMPTY,
      ),
    )
    .subscribe((options) => engine.sync(options));
}

/** Never fails, because an error would end the subscription and with it every later sync. */
function observeNextSyncDelayMs(inputs: SchedulerInputs): Observable<number> {
  return from(computeNextSyncDelayMs(inputs)).pipe(
    catchError((error: unknown) => {
      logUnexpectedError('sync scheduling', error);
      return of(MIN_BACKOFF_MS);
    }),
  );
}

async function computeNextSyncDelayMs({ database, syncStore }: SchedulerInputs): Promise<number> {
  const queue = await listQueueItems(database.reader);
  const retryDelaysMs = queue
    .filter((item) => !item.isRefused)
    .map((item) => item.nextTryAt - Date.now())
    .filter((delayMs) => delayMs > 0);
  const pollDelayMs = syncStore.getState().lastError ? MIN_BACKOFF_MS : POLL_INTERVAL_MS;
  return Math.min(pollDelayMs, ...retryDelaysMs);
}
