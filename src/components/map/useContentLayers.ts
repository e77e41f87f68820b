import { useMemo } from 'react';

import { clusterItems, createSingleCluster } from '@models/clustering';
import type { Coordinates } from '@models/geometry';
import { getRegionBounds, isInBounds, type MapRegion } from '@models/mapRegion';
import { mapColors } from '@theme/mapStyle';
import { useTheme } from '@theme/theme';
import type { MapLayer } from './layers/mapLayer';
import {
  buildCheckInLayer,
  buildDeviceLayer,
  buildLineLayer,
  buildRingLayer,
  buildTerritoryLayer,
} from './layers/overlayLayers';
import { buildClusterLayers, buildPinLayer } from './layers/pinLayer';
import type { MapContent } from './mapContent';
import { offsetCluster } from './offsetCluster';

export function useContentLayers(
  { territory, pins, isClustered, checkIns = [], device, rings = [], lines = [] }: MapContent,
  region: MapRegion,
  onExpandCluster: (positions: Coordinates[]) => void,
): MapLayer[] {
  const { name, colors } = useTheme();
  const { zoom } = region;
  const clusters = useMemo(() => {
    const unselectedPins = pins?.filter((pin) => !pin.isSelected) ?? [];
    return isClustered
      ? clusterItems(unselectedPins, zoom)
      : unselectedPins.map(createSingleCluster);
  }, [isClustered, pins, zoom]);
  const bounds = getRegionBounds(region);
  const visibleClusters = clusters
    .filter((cluster) => isInBounds(cluster.position, bounds))
    .map((cluster) => (device ? offsetCluster(cluster, device, zoom) : cluster));
  return [
    territory ? buildTerritoryLayer(territory, zoom, colors) : {},
    buildCheckInLayer(checkIns),
    ...buildClusterLayers(visibleClusters, onExpandCluster),
    ...rings.map((ring, index) => buildRingLayer(ring, `ring/${index}`, colors)),
    ...lines.map((line, index) => buildLineLayer(line, `line/${index}`, colors)),
    buildPinLayer(pins?.filter((pin) => pin.isSelected) ?? []),
    device ? buildDeviceLayer(device, mapColors[name]) : {},
  ];
}
