import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the font scale, which is how much text fits on a line. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
