import { useEffect, useState } from 'react';

import type { LocationEvent } from '@device/location';
import { useIsScreenActive } from './useIsScreenActive';
import { useDevice } from './useServices';

/** Returns the receiver's latest event. It runs only while isEnabled and the screen is visible. */
export function useLocation(isEnabled: boolean): LocationEvent | null {
  const { location } = useDevice();
  const isActive = useIsScreenActive() && isEnabled;
  const [event, setEvent] = useState<LocationEvent | null>(null);
  useEffect(() => {
    const subscription = isActive ? location.events$.subscribe(setEvent) : null;
    return () => subscription?.unsubscribe();
  }, [isActive, location]);
  return event;
}
