import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type Details, LocalTile, type Region } from 'react-native-maps';

import type { MapMarker, MapRendererProps } from '@device/map';
import { createProjection, MAX_ZOOM, TILE_SIZE } from '@models/mapRegion';
import { getImageTilePath, TILE_PIXEL_RATIO } from '@models/tilePack';
import { fromLatLng, toCamera, toNativeRegion } from './mapConversions';
import { NativeMapMarker } from './NativeMapMarker';
import { NativeMapShapes, NativePolygon, Z_INDEXES } from './NativeMapShapes';
import { resolveTilePath } from './tileFiles';

// The SDK rounds the region that it is given, and reports that as a change.
const MIN_PAN_DISTANCE = 4;
const MIN_ZOOM_CHANGE = 0.05;
// Covers the SDK's own background wherever the pack has no image.
const LAND_RINGS = [
  [
    { lat: -45, lng: -50 },
    { lat: -45, lng: 70 },
    { lat: 60, lng: 70 },
    { lat: 60, lng: -50 },
  ],
];

/**
 * MapKit ignores zIndex and raises each overlay that changes. This key changes with the basemap, so
 * that all shapes are added again in order.
 */
function getShapesKey({ region, polygons, polylines }: MapRendererProps): string {
  return JSON.stringify([region, polygons.length, polylines.map(({ paths }) => paths.length)]);
}

/** react-native-maps with the bundled tiles in place of Google's or Apple's map. */
export function NativeMapRenderer(props: MapRendererProps): ReactNode {
  const { region, tileLayer, markers, isInteractive, onResize, onCameraChange, onPress } = props;

  const reportCamera = (nativeRegion: Region, { isGesture }: Details) => {
    const camera = toCamera(nativeRegion, region.width);
    const { x, y } = createProjection(region)(camera.center);
    const hasMoved =
      Math.hypot(x - region.width / 2, y - region.height / 2) >= MIN_PAN_DISTANCE ||
      Math.abs(camera.zoom - region.zoom) >= MIN_ZOOM_CHANGE;
    // Only Google Maps reports isGesture.
    if (isInteractive && hasMoved && (isGesture || Platform.OS === 'ios')) {
      onCameraChange(camera);
    }
  };
  // The SDK gives a tap on a label to its marker, never to the map.
  const forwardPress = (marker: MapMarker): MapMarker => ({
    ...marker,
    onPress: marker.onPress ?? (() => onPress?.(marker.position)),
  });

  return (
    <View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => onResize(layout)}>
      {region.width > 0 && (
        <MapView
          key={tileLayer.themeName}
          style={styles.fill}
          region={toNativeRegion(region)}
          mapType={Platform.OS === 'android' ? 'none' : 'standard'}
          maxZoomLevel={Platform.OS === 'android' ? MAX_ZOOM : undefined}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          zoomTapEnabled={false}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onRegionChangeComplete={reportCamera}
          onPress={({ nativeEvent: { action, coordinate } }) => {
            if (action !== 'marker-press') {
              onPress?.(fromLatLng(coordinate));
            }
          }}
        >
          <NativePolygon
            rings={LAND_RINGS}
            fillColor={tileLayer.landColor}
            zIndex={Z_INDEXES.land}
          />
          <LocalTile
            pathTemplate={resolveTilePath(getImageTilePath(tileLayer.themeName, '{z}/{x}/{y}'))}
            tileSize={Platform.OS === 'android' ? TILE_SIZE * TILE_PIXEL_RATIO : TILE_SIZE}
            useAssets
            zIndex={Z_INDEXES.tiles}
          />
          <NativeMapShapes
            key={Platform.OS === 'ios' ? getShapesKey(props) : undefined}
            {...props}
          />
          {markers.map((marker, index) => (
            <NativeMapMarker key={marker.id} marker={forwardPress(marker)} zIndex={index} />
          ))}
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
