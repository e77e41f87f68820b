import { storedOperator } from '@db/repositories/profileRepository';
import type { Operator } from '@models/account';
import { useStoredValue } from './useLocalQuery';

/** Returns null while it loads. It arrives with the first pull, before any provider. */
export function useStoredOperator(): Operator | null {
  return useStoredValue(storedOperator).data ?? null;
}
