import { useDebounce } from './useDebounce';

const TYPING_DELAY_MS = 250;

/** Returns the text to send to the server: trimmed, and unchanged until typing pauses. */
export function useSearchText(typedText: string): string {
  return useDebounce(typedText.trim(), TYPING_DELAY_MS);
}
