import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '@device/permissions';

const { ANDROID, IOS } = PERMISSIONS;

const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [ANDROID.CAMERA],
  // Android 12 ignores a request for fine location that omits coarse location.
  location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  calendar: [ANDROID.READ_CALENDAR, ANDROID.WRITE_CALENDAR],
};

const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [IOS.CAMERA],
  location: [IOS.LOCATION_WHEN_IN_USE],
  // Write-only access cannot edit or delete an event.
  calendar: [IOS.CALENDARS],
};

/** An entry of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'CheckIn';

export const nativePermissions: Permissions = {
  async check(name) {
    const status = combineStatuses(name, await checkMultiple(getSystemPermissions(name)));
    if (!requiresAccuracyCheck(name, status)) {
      return status;
    }
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  },
  async request(name) {
    const status = combineStatuses(name, await requestMultiple(getSystemPermissions(name)));
    if (!requiresAccuracyCheck(name, status)) {
      return status;
    }
    const accuracy = await requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY });
    return accuracy === 'full' ? 'granted' : 'approximate';
  },
  openSettings: () => openSettings('application'),
};

function getSystemPermissions(name: PermissionName): Permission[] {
  return Platform.OS === 'ios' ? IOS_PERMISSIONS[name] : ANDROID_PERMISSIONS[name];
}

/** iOS grants the location permission also when Precise Location is off. */
function requiresAccuracyCheck(name: PermissionName, status: PermissionStatus): boolean {
  return Platform.OS === 'ios' && name === 'location' && status === 'granted';
}

function combineStatuses(
  name: PermissionName,
  statusesByPermission: Record<string, SystemStatus>,
): PermissionStatus {
  const statuses = Object.values(statusesByPermission);
  if (statuses.every((status) => status === 'granted')) {
    return 'granted';
  }
  if (name === 'location' && statuses.includes('granted')) {
    return 'approximate';
  }
  if (statuses.includes('unavailable')) {
    return 'unavailable';
  }
  return statuses.includes('blocked') ? 'blocked' : 'denied';
}
