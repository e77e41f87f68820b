import type { MapContent } from '@components/map/mapContent';
import type { Coordinates } from '@models/geometry';
import { mapColors } from '@theme/mapStyle';
import type { Theme } from '@theme/theme';
import type { MapLayer } from './mapLayer';
import {
  buildCheckInLayer,
  buildDeviceLayer,
  buildLineLayer,
  buildRingLayer,
  buildTerritoryLayer,
} from './overlayLayers';
import { buildClusteredPinLayers, buildPinLayer } from './pinLayer';

export function buildContentLayers(
  { territory, pins = [], isClustered, checkIns = [], device, rings = [], lines = [] }: MapContent,
  zoom: number,
  { name, colors }: Theme,
  onExpandCluster?: (positions: Coordinates[]) => void,
): MapLayer[] {
  const unselectedPins = pins.filter((pin) => !pin.isSelected);
  return [
    territory ? buildTerritoryLayer(territory, colors) : {},
    buildCheckInLayer(checkIns),
    ...(isClustered
      ? buildClusteredPinLayers(unselectedPins, zoom, onExpandCluster)
      : [buildPinLayer(unselectedPins)]),
    ...rings.map((ring, index) => buildRingLayer(ring, `ring/${index}`, colors)),
    ...lines.map((line, index) => buildLineLayer(line, `line/${index}`, colors)),
    buildPinLayer(pins.filter((pin) => pin.isSelected)),
    device ? buildDeviceLayer(device, mapColors[name]) : {},
  ];
}
