import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { assignAgent } from '@api/endpoints/territories';
import { useRemoteMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import type { AssignableAgent, Territory } from '@models/territory';

interface Assignment {
  agent: AssignableAgent;
  territory: Territory | null;
}

/** Shows no error toast: the caller's sheet shows the result's error. */
export function useAgentAssignment(
  onAssigned: () => void,
): UseMutationResult<AssignableAgent, Error, Assignment> {
  const { t } = useTranslation('territories');
  const showToast = useToast();
  return useRemoteMutation(
    (api, { agent, territory }: Assignment) =>
      assignAgent(api, agent.id, { territoryId: territory?.id ?? null }),
    {
      onSuccess: ({ displayName }, { territory }) => {
        const names = { agent: displayName, territory: territory?.name ?? '' };
        showToast({ message: t(territory ? 'agents.assigned' : 'agents.removed', names) });
        onAssigned();
      },
      onError: () => undefined,
    },
  );
}
