import { useInfiniteQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { fetchMessagePage } from '@api/endpoints/messages';
import { loadMessageHistory } from '@db/repositories/messageRepository';
import { messages } from '@db/schema/messages';
import { queueItems } from '@db/schema/queue';
import { useSession } from '@hooks/useServices';
import type { Schemas } from '@models/apiTypes';
import { MESSAGE_PAGE_SIZE, type MessageHistory } from '@models/message';
import { queryKeys } from './queryKeys';
import { useLocalQuery } from './useLocalQuery';

/** Starts with the newest page, so the time to open a thread does not depend on its length. */
export interface MessageHistoryQuery {
  query: Pick<UseQueryResult<MessageHistory>, 'data' | 'error' | 'refetch'>;
  loadOlder: () => void;
  isLoadingOlder: boolean;
}

export function useAgentMessageHistory(): MessageHistoryQuery {
  const [limit, setLimit] = useState(MESSAGE_PAGE_SIZE);
  const query = useLocalQuery({
    key: ['messages', limit],
    tables: [messages, queueItems],
    load: (executor) => loadMessageHistory(executor, limit),
    keepsPreviousData: true,
  });
  return {
    query,
    loadOlder: () => setLimit(limit + MESSAGE_PAGE_SIZE),
    isLoadingOlder: query.isPlaceholderData,
  };
}

function mergePages({ pages }: { pages: Schemas['MessagePage'][] }): MessageHistory {
  const records = pages.flatMap((page) => page.items).reverse();
  return {
    messages: records.map((record) => ({ ...record, syncState: 'sent' })),
    hasOlderMessages: pages.every((page) => page.hasMore),
  };
}

export function useReviewerMessageHistory(agentId: string): MessageHistoryQuery {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: queryKeys.remote('messages', agentId),
    queryFn: ({ pageParam }) => fetchMessagePage(api, agentId, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: ({ hasMore, items }) => (hasMore ? items.at(-1)?.sequence : null),
    select: mergePages,
    // A cached thread would refetch every page that was ever scrolled to before it is current.
    gcTime: 0,
  });
  const { fetchNextPage, hasNextPage, isError, isFetching } = query;
  const pageCount = Math.ceil((query.data?.messages.length ?? 0) / MESSAGE_PAGE_SIZE);
  const [requestedPageCount, setRequestedPageCount] = useState(0);

  // A live update cancels a page request, so the request is state that outlasts the refetch.
  useEffect(() => {
    if (pageCount < requestedPageCount && hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isError, isFetching, pageCount, requestedPageCount]);

  return {
    query,
    loadOlder: () => (isError ? fetchNextPage() : setRequestedPageCount(pageCount + 1)),
    isLoadingOlder: query.isFetchingNextPage,
  };
}
