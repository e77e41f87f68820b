import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '@api/client';
import { useSession } from '@hooks/useServices';
import { queryKeys } from './queryKeys';

interface RemoteQuery<Data> {
  key: unknown[];
  load: (api: ApiClient) => Promise<Data>;
  isEnabled?: boolean;
  /** Shows the previous key's data while the new key loads, as a search does. */
  keepsPreviousData?: boolean;
}

export function useRemoteQuery<Data>({
  key,
  load,
  isEnabled,
  keepsPreviousData,
}: RemoteQuery<Data>): UseQueryResult<Data> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.remote(...key),
    queryFn: () => load(api),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

interface PagedQuery<Item> {
  key: unknown[];
  loadPage: (
    api: ApiClient,
    offset: number,
  ) => Promise<{ items: Item[]; nextOffset: number | null }>;
}

/** The result's data holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  key,
  loadPage,
}: PagedQuery<Item>): UseInfiniteQueryResult<Item[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.remote(...key),
    queryFn: ({ pageParam }) => loadPage(api, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}
