/** Lists of a territory's providers. SQLite searches, sorts, counts and limits them. */
import { and, between, count, eq, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { providers } from '@db/schema/providers';
import { DUPLICATE_RADIUS_M, type ProviderIdentity } from '@models/duplicateProvider';
import { type Coordinates, offsetCoordinates, toRadians } from '@models/geometry';
import type { ProspectFilter, Provider, ProviderStatus, ProviderSummary } from '@models/provider';
import { buildSearchCondition, isProviderVisible } from './providerRepository';

export const PROSPECT_PAGE_SIZE = 50;

export interface ProspectQuery extends ProspectFilter {
  territoryId: string;
}

export type StatusCounts = Record<ProviderStatus | 'all', number>;

const { id, businessName, categoryIds, status, lat, lng } = providers;

/** Lists the first matches, nearest to origin first, or by name when origin is null. */
export function listProspects(
  executor: Executor,
  query: ProspectQuery,
  origin: Coordinates | null,
  limit: number,
): Promise<ProviderSummary[]> {
  return executor
    .select({ id, businessName, categoryIds, status, lat, lng })
    .from(providers)
    .where(buildCondition(query))
    .orderBy(origin ? buildSquaredDistance(origin) : providers.searchText, id)
    .limit(limit);
}

/** Lists every match. Parsing one JSON value costs far less JavaScript time than mapping rows. */
export async function listAllProspects(
  executor: Executor,
  query: ProspectQuery,
): Promise<ProviderSummary[]> {
  const json = sql<string>`json_group_array(json_object(
    'id', ${id}, 'businessName', ${businessName}, 'categoryIds', json(${categoryIds}),
    'status', ${status}, 'lat', ${lat}, 'lng', ${lng}))`;
  const [row] = await executor.select({ json }).from(providers).where(buildCondition(query));
  return JSON.parse(row?.json ?? '[]');
}

export async function countProspects(
  executor: Executor,
  query: Omit<ProspectQuery, 'status'>,
): Promise<StatusCounts> {
  const countStatus = (value: ProviderStatus) =>
    sql<number>`count(*) filter (where ${eq(status, value)})`;
  const [counts] = await executor
    .select({
      all: count(),
      prospect: countStatus('prospect'),
      in_progress: countStatus('in_progress'),
      onboarded: countStatus('onboarded'),
      rejected: countStatus('rejected'),
    })
    .from(providers)
    .where(buildCondition({ ...query, status: null }));
  // An aggregate without GROUP BY always returns one row.
  return counts as StatusCounts;
}

/** Lists the providers with the same phone or within the bounding box of the duplicate radius. */
export function listDuplicateCandidates(
  executor: Executor,
  identity: ProviderIdentity,
): Promise<Provider[]> {
  const southWest = offsetCoordinates(identity, -DUPLICATE_RADIUS_M, -DUPLICATE_RADIUS_M);
  const northEast = offsetCoordinates(identity, DUPLICATE_RADIUS_M, DUPLICATE_RADIUS_M);
  const isNearby = and(
    between(lat, southWest.lat, northEast.lat),
    between(lng, southWest.lng, northEast.lng),
  );
  const hasSamePhone = identity.phone ? eq(providers.phone, identity.phone) : undefined;
  return executor
    .select()
    .from(providers)
    .where(and(or(isNearby, hasSamePhone), isProviderVisible));
}

/** Resolves those of placeIds that have a provider on this device. */
export async function listSavedPlaceIds(executor: Executor, placeIds: string[]): Promise<string[]> {
  const rows = await executor
    .select({ placeId: providers.externalPlaceId })
    .from(providers)
    .where(inArray(providers.externalPlaceId, placeIds));
  return rows.flatMap(({ placeId }) => placeId ?? []);
}

function buildCondition(query: ProspectQuery): SQL | undefined {
  return and(
    buildSearchCondition(query.searchText),
    query.status ? eq(status, query.status) : undefined,
    eq(providers.territoryId, query.territoryId),
    isProviderVisible,
  );
}

/** An equirectangular projection needs no SQL trigonometry, and a territory is small enough for it. */
function buildSquaredDistance(origin: Coordinates): SQL {
  const northOffset = sql`(${lat} - ${origin.lat})`;
  const eastOffset = sql`((${lng} - ${origin.lng}) * ${Math.cos(toRadians(origin.lat))})`;
  return sql`${northOffset} * ${northOffset} + ${eastOffset} * ${eastOffset}`;
}
