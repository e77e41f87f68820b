import { expect } from '@playwright/test';

import type { Phone } from './phone';

export function chooseOption(phone: Phone, name: string | RegExp): Promise<void> {
  return phone.page.getByRole('radio', { name }).click();
}

export function scrollToText(phone: Phone, text: string): Promise<void> {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

/** Scrolls a virtualized list until it has rendered the button. */
export async function scrollToButton(phone: Phone, name: string): Promise<void> {
  await phone.page.mouse.move(195, 600);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 400);
    await expect(phone.getButton(name)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

/** Keeps a console error that the test provokes, and that contains text, from failing it. */
export function ignoreConsoleError(phone: Phone, text: string): Promise<void> {
  return phone.page.evaluate((ignoredText) => {
    const logError = console.error;
    console.error = (...values) => {
      if (!values.some((value) => String(value).includes(ignoredText))) {
        logError(...values);
      }
    };
  }, text);
}
