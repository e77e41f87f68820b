import { and, desc, eq, gte, inArray } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { providers } from '@db/schema/providers';
import { storedValues } from '@db/schema/storedValues';
import { visits } from '@db/schema/visits';
import type { RouteStop } from '@models/dayRoute';
import { getDayIndex, getDayStart, toTimestamp } from '@utils/time';
import { isProviderVisible } from './providerRepository';
import { listAgendaRevisits, REVISIT_DETAILS_TABLES } from './revisitRepository';
import { defineStoredValue } from './storedValueRepository';

export const ROUTE_STOP_TABLES = [...REVISIT_DETAILS_TABLES, visits, storedValues];

interface RoutePick {
  providerId: string;
  /** A pick lasts until the end of this day, and only a later check-in completes it. */
  pickedAt: string;
}

/** The providers that the agent added to the day route. They are not synced. */
export const storedRoutePicks = defineStoredValue<RoutePick[]>('routePicks', []);

export async function listRoutePicks(executor: Executor, dayIndex: number): Promise<RoutePick[]> {
  const picks = await storedRoutePicks.read(executor);
  return picks.filter(({ pickedAt }) => getDayIndex(pickedAt) === dayIndex);
}

/** Lists the day's revisits, then the picked providers that have none. */
export async function listRouteStops(
  executor: Executor,
  agentId: string,
  dayIndex: number,
): Promise<RouteStop[]> {
  const dayRevisits = (await listAgendaRevisits(executor, dayIndex, dayIndex)).filter(
    ({ dueAt }) => getDayIndex(dueAt) === dayIndex,
  );
  const picks = (await listRoutePicks(executor, dayIndex)).filter(
    (pick) => !dayRevisits.some((revisit) => revisit.providerId === pick.providerId),
  );
  const providerIds = [...dayRevisits, ...picks].map(({ providerId }) => providerId);
  const visibleProviders = await executor
    .select()
    .from(providers)
    .where(and(inArray(providers.id, providerIds), isProviderVisible));
  const dayVisits = await executor
    .select({ providerId: visits.providerId, at: visits.at })
    .from(visits)
    .where(
      and(
        inArray(visits.providerId, providerIds),
        gte(visits.at, toTimestamp(getDayStart(dayIndex))),
        eq(visits.agentId, agentId),
      ),
    )
    .orderBy(desc(visits.at));
  const findCheckInTime = (providerId: string, since = '') =>
    dayVisits.find((visit) => visit.providerId === providerId && visit.at >= since)?.at ?? null;

  const revisitStops = dayRevisits.map(({ provider, ...revisit }) => {
    const checkedInAt = revisit.done ? findCheckInTime(provider.id) : null;
    return { id: revisit.id, provider, revisit, isDone: revisit.done, checkedInAt };
  });
  const pickedStops = picks.flatMap(({ providerId: id, pickedAt }) => {
    const provider = visibleProviders.find((candidate) => candidate.id === id);
    const checkedInAt = findCheckInTime(id, pickedAt);
    return provider
      ? { id, provider, revisit: null, isDone: checkedInAt !== null, checkedInAt }
      : [];
  });
  return [...revisitStops, ...pickedStops];
}
