import { type Query, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  asyncScheduler,
  EMPTY,
  filter,
  interval,
  merge,
  skip,
  switchMap,
  throttleTime,
} from 'rxjs';

import { useDevice } from '@hooks/useServices';
import type { Session } from '@services/session/openSession';
import { MINUTE_MS, SECOND_MS } from '@utils/time';
import { queryKeys } from './queryKeys';

const MIN_REFETCH_INTERVAL_MS = SECOND_MS;
const POLL_INTERVAL_MS = 2 * MINUTE_MS;

function readsAnyTable(query: Query, tableNames: Set<string>): boolean {
  return ((query.meta?.tableNames ?? []) as string[]).some((name) => tableNames.has(name));
}

/** Keeps every query of session current, and empties the cache when the session ends. */
export function useQueryInvalidation(session: Session): void {
  const queryClient = useQueryClient();
  const { lifecycle, network } = useDevice();

  useEffect(() => {
    const localSubscription = session.agent?.database.changedTables$.subscribe(
      async (tableNames) => {
        const filters = { predicate: (query: Query) => readsAnyTable(query, tableNames) };
        // Invalidation alone would reuse a first load that began before the write.
        await queryClient.cancelQueries(filters);
        await queryClient.invalidateQueries(filters);
      },
    );

    const remoteSubscription = merge(
      session.serverChanges$,
      lifecycle.state$.pipe(
        skip(1),
        filter((state) => state.isForeground),
      ),
      lifecycle.state$.pipe(
        switchMap((state) => (state.isForeground ? interval(POLL_INTERVAL_MS) : EMPTY)),
      ),
      network.connectionType$.pipe(
        skip(1),
        filter((connectionType) => connectionType !== 'none'),
      ),
    )
      .pipe(
        throttleTime(MIN_REFETCH_INTERVAL_MS, asyncScheduler, { leading: true, trailing: true }),
      )
      .subscribe(() => {
        void queryClient.invalidateQueries({ queryKey: queryKeys.remote() });
        void queryClient.invalidateQueries({
          queryKey: queryKeys.photo(),
          predicate: (query) => query.state.status === 'error',
        });
      });

    return () => {
      localSubscription?.unsubscribe();
      remoteSubscription.unsubscribe();
      queryClient.clear();
    };
  }, [lifecycle, network, queryClient, session]);
}
