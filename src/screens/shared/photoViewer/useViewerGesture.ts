import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@theme/layout';
import {
  getSwipeStep,
  NO_ZOOM,
  scaleZoom,
  translateZoom,
  type ViewerLayout,
  type Zoom,
} from './viewerGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
export const VIEWER_TIMING = { duration: MOTION_DURATION_MS };

interface ViewerGestureOptions {
  zoom: SharedValue<Zoom>;
  /** The index of the visible photo; fractional during a swipe. */
  position: SharedValue<number>;
  layout: ViewerLayout;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
}

/** Pinch and double tap zoom. A drag pans a zoomed photo, and otherwise swipes to another. */
export function useViewerGesture({
  zoom,
  position,
  layout,
  index,
  photoCount,
  onIndexChange,
}: ViewerGestureOptions): ComposedGesture {
  const { width, height } = layout.viewport;

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focalPoint = { x: focalX - width / 2, y: focalY - height / 2 };
    zoom.set(scaleZoom(zoom.get(), scaleChange, focalPoint, layout));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x, y }) => {
      const focalPoint = { x: x - width / 2, y: y - height / 2 };
      const target =
        zoom.get().scale > 1 ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, focalPoint, layout);
      zoom.set(withTiming(target, VIEWER_TIMING));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (zoom.get().scale > 1) {
        zoom.set(translateZoom(zoom.get(), { x: changeX, y: changeY }, layout));
      } else if (numberOfPointers === 1) {
        position.set(position.get() - changeX / width);
      }
    })
    .onEnd(({ velocityX }) => {
      const translationX = (index - position.get()) * width;
      const step = translationX === 0 ? 0 : getSwipeStep(translationX, velocityX, width);
      const targetIndex = clamp(index + step, 0, photoCount - 1);
      position.set(withTiming(targetIndex, VIEWER_TIMING));
      scheduleOnRN(onIndexChange, targetIndex);
    });

  return Gesture.Simultaneous(pinch, pan, doubleTap);
}
