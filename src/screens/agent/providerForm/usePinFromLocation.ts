import { useEffect, useEffectEvent, useState } from 'react';

import { type LiveLocation, useLocation } from '@hooks/useLocation';
import type { Coordinates } from '@models/geometry';
import type { ProviderPin } from '@models/provider';
import type { LocationFix } from '@models/visit';

const TARGET_ACCURACY_M = 20;

interface PinFromLocation {
  location: LiveLocation;
  /** The accuracy of the fix that set the pin; Infinity before it, and null for any other pin. */
  pinAccuracyM: number | null;
  setPinFromLocation: () => void;
  setPinFromMap: (position: Coordinates) => void;
}

/**
 * Sets a missing pin from the first fix, then from each more accurate one. It stops at
 * TARGET_ACCURACY_M, so that the pin stays in place when the agent walks away while typing.
 */
export function usePinFromLocation(
  pin: ProviderPin | null,
  onChange: (pin: ProviderPin) => void,
): PinFromLocation {
  const [pinAccuracyM, setPinAccuracyM] = useState(pin ? null : Infinity);
  const location = useLocation({ requestsPermission: pinAccuracyM !== null });
  const { fix } = location;

  const applyFix = useEffectEvent(({ lat, lng, accuracyM }: LocationFix) => {
    setPinAccuracyM(accuracyM);
    onChange({ lat, lng, pinSource: 'gps' });
  });
  useEffect(() => {
    if (fix && pinAccuracyM !== null && pinAccuracyM > Math.max(TARGET_ACCURACY_M, fix.accuracyM)) {
      applyFix(fix);
    }
  }, [fix, pinAccuracyM]);

  return {
    location,
    pinAccuracyM,
    setPinFromLocation: () => setPinAccuracyM(Infinity),
    setPinFromMap({ lat, lng }) {
      setPinAccuracyM(null);
      onChange({ lat, lng, pinSource: 'map' });
    },
  };
}
