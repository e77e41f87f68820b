import type { PackageReview } from '@models/review';
import { buildPackageRecord, buildProvider, buildVisit } from './builders';

/** A package in review whose BVN and NIN match and whose photos have all arrived. */
export function buildPackageReview(
  packageOverrides: Partial<PackageReview['package']> = {},
  overrides: Partial<PackageReview> = {},
): PackageReview {
  return {
    package: buildPackageRecord({
      state: 'in_review',
      version: 2,
      verification: 'match',
      checks: [
        { kind: 'bvn', status: 'match', reasons: [], checkedAt: null },
        { kind: 'nin', status: 'match', reasons: [], checkedAt: null },
      ],
      ...packageOverrides,
    }),
    provider: buildProvider(),
    agentName: 'Amaka Okafor',
    territoryName: 'Yaba',
    visits: [buildVisit()],
    registryValues: [],
    riskSignals: [],
    changes: null,
    history: [],
    queuePosition: null,
    ...overrides,
  };
}
