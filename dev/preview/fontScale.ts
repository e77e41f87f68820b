import { Dimensions } from 'react-native';

/**
 * Returns a function that sets the fontScale of useWindowDimensions, which is always 1 in a
 * browser. Call this before the first render, so that its listener runs before the app's.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
  let currentFontScale = 1;
  Dimensions.addEventListener('change', ({ window: metrics }) => {
    metrics.fontScale = currentFontScale;
  });
  return (fontScale) => {
    if (fontScale !== currentFontScale) {
      currentFontScale = fontScale;
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  };
}
