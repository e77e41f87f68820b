import { foldText } from './text';

/** Whether any of values contains searchText, ignoring case and diacritics. */
export function matchesSearch(searchText: string, ...values: string[]): boolean {
  const term = foldText(searchText.trim());
  return values.some((value) => foldText(value).includes(term));
}
