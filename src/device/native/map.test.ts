import { Platform } from 'react-native';

import { SvgMapRenderer } from '@device/svgMap/SvgMapRenderer';
import { createNativeMap } from './map';
import { toCamera, toNativeRegion } from './mapConversions';
import { NativeMapRenderer } from './NativeMapRenderer';

jest.mock('react-native-maps', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ MainBundlePath: '/Tabbas.app' }));

afterEach(() => jest.restoreAllMocks());

it.each([
  { platform: 'android', hasKey: false, expectedRenderer: SvgMapRenderer },
  { platform: 'android', hasKey: true, expectedRenderer: NativeMapRenderer },
  { platform: 'ios', hasKey: false, expectedRenderer: NativeMapRenderer },
] as const)(
  'selects the renderer for $platform with hasKey=$hasKey',
  ({ platform, hasKey, expectedRenderer }) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createNativeMap(hasKey).Renderer).toBe(expectedRenderer);
  },
);

it.each([
  ['android', 'asset:/tiles/dark/5/16/15.png'],
  ['ios', 'file:///Tabbas.app/tiles/dark/5/16/15.png'],
] as const)('reads tile images from the app bundle on %s', (platform, expectedUri) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeMap(false).tileFiles.getImageUri('dark/5/16/15.png')).toBe(expectedUri);
});

it('recovers the camera from the region that the SDK was given', () => {
  const center = { lat: 6.5, lng: 3.4 };

  const camera = toCamera(toNativeRegion({ center, zoom: 15.3, width: 360, height: 600 }), 360);

  expect(camera).toEqual({ center, zoom: expect.closeTo(15.3) });
});
