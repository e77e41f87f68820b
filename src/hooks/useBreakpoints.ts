import { useWindowDimensions } from 'react-native';

import type { Size } from '@models/dimensions';
import { NARROW_TEXT_WIDTH, SHORT_TEXT_HEIGHT } from '@theme/layout';

/** Returns the window size divided by the font scale, which is how much text fits in it. */
export function useTextArea(): Size {
  const { width, height, fontScale } = useWindowDimensions();
  return { width: width / fontScale, height: height / fontScale };
}

/** True on a small phone, and on any phone whose font scale leaves as little room for text. */
export function useIsNarrowWindow(): boolean {
  return useTextArea().width < NARROW_TEXT_WIDTH;
}

/** The vertical counterpart of useIsNarrowWindow. */
export function useIsShortWindow(): boolean {
  return useTextArea().height < SHORT_TEXT_HEIGHT;
}
