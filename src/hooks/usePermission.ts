import { useCallback, useEffect, useState } from 'react';

import type { PermissionName, PermissionStatus } from '@device/permissions';
import { checkPermission, requestPermission } from '@services/permissions';
import { useIsForeground } from './useIsForeground';
import { useDevice } from './useServices';

interface Permission {
  /** Null until the first check or request has finished. */
  status: PermissionStatus | null;
  request: () => Promise<PermissionStatus>;
}

/** Checks again on each return to the foreground, which follows a change in system settings. */
export function usePermission(name: PermissionName): Permission {
  const device = useDevice();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isForeground) {
      void checkPermission(device, name).then(setStatus);
    }
  }, [device, isForeground, name]);

  const request = useCallback(async () => {
    const requestedStatus = await requestPermission(device, name);
    setStatus(requestedStatus);
    return requestedStatus;
  }, [device, name]);

  return { status, request };
}
