import type { MapMarker, MapScene } from '@device/map';
import { getRegionBounds, isInBounds, type MapRegion } from '@models/mapRegion';
import { type LabelArea, selectLabels } from './selectLabels';

export interface MapLayer extends Partial<MapScene> {
  /** Markers that are left out where there is no room for them. */
  labels?: MapMarker[];
}

/** Stacks layers from bottom to top. The labels of a higher layer have priority. */
export function composeScene(
  layers: MapLayer[],
  region: MapRegion,
  labelArea: LabelArea,
): MapScene {
  const bounds = getRegionBounds(region);
  // A draggable marker stays mounted, or a drag beyond the edge would never end.
  const markers = layers
    .flatMap((layer) => layer.markers ?? [])
    .filter((marker) => marker.onDragEnd || isInBounds(marker.position, bounds));
  const labels = [...layers].reverse().flatMap((layer) => layer.labels ?? []);
  return {
    polygons: layers.flatMap((layer) => layer.polygons ?? []),
    polylines: layers.flatMap((layer) => layer.polylines ?? []),
    circles: layers.flatMap((layer) => layer.circles ?? []),
    markers: [...selectLabels(labels, markers, region, labelArea), ...markers],
  };
}
