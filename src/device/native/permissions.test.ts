import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  type PermissionStatus as SystemStatus,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import type { PermissionName, PermissionStatus } from '@device/permissions';
import { nativePermissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const PERMISSION_NAMES: PermissionName[] = ['camera', 'location', 'calendar'];
const INFO_PLIST = readFileSync('ios/Tabbas/Info.plist', 'utf8');

const findAll = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

async function listRequestedPermissions(): Promise<string[]> {
  await Promise.all(PERMISSION_NAMES.map(nativePermissions.request));
  return jest.mocked(requestMultiple).mock.calls.flat(2).sort();
}

/** Returns the source code of the library's handlers that the Podfile compiles. */
function readIosHandlers(): string {
  const [handlerList = ''] = findAll(
    readFileSync('ios/Podfile', 'utf8'),
    /^setup_permissions(.+)/gm,
  );
  return findAll(handlerList, /'(\w+)'/g)
    .map(
      (name) => `node_modules/react-native-permissions/ios/${name}/RNPermissionHandler${name}.mm`,
    )
    .map((path) => readFileSync(path, 'utf8'))
    .join();
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('requests exactly the runtime permissions that the manifest declares', async () => {
    const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
    const declaredPermissions = findAll(manifest, /<uses-permission android:name="(\S+)" \/>/g);

    expect([...(await listRequestedPermissions()), 'android.permission.INTERNET'].sort()).toEqual(
      declaredPermissions.sort(),
    );
  });

  it.each<[PermissionName, SystemStatus[], PermissionStatus]>([
    ['location', ['granted', 'granted'], 'granted'],
    ['location', ['blocked', 'granted'], 'approximate'],
    ['location', ['denied', 'denied'], 'denied'],
    ['location', ['blocked', 'blocked'], 'blocked'],
    ['calendar', ['granted', 'denied'], 'denied'],
    ['camera', ['unavailable'], 'unavailable'],
  ])('reports %s with the results %j as %s', async (name, statuses, expectedStatus) => {
    jest
      .mocked(requestMultiple)
      .mockImplementationOnce(async (permissions) =>
        Object.fromEntries(statuses.map((status, index) => [permissions[index], status])),
      );

    expect(await nativePermissions.request(name)).toBe(expectedStatus);
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('requests only permissions whose handlers the Podfile compiles', async () => {
    const handledPermissions = findAll(readIosHandlers(), /"(ios\.permission\.\w+)"/g);

    expect(handledPermissions).toEqual(expect.arrayContaining(await listRequestedPermissions()));
  });

  it.each(findAll(readIosHandlers(), /"(NS\w+UsageDescription)"/g))(
    'has the text %s in Info.plist',
    (key) => {
      expect(INFO_PLIST).toMatch(new RegExp(`<key>${key}</key>\\s+<string>\\w`));
    },
  );

  it('asks for precise location with a purpose that Info.plist defines', async () => {
    await nativePermissions.request('location');

    const [options] = jest.mocked(requestLocationAccuracy).mock.lastCall ?? [];
    expect(INFO_PLIST).toContain(`<key>${options?.purposeKey}</key>`);
  });

  it('reports location as approximate when Precise Location is off', async () => {
    jest.mocked(checkLocationAccuracy).mockResolvedValueOnce('reduced');

    expect(await nativePermissions.check('location')).toBe('approximate');
  });

  it('does not query the accuracy, which would reject, before location is granted', async () => {
    jest
      .mocked(checkMultiple<['ios.permission.LOCATION_WHEN_IN_USE']>)
      .mockResolvedValueOnce({ 'ios.permission.LOCATION_WHEN_IN_USE': 'denied' });

    await nativePermissions.check('location');

    expect(checkLocationAccuracy).not.toHaveBeenCalled();
  });
});
