import type { DeviceAdapters } from '@device/deviceAdapters';
import type { PermissionName, PermissionStatus } from '@device/permissions';

const getResultKey = (name: PermissionName) => `permissionResult.${name}`;

/** Android reports `blocked` only from a request, so the latest request's result is stored. */
export async function checkPermission(
  { permissions, preferences }: DeviceAdapters,
  name: PermissionName,
): Promise<PermissionStatus> {
  const status = await permissions.check(name);
  if (status !== 'denied') {
    await preferences.removeItem(getResultKey(name));
    return status;
  }
  return (await preferences.getItem(getResultKey(name))) === 'blocked' ? 'blocked' : 'denied';
}

export async function requestPermission(
  { permissions, preferences }: DeviceAdapters,
  name: PermissionName,
): Promise<PermissionStatus> {
  const status = await permissions.request(name);
  await preferences.setItem(getResultKey(name), status);
  return status;
}
