import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Photo } from '@components/domain/Photo';
import { Touchable } from '@components/ui/Touchable';
import { darkColors } from '@theme/colors';
import { radii, spacing } from '@theme/layout';
import type { ViewerPhoto } from './PhotoPage';

const ITEM_SIZE = 56;

interface ThumbnailStripProps {
  photos: ViewerPhoto[];
  currentIndex: number;
  onSelect: (index: number) => void;
}

export function ThumbnailStrip({ photos, currentIndex, onSelect }: ThumbnailStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();

  useEffect(() => {
    const itemCenterX = spacing.screenMargin + (currentIndex + 0.5) * ITEM_SIZE;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, itemCenterX - width / 2) });
  }, [currentIndex, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map(({ mediaId, label }, index) => (
        <Touchable
          key={mediaId}
          role="radio"
          aria-label={label}
          aria-checked={index === currentIndex}
          onPress={() => onSelect(index)}
          style={[styles.item, index === currentIndex && styles.currentItem]}
        >
          <Photo mediaId={mediaId} label={label} style={styles.photo} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screenMargin },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.screenMargin },
  item: {
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.input,
    borderColor: 'transparent',
  },
  currentItem: { borderColor: darkColors.primary },
  photo: { flex: 1, borderRadius: 10 },
});
