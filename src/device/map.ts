import type { ComponentType, ReactNode } from 'react';

import type { Size } from '@models/dimensions';
import type { Coordinates } from '@models/geometry';
import type { MapCamera, MapRegion } from '@models/mapRegion';
import type { TileIndex } from '@models/tilePack';

export interface MapTileLayer {
  /** Selects the pack's light or dark images. */
  themeName: string;
  /** Shows wherever the pack has no image. */
  landColor: string;
  /** The pack's images that cover the region. */
  tiles: TileIndex[];
}

export interface MapStroke {
  color: string;
  width: number;
  dashPattern?: [dashLength: number, gapLength: number];
}

export interface MapPolygon {
  id: string;
  /** The outer ring, then its holes. */
  rings: Coordinates[][];
  fillColor: string;
}

export interface MapPolyline {
  id: string;
  /** Separate lines that share one stroke. */
  paths: Coordinates[][];
  stroke: MapStroke;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  fillColor?: string;
  stroke?: MapStroke;
}

/** A view of a fixed size, centred horizontally on its position. */
export interface MapMarker extends Size {
  id: string;
  position: Coordinates;
  /** The fraction of the height that lies above position. */
  anchorY: number;
  content: ReactNode;
  /** Changes whenever content looks different: Android draws a marker from a snapshot. */
  contentKey?: string;
  /** The accessible name. A marker without one is decorative. */
  label?: string;
  onPress?: () => void;
  onDrag?: (position: Coordinates) => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

/** Drawn in this order, and each list from first to last. */
export interface MapScene {
  polygons: MapPolygon[];
  polylines: MapPolyline[];
  circles: MapCircle[];
  markers: MapMarker[];
}

export interface MapRendererProps extends MapScene {
  /** Its size is zero until the first onResize. */
  region: MapRegion;
  /** The scene extends this far beyond each edge of region, for a pan to reveal. */
  overscan: number;
  tileLayer: MapTileLayer;
  tileFiles: TileFiles;
  isInteractive: boolean;
  onResize: (size: Size) => void;
  /** Called when a pan or a pinch ends. */
  onCameraChange: (camera: MapCamera) => void;
  onPress?: (position: Coordinates) => void;
}

/** Fills its parent and only draws: fitting, clustering, editing and controls are in MapView. */
export type MapRenderer = ComponentType<MapRendererProps>;

/** The bundled tile pack. Paths are relative to its directory. */
export interface TileFiles {
  getImageUri(path: string): string;
  readText(path: string): Promise<string>;
}

export interface MapAdapters {
  Renderer: MapRenderer;
  tileFiles: TileFiles;
}
