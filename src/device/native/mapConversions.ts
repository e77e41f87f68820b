import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '@models/geometry';
import { getRegionBounds, type MapCamera, type MapRegion, TILE_SIZE } from '@models/mapRegion';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toNativeRegion(region: MapRegion): Region {
  const { south, west, north, east } = getRegionBounds(region);
  return { ...toLatLng(region.center), latitudeDelta: north - south, longitudeDelta: east - west };
}

export function toCamera(nativeRegion: Region, viewWidth: number): MapCamera {
  return {
    center: fromLatLng(nativeRegion),
    zoom: Math.log2((360 * viewWidth) / (TILE_SIZE * nativeRegion.longitudeDelta)),
  };
}
