import { useEffect, useState } from 'react';
import { first } from 'rxjs';
import { useStore } from 'zustand';

import type { BiometricOutcome } from '@device/biometrics';
import { useAction } from '@hooks/queries/useMutations';
import { useServices, useSession } from '@hooks/useServices';
import { MAX_BIOMETRIC_FAILURES } from '@models/appLock';
import { unlockWithBiometrics } from '@services/session/biometricUnlock';

/** Why the password is required. */
export type FallbackReason = 'disabled' | 'too_many_failures' | 'unavailable';

interface BiometricUnlock {
  /** Null while biometrics can be tried. */
  fallbackReason: FallbackReason | null;
  failureCount: number;
  isPrompting: boolean;
  showPrompt: () => void;
}

function findFallbackReason(outcomes: BiometricOutcome[]): FallbackReason | null {
  if (outcomes.includes('unavailable')) {
    return 'unavailable';
  }
  const isExhausted = outcomes.includes('locked_out') || outcomes.length >= MAX_BIOMETRIC_FAILURES;
  return isExhausted ? 'too_many_failures' : null;
}

/** Shows the system prompt once without a tap, as soon as the app is in the foreground. */
export function useBiometricUnlock(): BiometricUnlock {
  const services = useServices();
  const { account } = useSession();
  const isEnabled = useStore(services.sessionStore, (state) => state.isBiometricEnabled);
  const [outcomes, setOutcomes] = useState<BiometricOutcome[]>([]);
  const addOutcome = (outcome: BiometricOutcome) => setOutcomes((earlier) => [...earlier, outcome]);
  const { mutate: showPrompt, isPending } = useAction(
    () => unlockWithBiometrics(services, account.id),
    { onSuccess: addOutcome, onError: () => addOutcome('unavailable') },
  );

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = services.device.lifecycle.state$
      .pipe(first((state) => state.isForeground))
      .subscribe(() => showPrompt());
    return () => subscription.unsubscribe();
  }, [isEnabled, services, showPrompt]);

  return {
    fallbackReason: isEnabled ? findFallbackReason(outcomes) : 'disabled',
    failureCount: outcomes.length,
    isPrompting: isPending,
    showPrompt,
  };
}
