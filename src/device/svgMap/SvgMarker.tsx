import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapMarker } from '@device/map';
import { createProjection, type MapRegion, unprojectPixel } from '@models/mapRegion';
import { MarkerContent } from './MarkerContent';

// Below the map's pan threshold, so that a drag that starts on the marker moves the marker.
const MIN_DRAG_DISTANCE = 3;

interface SvgMarkerProps {
  marker: MapMarker;
  region: MapRegion;
}

export function SvgMarker({ marker, region }: SvgMarkerProps): ReactNode {
  const { position, width, height, anchorY, onPress, onDragEnd } = marker;
  const { x, y } = createProjection(region)(position);
  const frame = { left: x - width / 2, top: y - height * anchorY, width, height };
  return (
    <View style={[styles.marker, frame, onPress || onDragEnd ? styles.touchable : styles.inert]}>
      {onDragEnd ? (
        <DraggableContent marker={marker} region={region} />
      ) : (
        <MarkerContent {...marker} />
      )}
    </View>
  );
}

function DraggableContent({ marker, region }: SvgMarkerProps): ReactNode {
  // The marker moves during the drag, so only window coordinates are stable.
  const windowOffset = useRef({ x: 0, y: 0 });
  const getPosition = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }) =>
    unprojectPixel(
      { x: absoluteX - windowOffset.current.x, y: absoluteY - windowOffset.current.y },
      region,
    );
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ absoluteX, absoluteY }) => {
      const { x, y } = createProjection(region)(marker.position);
      windowOffset.current = { x: absoluteX - x, y: absoluteY - y };
    })
    .onUpdate((event) => marker.onDrag?.(getPosition(event)))
    .onEnd((event) => marker.onDragEnd?.(getPosition(event)));
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <MarkerContent {...marker} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  // On Android, Gesture Handler passes a tap through a view that has no background.
  touchable: { backgroundColor: '#00000001' },
  inert: { pointerEvents: 'none' },
});
