import { and, eq, gte, lt, or, type SQL } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { providers } from '@db/schema/providers';
import { revisits } from '@db/schema/revisits';
import { upsertRows } from '@db/upsertRows';
import type { Revisit, RevisitDetails } from '@models/revisit';
import { getDayStart, toTimestamp } from '@utils/time';
import { isProviderVisible } from './providerRepository';

export const REVISIT_DETAILS_TABLES = [revisits, providers];

const isOpen = eq(revisits.done, false);

/** Earliest first. */
async function listVisibleRevisits(
  executor: Executor,
  condition: SQL | undefined,
): Promise<RevisitDetails[]> {
  const rows = await executor
    .select()
    .from(revisits)
    .innerJoin(providers, eq(providers.id, revisits.providerId))
    .where(and(isProviderVisible, condition))
    .orderBy(revisits.dueAt, revisits.id);
  return rows.map(({ revisit, provider }) => ({ ...revisit, provider }));
}

export async function findRevisit(
  executor: Executor,
  revisitId: string,
): Promise<RevisitDetails | null> {
  const [revisit] = await listVisibleRevisits(executor, eq(revisits.id, revisitId));
  return revisit ?? null;
}

export function listOpenRevisits(executor: Executor): Promise<RevisitDetails[]> {
  return listVisibleRevisits(executor, isOpen);
}

/** Lists every open revisit, and the completed ones from firstDayIndex to lastDayIndex. */
export function listAgendaRevisits(
  executor: Executor,
  firstDayIndex: number,
  lastDayIndex: number,
): Promise<RevisitDetails[]> {
  const isInRange = and(
    gte(revisits.dueAt, toTimestamp(getDayStart(firstDayIndex))),
    lt(revisits.dueAt, toTimestamp(getDayStart(lastDayIndex + 1))),
  );
  return listVisibleRevisits(executor, or(isOpen, isInRange));
}

export function upsertRevisit(transaction: Executor, revisit: Revisit): Promise<void> {
  return upsertRows(transaction, revisits, [revisit]);
}

export async function deleteRevisitRow(transaction: Executor, revisitId: string): Promise<void> {
  await transaction.delete(revisits).where(eq(revisits.id, revisitId));
}
