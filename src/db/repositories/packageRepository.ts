import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { media } from '@db/schema/media';
import { packages } from '@db/schema/packages';
import { providers } from '@db/schema/providers';
import { visits } from '@db/schema/visits';
import { derivePackageState } from '@models/checklist';
import type { Package, PackageDetails } from '@models/package';
import { groupBy } from '@utils/collections';
import { deleteMediaWhere } from './mediaRepository';
import { isProviderVisible } from './providerRepository';

export const PACKAGE_DETAILS_TABLES = [packages, providers, media, visits];

export async function findPackage(executor: Executor, packageId: string): Promise<Package | null> {
  const [row] = await executor.select().from(packages).where(eq(packages.id, packageId));
  return row ?? null;
}

/** Lists the visible packages that match condition, most recently changed first. */
export async function listPackageDetails(
  executor: Executor,
  agentId: string,
  condition?: SQL,
): Promise<PackageDetails[]> {
  const rows = await executor
    .select()
    .from(packages)
    .innerJoin(providers, eq(providers.id, packages.providerId))
    .where(and(isProviderVisible, condition))
    .orderBy(desc(packages.updatedAt));
  const packageIds = executor.select({ id: packages.id }).from(packages).where(condition);
  const providerIds = executor.select({ id: packages.providerId }).from(packages).where(condition);
  const mediaRows = await executor
    .select()
    .from(media)
    .where(inArray(media.packageId, packageIds))
    .orderBy(media.sortOrder);
  const visitRows = await executor
    .select()
    .from(visits)
    .where(and(eq(visits.agentId, agentId), inArray(visits.providerId, providerIds)))
    .orderBy(desc(visits.at));

  const mediaByPackage = groupBy(mediaRows, (item) => item.packageId);
  const visitsByProvider = groupBy(visitRows, (visit) => visit.providerId);
  return rows.map((row) => {
    const details = {
      ...row.package,
      provider: row.provider,
      media: mediaByPackage.get(row.package.id) ?? [],
      latestVisit: visitsByProvider.get(row.provider.id)?.[0] ?? null,
    };
    return { ...details, state: derivePackageState(details, Date.now()) };
  });
}

export async function findPackageDetails(
  executor: Executor,
  agentId: string,
  packageId: string,
): Promise<PackageDetails | null> {
  const [details] = await listPackageDetails(executor, agentId, eq(packages.id, packageId));
  return details ?? null;
}

export function listProviderPackages(
  executor: Executor,
  agentId: string,
  providerId: string,
): Promise<PackageDetails[]> {
  return listPackageDetails(executor, agentId, eq(packages.providerId, providerId));
}

export async function insertPackage(
  transaction: Executor,
  row: typeof packages.$inferInsert,
): Promise<void> {
  await transaction.insert(packages).values(row);
}

export async function updatePackage(
  transaction: Executor,
  packageId: string,
  changes: Partial<Package>,
): Promise<void> {
  await transaction.update(packages).set(changes).where(eq(packages.id, packageId));
}

export async function deletePackage(transaction: Executor, packageId: string): Promise<void> {
  await deleteMediaWhere(transaction, eq(media.packageId, packageId));
  await transaction.delete(packages).where(eq(packages.id, packageId));
}
