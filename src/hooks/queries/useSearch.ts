import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { searchPackages, searchProviders } from '@api/endpoints/reports';
import type { Schemas } from '@models/apiTypes';
import type { PackageState } from '@models/package';
import type { ProviderStatus } from '@models/provider';
import { usePagedQuery } from './useRemoteQuery';

export function usePackageSearch(
  text: string,
  state: PackageState | undefined,
): UseInfiniteQueryResult<Schemas['PackageListItem'][]> {
  return usePagedQuery({
    key: ['packageSearch', text, state],
    loadPage: (api, offset) => searchPackages(api, { text, state, offset }),
  });
}

export function useProviderSearch(
  text: string,
  status: ProviderStatus | undefined,
): UseInfiniteQueryResult<Schemas['ProviderSearchItem'][]> {
  return usePagedQuery({
    key: ['providerSearch', text, status],
    loadPage: (api, offset) => searchProviders(api, { text, status, offset }),
  });
}
