import { desc, eq } from 'drizzle-orm';

import type { Executor } from '@db/database';
import { visits } from '@db/schema/visits';
import type { Visit } from '@models/visit';

export async function insertVisit(transaction: Executor, visit: Visit): Promise<void> {
  await transaction.insert(visits).values(visit);
}

/** Lists every agent's visits, latest first. */
export function listProviderVisits(executor: Executor, providerId: string): Promise<Visit[]> {
  return executor
    .select()
    .from(visits)
    .where(eq(visits.providerId, providerId))
    .orderBy(desc(visits.at));
}
