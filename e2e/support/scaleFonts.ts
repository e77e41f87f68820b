import type { TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/**
 * Applies the system font size setting, which a browser does not emulate. It runs in the page
 * through page.evaluate, so it cannot use a value from this module's scope.
 */
export async function scaleFonts(fontScale: number): Promise<void> {
  // react-native-web drops these two props, so they are read from the element's React fiber.
  function getMaxFontScale(element: HTMLElement): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  for (const { dataset, style } of document.querySelectorAll<HTMLElement>('[data-original-font]')) {
    Object.assign(style, JSON.parse(dataset.originalFont ?? ''));
    delete dataset.originalFont;
  }
  window.phone.setFontScale(fontScale);
  if (fontScale === 1) {
    return;
  }
  // The app renders its layout for fontScale before the next frame.
  await new Promise(requestAnimationFrame);

  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
  ];
  const scaledFonts = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxFontScale(element));
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    };
  });
  elements.forEach(({ dataset, style }, index) => {
    dataset.originalFont = JSON.stringify({
      fontSize: style.fontSize,
      lineHeight: style.lineHeight,
    });
    Object.assign(style, scaledFonts[index]);
  });
}
