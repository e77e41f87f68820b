/** Counts, filters and pages in SQL, so that the cost in JavaScript follows the rows shown. */
import { and, count, desc, eq, inArray, lt, max, notInArray, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { media } from '@db/schema/media';
import { packages } from '@db/schema/packages';
import { providers } from '@db/schema/providers';
import { visits } from '@db/schema/visits';
import type { PackageRecord } from '@models/package';
import type {
  PackageCounts,
  PackageFilter,
  PackageListEntry,
  PackageSummary,
} from '@models/packageSummary';
import { listPackageDetails } from './packageRepository';
import { buildSearchCondition, isProviderVisible } from './providerRepository';

const hasVisibleProvider = and(eq(providers.id, packages.providerId), isProviderVisible);

const hasUnseenDecision = and(
  inArray(packages.state, ['approved', 'rejected', 'returned']),
  lt(packages.seenVersion, packages.baseVersion),
);

const LIST_ORDER = [
  sql`case ${packages.state} when 'returned' then 0 when 'draft' then 1 when 'queued' then 2 else 3 end`,
  desc(packages.updatedAt),
  packages.id,
];

function selectServerField<Name extends keyof PackageRecord>(
  name: Name,
): SQL<PackageRecord[Name] | null> {
  return sql`json_extract(${packages.serverCopy}, ${`$.${name}`})`;
}

function listSummaries(
  executor: Executor,
  agentId: string,
  condition: SQL,
): Promise<PackageSummary[]> {
  const belongsToPackage = eq(media.packageId, packages.id);
  const latestVisitAt = executor
    .select({ at: max(visits.at) })
    .from(visits)
    .where(and(eq(visits.providerId, packages.providerId), eq(visits.agentId, agentId)));
  return executor
    .select({
      id: packages.id,
      state: packages.state,
      provider: {
        id: providers.id,
        businessName: providers.businessName,
        categoryIds: providers.categoryIds,
      },
      hasConflict: packages.hasConflict,
      hasUnseenDecision: sql`${hasUnseenDecision}`.mapWith(Boolean),
      serverState: selectServerField('state'),
      reviewReason: selectServerField('reviewReason'),
      lastEventAt: sql<string>`coalesce(json_extract(${packages.serverCopy}, '$.events[#-1].at'), ${packages.updatedAt})`,
      latestVisitAt: sql<string | null>`${latestVisitAt}`,
      photoCount: executor.$count(media, belongsToPackage),
      uploadedPhotoCount: executor.$count(
        media,
        and(belongsToPackage, eq(media.uploadState, 'uploaded')),
      ),
    })
    .from(packages)
    .innerJoin(providers, hasVisibleProvider)
    .where(condition)
    .orderBy(...LIST_ORDER);
}

export function listUndecidedPackages(
  executor: Executor,
  agentId: string,
): Promise<PackageSummary[]> {
  return listSummaries(executor, agentId, notInArray(packages.state, ['approved', 'rejected']));
}

/** Lists the first rowLimit matches: returned, drafts, queued, then the latest change first. */
export async function listPackageEntries(
  executor: Executor,
  agentId: string,
  { state, text }: PackageFilter,
  rowLimit: number,
): Promise<PackageListEntry[]> {
  const isListed = inArray(
    packages.id,
    executor
      .select({ id: packages.id })
      .from(packages)
      .innerJoin(providers, hasVisibleProvider)
      .where(and(state && eq(packages.state, state), buildSearchCondition(text)))
      .orderBy(...LIST_ORDER)
      .limit(rowLimit),
  );
  const summaries = await listSummaries(executor, agentId, isListed);
  const draftIds = summaries.filter((summary) => summary.state === 'draft').map(({ id }) => id);
  const drafts = await listPackageDetails(executor, agentId, inArray(packages.id, draftIds));
  const draftsById = new Map(drafts.map((draft) => [draft.id, draft]));
  return summaries.map((summary) => ({ ...summary, draft: draftsById.get(summary.id) ?? null }));
}

export async function countPackagesByState(executor: Executor): Promise<PackageCounts> {
  const rows = await executor
    .select({ state: packages.state, packageCount: count() })
    .from(packages)
    .innerJoin(providers, hasVisibleProvider)
    .groupBy(packages.state);
  return Object.fromEntries(rows.map((row) => [row.state, row.packageCount]));
}

export async function countUnseenDecisions(executor: Executor): Promise<number> {
  const [row] = await executor
    .select({ packageCount: count() })
    .from(packages)
    .innerJoin(providers, hasVisibleProvider)
    .where(hasUnseenDecision);
  return row?.packageCount ?? 0;
}
