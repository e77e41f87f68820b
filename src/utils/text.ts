// The Hausa hooked letters have no Unicode decomposition.
const HOOKED_LETTERS: Record<string, string> = { ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y' };

/** Removes case and diacritics, so that "Ọláyínká" equals "olayinka". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ɓɗƙƴ]/g, (letter) => HOOKED_LETTERS[letter] ?? letter);
}

/** Whether any of values contains searchText, ignoring case and diacritics. */
export function matchesSearch(searchText: string, ...values: string[]): boolean {
  const term = foldText(searchText.trim());
  return values.some((value) => foldText(value).includes(term));
}

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
