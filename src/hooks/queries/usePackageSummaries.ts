import type { UseQueryResult } from '@tanstack/react-query';

import { PACKAGE_DETAILS_TABLES } from '@db/repositories/packageRepository';
import {
  countPackagesByState,
  listPackageEntries,
  listUndecidedPackages,
} from '@db/repositories/packageSummaryRepository';
import { packages } from '@db/schema/packages';
import { providers } from '@db/schema/providers';
import { useNow } from '@hooks/useNow';
import {
  findRequiredAction,
  type PackageCounts,
  type PackageFilter,
  type PackageListEntry,
  type PackageSummary,
  type RequiredAction,
} from '@models/packageSummary';
import { useLocalQuery } from './useLocalQuery';
import { useQueueGroups } from './useSyncStatus';

export function usePackageCounts(): UseQueryResult<PackageCounts> {
  return useLocalQuery({
    key: ['packageCounts'],
    tables: [packages, providers],
    load: countPackagesByState,
  });
}

export function usePackageEntries(
  filter: PackageFilter,
  rowLimit: number,
): UseQueryResult<PackageListEntry[]> {
  return useLocalQuery({
    key: ['packageEntries', filter, rowLimit],
    tables: PACKAGE_DETAILS_TABLES,
    load: (executor, agentId) => listPackageEntries(executor, agentId, filter, rowLimit),
    keepsPreviousData: true,
  });
}

export interface ActionablePackage {
  summary: PackageSummary;
  action: RequiredAction;
}

export function useActionablePackages(): ActionablePackage[] {
  const now = useNow();
  const { data: queueGroups = [] } = useQueueGroups();
  const { data: summaries = [] } = useLocalQuery({
    key: ['undecidedPackages'],
    tables: PACKAGE_DETAILS_TABLES,
    load: listUndecidedPackages,
  });
  return summaries.flatMap((summary) => {
    const action = findRequiredAction(summary, queueGroups, now);
    return action ? { summary, action } : [];
  });
}
