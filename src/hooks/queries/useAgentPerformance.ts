import type { UseQueryResult } from '@tanstack/react-query';

import { fetchAgentPerformance } from '@api/endpoints/reports';
import type { Schemas } from '@models/apiTypes';
import { useRemoteQuery } from './useRemoteQuery';

export function useAgentPerformance(agentId: string): UseQueryResult<Schemas['AgentPerformance']> {
  return useRemoteQuery({
    key: ['agentPerformance', agentId],
    load: (api) => fetchAgentPerformance(api, agentId),
  });
}
