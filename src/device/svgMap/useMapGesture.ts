import { useLayoutEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapRendererProps } from '@device/map';
import { MAX_ZOOM, MIN_ZOOM, transformCamera } from '@models/mapRegion';

const MIN_PAN_DISTANCE = 10;
const IDENTITY = { x: 0, y: 0, scale: 1 };

/**
 * Pan and pinch. They transform the drawn picture on the UI thread; the map is redrawn once, when
 * the last of them ends.
 */
export function useMapGesture({ region, isInteractive, onCameraChange }: MapRendererProps): {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
} {
  const transform = useSharedValue(IDENTITY);
  const activeGestureCount = useSharedValue(0);
  const { width, height, zoom } = region;
  const minScale = 2 ** (MIN_ZOOM - zoom);
  const maxScale = 2 ** (MAX_ZOOM - zoom);

  useLayoutEffect(() => transform.set(IDENTITY), [region, transform]);

  const commitTransform = ({ scale, ...translation }: typeof IDENTITY) =>
    onCameraChange(transformCamera(region, scale, translation));
  const startGesture = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };
  const endGesture = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) {
      scheduleOnRN(commitTransform, transform.get());
    }
  };

  const pan = Gesture.Pan()
    .enabled(isInteractive)
    .minDistance(MIN_PAN_DISTANCE)
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set({ x: x + changeX, y: y + changeY, scale });
    })
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .enabled(isInteractive)
    .onStart(startGesture)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { x, y, scale } = transform.get();
      const factor = Math.min(maxScale, Math.max(minScale, scale * scaleChange)) / scale;
      // The point between the fingers stays where it is.
      transform.set({
        x: x * factor + (focalX - width / 2) * (1 - factor),
        y: y * factor + (focalY - height / 2) * (1 - factor),
        scale: scale * factor,
      });
    })
    .onEnd(endGesture);

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Simultaneous(pan, pinch), animatedStyle };
}
