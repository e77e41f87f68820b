import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { usePhotoAspectRatio } from '@hooks/queries/usePhotoAspectRatio';
import { fitSize } from '@models/dimensions';
import { PhotoPage, type ViewerPhoto } from './PhotoPage';
import { useViewerGesture, VIEWER_TIMING } from './useViewerGesture';
import { NO_ZOOM } from './viewerGeometry';

interface PhotoPagerProps {
  photos: ViewerPhoto[];
  currentPhoto: ViewerPhoto;
  onIndexChange: (index: number) => void;
}

export function PhotoPager({ photos, currentPhoto, onIndexChange }: PhotoPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const viewport = { width, height };
  const { mediaId, quarterTurnCount } = currentPhoto;
  const aspectRatio = usePhotoAspectRatio(mediaId) ?? 1;
  const rotatedAspectRatio = quarterTurnCount % 2 ? 1 / aspectRatio : aspectRatio;
  const photoSize = fitSize({ width: rotatedAspectRatio, height: 1 }, viewport);

  const index = photos.indexOf(currentPhoto);
  const position = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);
  const gesture = useViewerGesture({
    zoom,
    position,
    layout: { viewport, photo: photoSize },
    index,
    photoCount: photos.length,
    onIndexChange,
  });
  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));

  useEffect(() => {
    position.set(withTiming(index, VIEWER_TIMING));
    zoom.set(NO_ZOOM);
  }, [index, position, quarterTurnCount, zoom]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.viewport}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, trackStyle]}>
          {photos.map(
            (photo, photoIndex) =>
              Math.abs(photoIndex - index) <= 1 && (
                <PhotoPage
                  key={photo.mediaId}
                  photo={photo}
                  index={photoIndex}
                  isCurrent={photoIndex === index}
                  viewport={viewport}
                  zoom={zoom}
                />
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
