import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import {
  countProspects,
  listAllProspects,
  listProspects,
  PROSPECT_PAGE_SIZE,
  type StatusCounts,
} from '@db/repositories/prospectRepository';
import { providers } from '@db/schema/providers';
import type { Coordinates } from '@models/geometry';
import type { ProspectFilter, ProviderSummary } from '@models/provider';
import { useLocalQuery } from './useLocalQuery';
import { useTerritory } from './useProfile';

function useTerritoryId(): string {
  return useTerritory().data?.id ?? '';
}

/** The territory's providers, nearest to origin first, or by name when origin is null. */
export function useProspects(
  filter: ProspectFilter,
  origin: Coordinates | null,
): { query: UseQueryResult<ProviderSummary[]>; loadNextPage: () => void } {
  const territoryId = useTerritoryId();
  const listKey = JSON.stringify([territoryId, filter, origin?.lat, origin?.lng]);
  const [paging, setPaging] = useState({ listKey, limit: PROSPECT_PAGE_SIZE });
  const limit = paging.listKey === listKey ? paging.limit : PROSPECT_PAGE_SIZE;
  const query = useLocalQuery({
    key: ['prospects', listKey, limit],
    tables: [providers],
    load: (executor) => listProspects(executor, { ...filter, territoryId }, origin, limit),
    keepsPreviousData: true,
  });
  const loadNextPage = () => {
    if (query.data?.length === limit) {
      setPaging({ listKey, limit: limit + PROSPECT_PAGE_SIZE });
    }
  };
  return { query, loadNextPage };
}

export function useAllProspects(filter: ProspectFilter): UseQueryResult<ProviderSummary[]> {
  const query = { ...filter, territoryId: useTerritoryId() };
  return useLocalQuery({
    key: ['allProspects', query],
    tables: [providers],
    load: (executor) => listAllProspects(executor, query),
    keepsPreviousData: true,
  });
}

export function useProspectCounts(searchText: string): UseQueryResult<StatusCounts> {
  const query = { searchText, territoryId: useTerritoryId() };
  return useLocalQuery({
    key: ['prospectCounts', query],
    tables: [providers],
    load: (executor) => countProspects(executor, query),
    keepsPreviousData: true,
  });
}
