import { unlink } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import type { BitmapLoader, SourceBitmap } from '@device/capture';
import { PHOTO_LONG_EDGE_PX } from '@models/media';
import { decodeBitmap } from './bitmap';
import { readExifRotation } from './exifRotation';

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
  if (errorCode) {
    throw new Error(`launchImageLibrary failed with errorCode=${errorCode}`);
  }
  // The picker leaves a plaintext copy of each photo in the app's temporary directory.
  const temporaryPaths = assets.flatMap(({ uri }) => uri?.replace('file://', '') ?? []);
  await Promise.all(temporaryPaths.map((path) => unlink(decodeURI(path))));
  // The gallery of an older Android version ignores selectionLimit.
  return assets.slice(0, maxCount).map((asset) => () => decodeAsset(asset));
}
