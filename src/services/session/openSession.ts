import { distinctUntilChanged, EMPTY, map, type Observable, share, switchMap } from 'rxjs';

import type { AuthenticatedClient } from '@api/authenticatedClient';
import type { Account } from '@models/account';
import type { AgentContext } from '@services/agentContext';
import type { Services } from '@services/createServices';
import { scheduleCalendarUpdates } from '@services/revisits/deviceCalendar';
import { createRequestSizes } from '@sync/requestSizes';
import { scheduleSyncs } from '@sync/scheduler';
import { SyncEngine } from '@sync/syncEngine';
import { openAccountDatabase } from './accountDatabase';

export interface Session {
  account: Account;
  api: AuthenticatedClient;
  /** Emits when the server may have new data. Its socket is open only in the foreground. */
  serverChanges$: Observable<void>;
  /** Null for a reviewer, whose device stores no provider data. */
  agent: AgentContext | null;
  close(): Promise<void>;
}

export async function openSession(
  services: Services,
  account: Account,
  api: AuthenticatedClient,
): Promise<Session> {
  const { config, device, settingsStore, syncStore } = services;
  const { crypto, network } = device;
  const isForeground$ = device.lifecycle.state$.pipe(
    map((state) => state.isForeground),
    distinctUntilChanged(),
  );
  const socketChanges$ = device.transport.observeServerChanges(
    config.apiUrl,
    () => api.getTokens().accessToken,
  );
  const serverChanges$ = isForeground$.pipe(
    switchMap((isForeground) => (isForeground ? socketChanges$ : EMPTY)),
    share(),
  );
  if (account.role === 'reviewer') {
    return { account, api, serverChanges$, agent: null, close: () => Promise.resolve() };
  }

  const database = await openAccountDatabase(device, account.id);
  const syncEngine = new SyncEngine(
    { accountId: account.id, api, database, crypto, sizes: createRequestSizes() },
    { network, settingsStore, syncStore },
  );
  const { connectionType$ } = network;
  const schedule = scheduleSyncs(syncEngine, {
    database,
    syncStore,
    isForeground$,
    connectionType$,
    serverChanges$,
  });
  schedule.add(scheduleCalendarUpdates({ database, device }));
  return {
    account,
    api,
    serverChanges$,
    agent: { account, api, database, device, syncEngine },
    close() {
      schedule.unsubscribe();
      syncEngine.stop();
      return database.close();
    },
  };
}
