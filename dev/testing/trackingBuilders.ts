/** Test data for the Home, Packages, Performance and reviewer list screens. */
import type { Schemas } from '@models/apiTypes';
import type { PackageRecord } from '@models/package';
import { getMonthProgress, type MonthProgress } from '@models/progress';
import { getCurrentTimestamp, getMonthKey } from '@utils/time';
import { AGENT, buildPackageRecord, buildProvider, TERRITORY } from './builders';

/** By default the month is the current one, and all of its counts fall on its first day. */
export function buildMonthProgress(overrides: Partial<MonthProgress> = {}): MonthProgress {
  const { submittedCount = 0, approvedCount = 0 } = overrides;
  const days =
    submittedCount + approvedCount > 0 ? [{ day: 1, submittedCount, approvedCount }] : [];
  return { ...getMonthProgress([], getMonthKey(Date.now())), days, ...overrides };
}

/** Builds one provider and its package for each business name. The package's id is that name. */
export function buildPackageRows(
  overridesByName: Record<string, Partial<PackageRecord>>,
): Required<Pick<Schemas['ChangeSet'], 'providers' | 'packages'>> {
  const entries = Object.entries(overridesByName);
  return {
    providers: entries.map(([name]) =>
      buildProvider({ id: `provider/${name}`, businessName: name }),
    ),
    packages: entries.map(([name, overrides]) =>
      buildPackageRecord({ id: name, providerId: `provider/${name}`, ...overrides }),
    ),
  };
}

export function buildTimelineEvent(
  kind: Schemas['PackageEventKind'],
  at: string,
  overrides: Partial<Schemas['PackageEventRecord']> = {},
): Schemas['PackageEventRecord'] {
  return { kind, at, reason: null, steps: [], verification: null, ...overrides };
}

export function buildPackageListItem(
  overrides: Partial<Schemas['PackageListItem']> = {},
): Schemas['PackageListItem'] {
  return {
    id: crypto.randomUUID(),
    state: 'submitted',
    businessName: 'Kings Cut Barbers',
    categoryIds: ['barbing'],
    territoryName: TERRITORY.name,
    agentName: AGENT.displayName,
    reviewerName: null,
    verification: 'match',
    riskSignalCount: 0,
    photoCount: 4,
    uploadedPhotoCount: 4,
    submittedAt: getCurrentTimestamp(),
    ...overrides,
  };
}

export function buildProgressTotals(): Schemas['ProgressTotals'] {
  return {
    targetCount: 40,
    submittedCount: 27,
    approvedCount: 21,
    territoryName: null,
    agentCount: 3,
    negativeVarianceCount: 1,
    copyableTargetCount: 2,
  };
}
