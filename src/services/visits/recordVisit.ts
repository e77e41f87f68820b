import { storedTerritory } from '@db/repositories/profileRepository';
import { getProvider } from '@db/repositories/providerRepository';
import { insertVisit } from '@db/repositories/visitRepository';
import { deriveFlagReason, evaluateCheckIn, type LocationFix, type Visit } from '@models/visit';
import { type AgentContext, commitAndSync } from '@services/agentContext';
import { writeProviderChanges } from '@services/providers/saveProvider';
import { completeDueRevisits } from '@services/revisits/editRevisit';
import { enqueueVisit } from '@sync/recordPayloads';
import { getCurrentTimestamp } from '@utils/time';

export interface CheckInRequest {
  providerId: string;
  fix: LocationFix;
  /** Required outside the geofence or the territory. */
  reason: string | null;
  /** Moves the provider's pin to fix. The visit keeps the earlier pin, and its distance and flag. */
  movesPin?: boolean;
}

export function recordVisit(
  context: AgentContext,
  { providerId, fix, reason, movesPin }: CheckInRequest,
): Promise<Visit> {
  return commitAndSync(context, async (writer) => {
    const provider = await getProvider(writer.transaction, providerId);
    const territory = await storedTerritory.read(writer.transaction);
    const { distanceM, insideTerritory, requiresReason } = evaluateCheckIn(
      fix,
      provider,
      territory?.polygon ?? [],
    );
    if (requiresReason && !reason) {
      throw new Error(
        `reason is required at distanceM=${distanceM}, insideTerritory=${insideTerritory}`,
      );
    }
    const flagReason = reason ?? deriveFlagReason(fix);
    const visit: Visit = {
      id: writer.crypto.generateUuid(),
      providerId,
      agentId: context.account.id,
      territoryId: territory?.id ?? provider.territoryId,
      lat: fix.lat,
      lng: fix.lng,
      pinLat: provider.lat,
      pinLng: provider.lng,
      accuracyM: fix.accuracyM,
      isMocked: fix.isMocked,
      distanceM,
      insideTerritory,
      flagged: flagReason !== null,
      flagReason,
      at: getCurrentTimestamp(),
    };
    if (movesPin) {
      await writeProviderChanges(writer, providerId, {
        lat: fix.lat,
        lng: fix.lng,
        pinSource: 'check_in',
        pinMovedAt: visit.at,
      });
    }
    await insertVisit(writer.transaction, visit);
    await enqueueVisit(writer, visit);
    await completeDueRevisits(writer, providerId);
    return visit;
  });
}
