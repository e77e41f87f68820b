import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { type Screenshot, writeContactSheets } from './contactSheet';
import { expect, test as base } from './fixtures';
import type { Phone } from './phone';
import { scaleFonts } from './scaleFonts';

const STANDARD_SIZE = { width: 390, height: 844 };
const MAX_SETTLE_ATTEMPTS = 20;
// JPEG is faster to encode than PNG.
const SCREENSHOT_OPTIONS = { animations: 'disabled', type: 'jpeg', quality: 95 } as const;

const ALL_VARIANTS = [
  { name: 'light', colorScheme: 'light', size: STANDARD_SIZE, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', size: STANDARD_SIZE, fontScale: 1 },
  { name: 'large-text', colorScheme: 'dark', size: STANDARD_SIZE, fontScale: 1.3 },
  { name: 'small', colorScheme: 'light', size: { width: 320, height: 640 }, fontScale: 1 },
] as const;

type Variant = (typeof ALL_VARIANTS)[number];

// For example, VARIANTS=dark,small.
const variants = ALL_VARIANTS.filter(
  ({ name }) => process.env.VARIANTS?.split(',').includes(name) ?? true,
);

/** Resolves once two consecutive screenshots are equal, so that no transition is captured. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let previous = await page.screenshot(SCREENSHOT_OPTIONS);
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const current = await page.screenshot(SCREENSHOT_OPTIONS);
    if (current.equals(previous)) {
      break;
    }
    previous = current;
  }
  return previous;
}

async function applyVariant(page: Page, { colorScheme, size, fontScale }: Variant): Promise<void> {
  // Undone first, because the new size can select other text styles.
  await page.evaluate(scaleFonts, 1);
  await page.setViewportSize(size);
  await page.emulateMedia({ colorScheme });
  if (fontScale !== 1) {
    await page.evaluate(scaleFonts, fontScale);
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-160)}`),
    );
}

interface Fixtures {
  /** Adds the current screen, in each variant, to the contact sheets named after the test. */
  captureScreen: (phone: Phone, label: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  async captureScreen({}, provide, testInfo) {
    const sheets = variants.map((variant) => ({ variant, screenshots: [] as Screenshot[] }));
    await provide(async ({ page }, label) => {
      for (const { variant, screenshots } of sheets) {
        await applyVariant(page, variant);
        screenshots.push({ label, image: await takeSettledScreenshot(page) });
        if (variant.name === variant.colorScheme) {
          expect.soft(await listSeriousViolations(page), `${label}, ${variant.name}`).toEqual([]);
        }
      }
      await applyVariant(page, ALL_VARIANTS[0]);
    });
    for (const { variant, screenshots } of sheets) {
      await writeContactSheets(
        `${testInfo.title.replaceAll(' ', '-')}-${variant.name}`,
        screenshots,
        variant.size,
      );
    }
  },
});
