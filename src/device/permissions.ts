export type PermissionName = 'camera' | 'location' | 'calendar';

/**
 * `denied` can be requested; `blocked` can change only in system settings.
 * `approximate` applies to location alone.
 */
export type PermissionStatus = 'granted' | 'approximate' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Shows no dialog. On Android it reports a blocked permission as `denied`. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
