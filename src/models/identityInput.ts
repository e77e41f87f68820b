/** Converts between what the agent types and the stored Identity fields. */

export const CAC_PREFIXES = ['RC', 'BN'] as const;
export type CacPrefix = (typeof CAC_PREFIXES)[number];

const DOB_DIGIT_COUNT = 8;

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns YYYY-MM-DD once the day, month and year are typed; until then, the digits so far. */
export function parseDobInput(text: string): string {
  // A pasted date can omit leading zeros, as in 4/11/1991.
  const paddedText = text.replace(/\b(\d)(?=[/.-])/g, '0$1');
  const digits = extractDigits(paddedText).slice(0, DOB_DIGIT_COUNT);
  return digits.length === DOB_DIGIT_COUNT
    ? `${digits.slice(4)}-${digits.slice(2, 4)}-${digits.slice(0, 2)}`
    : digits;
}

export function isDobFullyTyped(dob: string): boolean {
  return extractDigits(dob).length === DOB_DIGIT_COUNT;
}

/** "04 / 11 / 1991", or as much of it as was typed */
export function formatDobInput(dob: string): string {
  const digits = dob.split('-').reverse().join('');
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)].filter(Boolean).join(' / ');
}

/** Reads forms such as "rc 123456" and "R.C. No. 123456". It never guesses the prefix. */
export function parseCacInput(text: string): { prefix: CacPrefix | null; digits: string } {
  const letters = text.toUpperCase().replace(/[^A-Z]/g, '');
  return {
    prefix: CAC_PREFIXES.find((prefix) => letters.startsWith(prefix)) ?? null,
    digits: extractDigits(text),
  };
}
