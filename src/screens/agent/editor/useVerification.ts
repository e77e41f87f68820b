import { useStore } from 'zustand';

import { useLocalMutation } from '@hooks/queries/useMutations';
import { type SendBlocker, useSendBlocker } from '@hooks/queries/useSyncStatus';
import { useServices } from '@hooks/useServices';
import type { Schemas } from '@models/apiTypes';
import { type CheckResult, listCurrentChecks } from '@models/identityChecks';
import type { PackageDetails } from '@models/package';
import { requestVerification } from '@services/packages/packageLifecycle';
import { usePackageQueueItems } from './usePackageQueueItems';

interface Verification {
  /** The results that apply to the current values. */
  checks: CheckResult[];
  /** What a requested check is waiting for; null when none is. */
  progress: SendBlocker | 'checking' | null;
  request: () => void;
}

export function useVerification(details: PackageDetails): Verification {
  const sendBlocker = useSendBlocker();
  const hasSyncFailed = useStore(useServices().syncStore, (state) => state.lastError !== null);
  const unsentItems = usePackageQueueItems(details.id).filter((item) => !item.isRefused);
  const verify = useLocalMutation(requestVerification);

  const queuedRequest = unsentItems.filter((item) => item.entity === 'package').at(-1);
  const queuedIdentity = queuedRequest?.payload as Schemas['PackageUpsert'] | undefined;
  const checks = listCurrentChecks(details, details.serverCopy, queuedIdentity);

  const getProgress = (): Verification['progress'] => {
    if (!checks.some(({ status }) => status === 'pending' || queuedRequest)) {
      return null;
    }
    // "Wi-Fi only" holds the request, but not its result.
    if (sendBlocker === 'wifi_only' && unsentItems.length > 0) {
      return 'wifi_only';
    }
    return sendBlocker === 'offline' || hasSyncFailed ? 'offline' : 'checking';
  };

  return { checks, progress: getProgress(), request: () => verify.mutate(details.id) };
}
