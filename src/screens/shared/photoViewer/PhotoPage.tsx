import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { usePhotoUri } from '@hooks/queries/usePhotoUri';
import { useViews } from '@hooks/useServices';
import type { Size } from '@models/dimensions';
import type { EncodedPhoto } from '@models/media';
import { NO_ZOOM, type Zoom } from './viewerGeometry';

export interface ViewerPhoto {
  mediaId: string;
  label: string;
  quarterTurnCount: number;
}

interface PhotoPageProps {
  photo: ViewerPhoto;
  index: number;
  isCurrent: boolean;
  viewport: Size;
  zoom: SharedValue<Zoom>;
}

/** Shows the thumbnail at once. To save data, only the current photo loads at full size. */
export function PhotoPage({ photo, index, isCurrent, viewport, zoom }: PhotoPageProps): ReactNode {
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = isCurrent ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const { width, height } = viewport;
  const rotatedStyle = {
    ...(photo.quarterTurnCount % 2 ? { width: height, height: width } : viewport),
    transform: [{ rotate: `${photo.quarterTurnCount * 90}deg` }],
  };
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, viewport, { left: index * width }]}>
      <Animated.View style={zoomStyle}>
        <View style={rotatedStyle}>
          <PhotoLayer photo={photo} variant="thumbnail" />
          {isCurrent && <PhotoLayer photo={photo} variant="content" />}
        </View>
      </Animated.View>
    </View>
  );
}

interface PhotoLayerProps {
  photo: ViewerPhoto;
  variant: keyof EncodedPhoto;
}

function PhotoLayer({ photo, variant }: PhotoLayerProps): ReactNode {
  const { Image } = useViews();
  const { data: uri } = usePhotoUri(photo.mediaId, variant);
  return (
    <View aria-hidden={variant === 'thumbnail'} style={StyleSheet.absoluteFill}>
      {uri !== undefined && (
        <Image uri={uri} label={photo.label} contentFit="contain" style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: { width: '100%', height: '100%' },
});
