import { removeOverlappingLabels } from '@components/map/labels';
import type { MapMarker, MapScene } from '@device/map';
import { getRegionBounds, isInBounds, type MapRegion } from '@models/mapRegion';

export interface MapLayer extends Partial<MapScene> {
  /** Markers that are left out where there is no room for them. */
  labels?: MapMarker[];
}

/** Stacks layers from bottom to top. The labels of a higher layer have priority. */
export function composeScene(layers: MapLayer[], region: MapRegion): MapScene {
  const bounds = getRegionBounds(region);
  const isVisible = (marker: MapMarker) => isInBounds(marker.position, bounds);
  const markers = layers.flatMap((layer) => layer.markers ?? []).filter(isVisible);
  const labels = [...layers]
    .reverse()
    .flatMap((layer) => layer.labels ?? [])
    .filter(isVisible);
  return {
    polygons: layers.flatMap((layer) => layer.polygons ?? []),
    polylines: layers.flatMap((layer) => layer.polylines ?? []),
    circles: layers.flatMap((layer) => layer.circles ?? []),
    markers: [...removeOverlappingLabels(labels, markers, region), ...markers],
  };
}
