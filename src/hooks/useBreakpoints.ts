import { useWindowDimensions } from 'react-native';

import { NARROW_TEXT_WIDTH, SHORT_TEXT_HEIGHT } from '@theme/layout';
import { useTextWidth } from './useTextWidth';

/** True on a small phone, and on any phone whose font scale leaves as little room for text. */
export function useIsNarrowWindow(): boolean {
  return useTextWidth() < NARROW_TEXT_WIDTH;
}

/** The vertical counterpart of useIsNarrowWindow. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_TEXT_HEIGHT;
}
