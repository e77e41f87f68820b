import { listRoutePicks, storedRoutePicks } from '@db/repositories/dayRouteRepository';
import type { AgentContext } from '@services/agentContext';
import { getCurrentTimestamp, getDayIndex } from '@utils/time';

/** Adds the provider to today's route, or removes it. */
export function toggleRoutePick({ database }: AgentContext, providerId: string): Promise<void> {
  return database.transact(async (transaction) => {
    const pickedAt = getCurrentTimestamp();
    const picks = await listRoutePicks(transaction, getDayIndex(pickedAt));
    const otherPicks = picks.filter((pick) => pick.providerId !== providerId);
    const wasPicked = otherPicks.length < picks.length;
    await storedRoutePicks.write(
      transaction,
      wasPicked ? otherPicks : [...picks, { providerId, pickedAt }],
    );
  });
}
