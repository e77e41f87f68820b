import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { MapRendererProps } from '@device/map';
import { expandRegion, unprojectPixel } from '@models/mapRegion';
import { SvgMarker } from './SvgMarker';
import { SvgShapes } from './SvgShapes';
import { TileImages } from './TileImages';
import { useMapGesture } from './useMapGesture';

const MAX_TAP_DISTANCE = 10;

/** Needs no map SDK, so it runs on an Android build that has no Google Maps key. */
export function SvgMapRenderer(props: MapRendererProps): ReactNode {
  const { region, overscan, polygons, polylines, circles, markers, onResize, onPress } = props;
  const { gesture, animatedStyle } = useMapGesture(props);
  const canvas = useMemo(() => expandRegion(region, overscan), [region, overscan]);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onPress !== undefined)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((pixel) => onPress?.(unprojectPixel(pixel, canvas)));
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) => onResize(layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, { margin: -overscan }, animatedStyle]}>
          <GestureDetector gesture={tap}>
            <View aria-hidden collapsable={false} style={[StyleSheet.absoluteFill, styles.shapes]}>
              <TileImages region={canvas} tileLayer={props.tileLayer} tileFiles={props.tileFiles} />
              <SvgShapes region={canvas} {...{ polygons, polylines, circles }} />
            </View>
          </GestureDetector>
          {markers.map((marker) => (
            <SvgMarker key={marker.id} marker={marker} region={canvas} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  shapes: { pointerEvents: 'box-only' },
});
