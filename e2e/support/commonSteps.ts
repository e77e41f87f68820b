import type { Phone } from './phone';

export function chooseOption(phone: Phone, name: string | RegExp): Promise<void> {
  return phone.page.getByRole('radio', { name }).click();
}

export function scrollToText(phone: Phone, text: string): Promise<void> {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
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
