import type { Phone } from './phone';

export function chooseOption(phone: Phone, name: string | RegExp): Promise<void> {
  return phone.page.getByRole('radio', { name }).click();
}

export function scrollToText(phone: Phone, text: string): Promise<void> {
  return phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
