import { CachesDirectoryPath, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import type { BitmapLoader, SourceBitmap } from '@device/capture';
import { PHOTO_LONG_EDGE_PX } from '@models/media';
import { decodeBitmap } from './bitmap';
import { readExifRotation } from './exifRotation';

const ANDROID_TEMPORARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** Lists the plaintext copies that the picker leaves behind. */
async function listTemporaryPaths(assets: Asset[]): Promise<string[]> {
  if (Platform.OS === 'android') {
    // Android also makes a full-size copy that no asset names, and uri can be the user's original.
    return (await readDir(CachesDirectoryPath))
      .filter(({ name }) => name.startsWith(ANDROID_TEMPORARY_FILE_PREFIX))
      .map(({ path }) => path);
  }
  return assets.flatMap(({ uri }) => (uri ? decodeURI(uri.replace('file://', '')) : []));
}

async function decodeAsset({ base64, type }: Asset): Promise<SourceBitmap> {
  if (!base64) {
    throw new Error(`picked asset of type ${type} has no content`);
  }
  const content = toByteArray(base64);
  // Android's decoder ignores the EXIF orientation; the iOS decoder applies it.
  return decodeBitmap(content, Platform.OS === 'android' ? readExifRotation(content) : 0);
}

export async function pickPhotos(maxCount: number): Promise<BitmapLoader[]> {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    maxWidth: PHOTO_LONG_EDGE_PX,
    maxHeight: PHOTO_LONG_EDGE_PX,
    quality: 0.9,
    includeBase64: true,
    assetRepresentationMode: 'compatible',
  });
  await Promise.all((await listTemporaryPaths(assets)).map((path) => unlink(path)));
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode=${errorCode}`);
  }
  // The gallery of an older Android version ignores selectionLimit.
  return assets.slice(0, maxCount).map((asset) => () => decodeAsset(asset));
}
