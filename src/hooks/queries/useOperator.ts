import { useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { fetchOperator } from '@api/endpoints/privacy';
import { storedOperator } from '@db/repositories/profileRepository';
import { storedValues } from '@db/schema/storedValues';
import { useSession } from '@hooks/useServices';
import type { Operator } from '@models/account';
import { queryKeys } from './queryKeys';

/** An agent reads the device's copy; a reviewer reads the server's. Null until it has loaded. */
export function useOperator(): Operator | null {
  const { agent, api } = useSession();
  const { data = null } = useQuery({
    queryKey: queryKeys.remote('operator'),
    queryFn: () => (agent ? storedOperator.read(agent.database.reader) : fetchOperator(api)),
    meta: { tableNames: [getTableName(storedValues)] },
  });
  return data;
}
