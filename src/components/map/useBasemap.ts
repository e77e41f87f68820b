import { useMemo } from 'react';

import type { MapTileLayer } from '@device/map';
import { useTilePack, useVectorTiles } from '@hooks/queries/useTilePack';
import { planBasemap } from '@models/basemap';
import type { MapRegion } from '@models/mapRegion';
import { mapColors } from '@theme/mapStyle';
import { useTheme } from '@theme/theme';
import { buildTownLayer, buildVectorLayer } from './layers/basemapLayers';
import { buildGridLayer } from './layers/gridLayer';
import type { MapLayer } from './layers/mapLayer';

interface Basemap {
  tileLayer: MapTileLayer;
  layers: MapLayer[];
  /** True where the pack shows too little to judge distances by. */
  hasGrid: boolean;
  /** Undefined when nothing from the pack is in view. */
  attribution?: string;
}

export function useBasemap(region: MapRegion): Basemap {
  const themeName = useTheme().name;
  const pack = useTilePack();
  const plan = useMemo(() => pack && planBasemap(pack, region), [pack, region]);
  const vectorTiles = useVectorTiles(plan?.vectorTileKeys ?? []);
  return useMemo(() => {
    const colors = mapColors[themeName];
    const { imageTiles = [], towns = [], isOverview = false, hasStreets = false } = plan ?? {};
    const hasGrid = !isOverview && !hasStreets;
    const hasPackData = imageTiles.length + towns.length + vectorTiles.length > 0;
    return {
      tileLayer: { themeName, landColor: colors.land, tiles: imageTiles },
      layers: [
        hasGrid ? buildGridLayer(region, colors) : {},
        buildVectorLayer(vectorTiles.flat(), region, colors),
        buildTownLayer(towns, isOverview),
      ],
      hasGrid,
      attribution: hasPackData ? pack?.attribution : undefined,
    };
  }, [pack, plan, region, themeName, vectorTiles]);
}
