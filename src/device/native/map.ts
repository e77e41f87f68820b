import { Platform } from 'react-native';

import type { MapAdapters } from '@device/map';
import { SvgMapRenderer } from '@device/svgMap/SvgMapRenderer';
import { NativeMapRenderer } from './NativeMapRenderer';
import { nativeTileFiles } from './tileFiles';

/** On Android, react-native-maps is the Google Maps SDK, which crashes without a key. */
export function createNativeMap(hasGoogleMapsKey: boolean): MapAdapters {
  const canUseMapSdk = Platform.OS === 'ios' || hasGoogleMapsKey;
  return {
    Renderer: canUseMapSdk ? NativeMapRenderer : SvgMapRenderer,
    tileFiles: nativeTileFiles,
  };
}
