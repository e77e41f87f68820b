import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import {
  fetchThread,
  fetchThreadAgents,
  fetchThreadPage,
  postMessage,
  putReadPosition,
} from '@api/endpoints/messages';
import { useIsScreenActive } from '@hooks/useIsScreenActive';
import { useDevice, useSession } from '@hooks/useServices';
import type { Schemas } from '@models/apiTypes';
import type { Message } from '@models/message';
import { useRemoteMutation } from './useMutations';
import { usePagedQuery, useRemoteQuery } from './useRemoteQuery';
import { useRemoteRefetch } from './useRemoteRefetch';

export function useThreads(): UseInfiniteQueryResult<Schemas['ThreadSummary'][]> {
  return usePagedQuery({ key: ['threads'], loadPage: fetchThreadPage });
}

export function useThreadAgents(text: string): UseQueryResult<Schemas['ThreadAgentPage']> {
  return useRemoteQuery({
    key: ['threadAgents', text],
    load: (api) => fetchThreadAgents(api, text),
    keepsPreviousData: true,
  });
}

export function useThread(agentId: string): UseQueryResult<Schemas['ThreadDetails']> {
  return useRemoteQuery({ key: ['thread', agentId], load: (api) => fetchThread(api, agentId) });
}

/** Marks the agent's loaded messages as read while the screen is visible. */
export function useReadPositionUpdates(agentId: string, messages: Message[] = []): void {
  const isActive = useIsScreenActive();
  const storedSequence = useThread(agentId).data?.readSequence;
  const readSequence =
    messages.filter(({ senderId }) => senderId === agentId).at(-1)?.sequence ?? 0;
  const hasUnread = storedSequence !== undefined && readSequence > storedSequence;
  // After a failure the thread stays unread, which needs no toast.
  const { mutate } = useRemoteMutation(putReadPosition, { onError: () => undefined });
  useEffect(() => {
    if (isActive && hasUnread) {
      mutate({ agentId, readSequence });
    }
  }, [agentId, hasUnread, isActive, mutate, readSequence]);
}

/** A retry of the same text reuses its id, so a lost response cannot duplicate the message. */
export function useReviewerMessageSender(agentId: string): (body: string) => Promise<void> {
  const { api } = useSession();
  const { crypto } = useDevice();
  const refetchRemoteQueries = useRemoteRefetch();
  const unconfirmedMessage = useRef<Schemas['ReviewerMessageUpsert'] | null>(null);
  return async (body) => {
    if (unconfirmedMessage.current?.body !== body) {
      unconfirmedMessage.current = { id: crypto.generateUuid(), body };
    }
    await postMessage(api, agentId, unconfirmedMessage.current);
    unconfirmedMessage.current = null;
    void refetchRemoteQueries();
  };
}
