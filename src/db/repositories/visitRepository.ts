import type { Executor } from '@db/database';
import { visits } from '@db/schema/visits';
import type { Visit } from '@models/visit';

export async function insertVisit(transaction: Executor, visit: Visit): Promise<void> {
  await transaction.insert(visits).values(visit);
}
