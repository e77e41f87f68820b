import { type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useViews } from '@hooks/useServices';
import type { Coordinates } from '@models/geometry';
import { type EdgePadding, expandRegion, type MapRegion, transformCamera } from '@models/mapRegion';
import { mapColors } from '@theme/mapStyle';
import { useTheme } from '@theme/theme';
import { buildDistanceRingLayer } from './layers/gridLayer';
import { composeScene, type MapLayer } from './layers/mapLayer';
import type { MapContent } from './mapContent';
import { CONTROLS_SIZE, MapControls } from './MapControls';
import { FOOTER_HEIGHT, MapFooter } from './MapFooter';
import { useBasemap } from './useBasemap';
import { useContentLayers } from './useContentLayers';
import { useMapRegion } from './useMapRegion';

const PAN_OVERSCAN = 160;
// The top margin leaves room for a pin, which rises above its position.
const DEFAULT_FIT_PADDING = { top: 44, right: 32, bottom: 28, left: 32 };

export interface MapViewProps extends MapContent {
  /** The accessible name. */
  label: string;
  /** The map shows all of these until the user moves it. Without any, it shows Nigeria. */
  fitPoints: Coordinates[];
  /** A change of this value returns a moved map to fitPoints. */
  fitKey?: unknown;
  /** The space around fitPoints, in addition to edgePadding. */
  fitPadding?: Partial<EdgePadding>;
  /** The parts of the map that other views cover. The fit and the controls stay clear of them. */
  edgePadding?: Partial<EdgePadding>;
  /** False inside a scrolling screen: no pan, pinch or zoom buttons. */
  isInteractive?: boolean;
  /** Returns layers to draw above the content. */
  buildLayers?: (region: MapRegion) => MapLayer[];
  onPress?: (position: Coordinates, zoom: number) => void;
  /** By default the map fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export function MapView({
  label,
  fitPoints,
  fitKey,
  fitPadding,
  edgePadding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  isInteractive = true,
  buildLayers,
  onPress,
  style = styles.fill,
  ...content
}: MapViewProps): ReactNode {
  const { Renderer, tileFiles } = useViews().map;
  const colors = mapColors[useTheme().name];
  const padding = { ...DEFAULT_FIT_PADDING, ...fitPadding };
  const { region, isMoved, setSize, moveCamera, zoomToPoints, resetCamera } = useMapRegion(
    fitPoints,
    fitKey,
    {
      top: top + padding.top,
      right: right + padding.right,
      bottom: bottom + padding.bottom,
      left: left + padding.left,
    },
  );
  const isMeasured = region.width > 0;
  const overscan = isInteractive ? PAN_OVERSCAN : 0;
  const canvas = useMemo(() => expandRegion(region, overscan), [region, overscan]);

  const basemap = useBasemap(canvas);
  const contentLayers = useContentLayers(content, canvas, zoomToPoints);
  const ringCenter = basemap.hasGrid && (content.rings?.[0]?.center ?? content.device);
  const layers = [
    ...basemap.layers,
    ringCenter ? buildDistanceRingLayer(ringCenter, canvas, colors) : {},
    ...contentLayers,
    ...(buildLayers?.(canvas) ?? []),
  ];
  const scene = composeScene(isMeasured ? layers : [], canvas, {
    insets: {
      top: overscan + top + (fitPadding?.top ?? 0),
      right: overscan + right,
      bottom: overscan + bottom + FOOTER_HEIGHT,
      left: overscan + left,
    },
    controlsSize: isInteractive ? CONTROLS_SIZE : { width: 0, height: 0 },
  });
  // Scales about the centre of the part that is not covered.
  const scaleMap = (scale: number) =>
    moveCamera(
      transformCamera(region, scale, {
        x: ((left - right) / 2) * (1 - scale),
        y: ((top - bottom) / 2) * (1 - scale),
      }),
    );

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.map, { backgroundColor: colors.land }, style]}
    >
      <Renderer
        region={region}
        overscan={overscan}
        isInteractive={isInteractive}
        onResize={setSize}
        onCameraChange={moveCamera}
        onPress={onPress && ((position) => onPress(position, region.zoom))}
        tileLayer={basemap.tileLayer}
        tileFiles={tileFiles}
        {...scene}
      />
      {isMeasured && (
        <View style={[styles.overlay, { top, right, bottom, left }]}>
          <MapFooter camera={region} attribution={basemap.attribution} />
          <MapControls
            zoom={region.zoom}
            onScale={isInteractive ? scaleMap : undefined}
            onReset={isMoved ? resetCamera : undefined}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  fill: { flex: 1 },
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
});
