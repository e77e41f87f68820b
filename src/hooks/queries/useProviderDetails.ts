import type { UseQueryResult } from '@tanstack/react-query';

import { listProviderPackages, PACKAGE_DETAILS_TABLES } from '@db/repositories/packageRepository';
import { findProvider } from '@db/repositories/providerRepository';
import { listProviderVisits } from '@db/repositories/visitRepository';
import { useNow } from '@hooks/useNow';
import { useAgentContext } from '@hooks/useServices';
import {
  deriveProviderProgress,
  type ProviderDetails,
  type ProviderProgress,
} from '@models/providerProgress';
import { useLocalQuery } from './useLocalQuery';

/** The data is null when the provider is hidden, erased or not on this device. */
export function useProviderDetails(providerId: string): UseQueryResult<ProviderDetails | null> {
  return useLocalQuery({
    key: ['providerDetails', providerId],
    tables: PACKAGE_DETAILS_TABLES,
    async load(executor, agentId) {
      const provider = await findProvider(executor, providerId);
      if (!provider || provider.deletionRequested) {
        return null;
      }
      return {
        provider,
        visits: await listProviderVisits(executor, providerId),
        packages: await listProviderPackages(executor, agentId, providerId),
      };
    },
  });
}

export function useProviderProgress(details: ProviderDetails): ProviderProgress {
  return deriveProviderProgress(details, useAgentContext().account.id, useNow());
}
