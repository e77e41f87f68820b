import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { MapRendererProps } from '@device/map';
import { projectToWorld, TILE_SIZE } from '@models/mapRegion';
import { getImageTilePath, getTileKey } from '@models/tilePack';

export function TileImages({
  region,
  tileLayer: { themeName, tiles },
  tileFiles,
}: Pick<MapRendererProps, 'region' | 'tileLayer' | 'tileFiles'>): ReactNode {
  const center = projectToWorld(region.center, region.zoom);
  return tiles.map((tile) => {
    const size = TILE_SIZE * 2 ** (region.zoom - tile.zoom);
    // Neighbours share each rounded edge, so no seam shows between them.
    const getLeft = (x: number) => Math.round(x * size - center.x + region.width / 2);
    const getTop = (y: number) => Math.round(y * size - center.y + region.height / 2);
    const [left, top] = [getLeft(tile.x), getTop(tile.y)];
    const frame = {
      left,
      top,
      width: getLeft(tile.x + 1) - left,
      height: getTop(tile.y + 1) - top,
    };
    const uri = tileFiles.getImageUri(getImageTilePath(themeName, getTileKey(tile)));
    return <Image key={uri} source={{ uri }} fadeDuration={0} style={[styles.tile, frame]} />;
  });
}

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
