import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

import type { Executor } from '@db/database';
import type { StoredValue } from '@db/repositories/storedValueRepository';
import { storedValues } from '@db/schema/storedValues';
import { useAgentContext } from '@hooks/useServices';
import { queryKeys } from './queryKeys';

interface LocalQuery<Data> {
  key: unknown[];
  /** A write to any of these tables runs the query again. */
  tables: Table[];
  load: (executor: Executor, agentId: string) => Promise<Data>;
  /** Shows the previous key's data while the new key loads, as a search does. */
  keepsPreviousData?: boolean;
}

export function useLocalQuery<Data>({
  key,
  tables,
  load,
  keepsPreviousData,
}: LocalQuery<Data>): UseQueryResult<Data> {
  const { account, database } = useAgentContext();
  return useQuery({
    queryKey: queryKeys.local(...key),
    queryFn: () => load(database.reader, account.id),
    meta: { tableNames: tables.map(getTableName) },
    staleTime: Infinity,
    // A cached result would show outdated rows for one frame when a screen opens again.
    gcTime: 0,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

export function useStoredValue<Value>(storedValue: StoredValue<Value>): UseQueryResult<Value> {
  return useLocalQuery({
    key: ['storedValue', storedValue.key],
    tables: [storedValues],
    load: storedValue.read,
  });
}
