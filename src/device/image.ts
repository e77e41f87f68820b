import type { ImageStyle, StyleProp } from 'react-native';

/** An image that is never written to a disk cache. */
export interface ImageProps {
  /** A `data:` URI. */
  uri: string;
  label: string;
  contentFit: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
}
