import { type ReactNode, useEffect, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import type { FrameShape } from '@models/cameraFrame';
import type { Point, Size } from '@models/dimensions';
import { darkColors } from '@theme/colors';
import { radii } from '@theme/layout';
import { SECOND_MS } from '@utils/time';
import { FrameOverlay } from './FrameOverlay';

const FOCUS_RING_SIZE = 64;

interface ViewfinderProps {
  shape: FrameShape;
  size: Size;
  onFocus: (point: Point) => void;
  /** The camera's preview. */
  children: ReactNode;
}

export function Viewfinder({ shape, size, onFocus, children }: ViewfinderProps): ReactNode {
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);

  useEffect(() => {
    const timeout = focusPoint ? setTimeout(() => setFocusPoint(null), SECOND_MS) : undefined;
    return () => clearTimeout(timeout);
  }, [focusPoint]);

  const focusAtTouch = ({ nativeEvent }: GestureResponderEvent) => {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    setFocusPoint(point);
    onFocus(point);
  };

  return (
    <View style={size}>
      {children}
      {shape !== 'full' && <FrameOverlay shape={shape} />}
      {focusPoint && <View style={[styles.focusRing, { left: focusPoint.x, top: focusPoint.y }]} />}
      {/* A view without children, so that a touch's location is relative to the viewfinder. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={focusAtTouch}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focusRing: {
    position: 'absolute',
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    margin: -FOCUS_RING_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: darkColors.primary,
  },
});
