import type { UseQueryResult } from '@tanstack/react-query';

import { findPackageDetails, PACKAGE_DETAILS_TABLES } from '@db/repositories/packageRepository';
import type { PackageDetails } from '@models/package';
import { useLocalQuery } from './useLocalQuery';

/** The data is null once the package is deleted or its provider is hidden. */
export function usePackageDetails(packageId: string): UseQueryResult<PackageDetails | null> {
  return useLocalQuery({
    key: ['package', packageId],
    tables: PACKAGE_DETAILS_TABLES,
    load: (executor, agentId) => findPackageDetails(executor, agentId, packageId),
  });
}
