import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import type { TileFiles } from '@device/map';

/** Returns a path among the APK's assets on Android, or a file path on iOS. */
export function resolveTilePath(path: string): string {
  return Platform.OS === 'android' ? `tiles/${path}` : `${MainBundlePath}/tiles/${path}`;
}

export const nativeTileFiles: TileFiles = {
  getImageUri: (path) =>
    `${Platform.OS === 'android' ? 'asset:/' : 'file://'}${resolveTilePath(path)}`,
  readText: (path) =>
    (Platform.OS === 'android' ? readFileAssets : readFile)(resolveTilePath(path), 'utf8'),
};
