import { useEffect, useRef, useState } from 'react';

import type { LocationEvent } from '@device/location';
import type { PermissionStatus } from '@device/permissions';
import type { LocationFix } from '@models/visit';
import {
  observeLiveLocation,
  observeSampledLocation,
} from '@services/location/observeLiveLocation';
import { useIsScreenActive } from './useIsScreenActive';
import { usePermission } from './usePermission';
import { useDevice } from './useServices';

/** Why the receiver cannot run: a permission status, or location services being off. */
export type LocationBlocker = Exclude<PermissionStatus, 'granted' | 'unavailable'> | 'location_off';

export interface LocationAccess {
  blocker: LocationBlocker | null;
  /** Shows the permission dialog if it can be shown, and restarts the receiver. */
  retry: () => void;
}

export interface LiveLocation extends LocationAccess {
  /** Never a cached fix. Null while there is none and while the screen is not visible. */
  fix: LocationFix | null;
}

interface LocationOptions {
  isEnabled?: boolean;
  /** Shows the system's permission dialog once, unless the permission is blocked. */
  requestsPermission?: boolean;
  /** Stops the receiver between fixes, which saves the battery. */
  isSampled?: boolean;
}

/** Runs the receiver while the screen is visible. */
export function useLocation({
  isEnabled = true,
  requestsPermission = false,
  isSampled = false,
}: LocationOptions = {}): LiveLocation {
  const { location } = useDevice();
  const { status, request } = usePermission('location');
  const isActive = useIsScreenActive() && isEnabled && status === 'granted';
  const hasRequestedPermission = useRef(false);
  const [event, setEvent] = useState<LocationEvent | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (requestsPermission && status === 'denied' && !hasRequestedPermission.current) {
      hasRequestedPermission.current = true;
      void request();
    }
  }, [request, requestsPermission, status]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const observeLocation = isSampled ? observeSampledLocation : observeLiveLocation;
    const subscription = observeLocation(location).subscribe(setEvent);
    return () => {
      subscription.unsubscribe();
      setEvent(null);
    };
  }, [isActive, isSampled, location, retryCount]);

  return {
    fix: event && 'fix' in event ? event.fix : null,
    blocker: deriveBlocker(status, event),
    retry() {
      setRetryCount((count) => count + 1);
      if (status !== 'granted') {
        void request();
      }
    },
  };
}

/** For distances in lists: samples the position, and keeps the last one while there is no fix. */
export function usePosition({
  requestsPermission,
}: Pick<LocationOptions, 'requestsPermission'> = {}): LocationAccess & {
  position: LocationFix | null;
} {
  const { fix, ...access } = useLocation({ requestsPermission, isSampled: true });
  const [lastFix, setLastFix] = useState(fix);
  const position = access.blocker ? null : (fix ?? lastFix);
  if (position !== lastFix) {
    setLastFix(position);
  }
  return { ...access, position };
}

function deriveBlocker(
  status: PermissionStatus | null,
  event: LocationEvent | null,
): LocationBlocker | null {
  const failure = event && 'failure' in event ? event.failure : null;
  // iOS reports the permission as unavailable while Location Services is off.
  if (status === 'unavailable' || failure === 'location_off') {
    return 'location_off';
  }
  if (failure === 'permission_denied') {
    return 'blocked';
  }
  return status === 'granted' ? null : status;
}
