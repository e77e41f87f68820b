import { isValidPhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** A number copied from a contacts app can hold Unicode hyphens and invisible direction marks. */
export function removePhoneSeparators(input: string): string {
  return input.replace(/[\s()\u200e-\u2015\u202a-\u202e-]/g, '');
}

/** Accepts only +234 followed by 10 digits; separators are ignored. */
export function isValidPhone(input: string): boolean {
  const phone = removePhoneSeparators(input);
  return /^\+234\d{10}$/.test(phone) && isValidPhoneNumber(phone);
}

/** Returns the +234 form of a number that was typed another way, such as "0803 000 0142". */
export function suggestPhoneCorrection(input: string): string | null {
  const phone = parsePhoneNumberFromString(input, 'NG')?.number;
  return phone && isValidPhone(phone) && !isValidPhone(input) ? formatPhone(phone) : null;
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
