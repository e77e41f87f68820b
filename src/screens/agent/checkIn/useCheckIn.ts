import { useEffect, useEffectEvent } from 'react';

import { useLocalMutation } from '@hooks/queries/useMutations';
import { useTerritory } from '@hooks/queries/useProfile';
import { useIsScreenActive } from '@hooks/useIsScreenActive';
import { type LiveLocation, useLocation } from '@hooks/useLocation';
import { useDevice } from '@hooks/useServices';
import type { Provider } from '@models/provider';
import {
  ACCURACY_WAIT_SECONDS,
  type CheckInState,
  deriveCheckInState,
  isFixAccurate,
  type Visit,
} from '@models/visit';
import { type CheckInRequest, recordVisit } from '@services/visits/recordVisit';
import { useCountdown } from './useCountdown';

export interface CheckIn extends LiveLocation {
  state: CheckInState;
  remainingSeconds: number;
  /** Set once the check-in is saved. */
  visit: Visit | undefined;
  isSaving: boolean;
  saveError: Error | null;
  saveVisit: (request: Pick<CheckInRequest, 'reason' | 'movesPin'>) => void;
}

/** Follows the receiver, and saves the visit as soon as a fix is accepted without a reason. */
export function useCheckIn(provider: Provider): CheckIn {
  const { haptics } = useDevice();
  const territoryQuery = useTerritory();
  const mutation = useLocalMutation(recordVisit, {
    onSuccess: ({ flagged }) => haptics.trigger(flagged ? 'warning' : 'success'),
    // The panel shows saveError, so no toast repeats it.
    onError: () => haptics.trigger('warning'),
  });
  const { fix, blocker, retry } = useLocation({
    isEnabled: !mutation.isSuccess,
    requestsPermission: true,
  });
  const isWaiting = useIsScreenActive() && !mutation.isSuccess && !blocker && !isFixAccurate(fix);
  const { remainingSeconds, restart } = useCountdown(ACCURACY_WAIT_SECONDS, isWaiting);
  const state = deriveCheckInState(
    fix,
    provider,
    territoryQuery.data?.polygon ?? [],
    remainingSeconds === 0,
  );

  const saveVisit: CheckIn['saveVisit'] = (request) => {
    if (fix) {
      mutation.mutate({ providerId: provider.id, fix, ...request });
    }
  };
  const saveAcceptedVisit = useEffectEvent(() => {
    if (mutation.isIdle) {
      saveVisit({ reason: null });
    }
  });
  useEffect(() => {
    if (state.status === 'accepted') {
      saveAcceptedVisit();
    }
  }, [state.status]);

  return {
    fix,
    blocker,
    state,
    remainingSeconds,
    visit: mutation.data,
    isSaving: mutation.isPending,
    saveError: mutation.error,
    saveVisit,
    retry() {
      retry();
      restart();
    },
  };
}
