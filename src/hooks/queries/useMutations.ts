/** Mutations. A failure shows a toast unless the caller passes its own onError. */
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@api/client';
import { useAgentContext, useSession } from '@hooks/useServices';
import { useToast } from '@hooks/useToast';
import type { AgentContext } from '@services/agentContext';
import { describeError } from '@services/describeError';
import { useRemoteRefetch } from './useRemoteRefetch';

interface MutationCallbacks<Result, Input> {
  onSuccess?: (result: Result, input: Input) => void;
  onError?: (error: Error) => void;
}

export function useAction<Result, Input = void>(
  run: (input: Input) => Promise<Result>,
  callbacks?: MutationCallbacks<Result, Input>,
): UseMutationResult<Result, Error, Input> {
  const showToast = useToast();
  return useMutation({
    mutationFn: (input: Input) => run(input),
    onError: (error) => showToast({ kind: 'error', message: describeError(error) }),
    ...callbacks,
  });
}

/** Runs an agent's use case. Local queries follow the database, so nothing needs invalidating. */
export function useLocalMutation<Result, Input = void>(
  run: (context: AgentContext, input: Input) => Promise<Result>,
  callbacks?: MutationCallbacks<Result, Input>,
): UseMutationResult<Result, Error, Input> {
  const context = useAgentContext();
  return useAction((input: Input) => run(context, input), callbacks);
}

/** Calls an endpoint, then refetches the remote queries, after a failure too. */
export function useRemoteMutation<Result, Input = void>(
  run: (api: ApiClient, input: Input) => Promise<Result>,
  callbacks?: MutationCallbacks<Result, Input>,
): UseMutationResult<Result, Error, Input> {
  const { api } = useSession();
  const refetchRemoteQueries = useRemoteRefetch();
  return useAction(
    (input: Input) =>
      run(api, input).finally(() => {
        void refetchRemoteQueries();
      }),
    callbacks,
  );
}
