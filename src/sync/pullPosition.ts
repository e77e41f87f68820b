import { defineStoredValue } from '@db/repositories/storedValueRepository';

export interface PullPosition {
  cursor: string;
  epoch: string | null;
  /** Why the current pull started again; null once its last page has been applied. */
  restartCause: 'scope_changed' | 'server_restored' | null;
}

export const storedPullPosition = defineStoredValue<PullPosition>('pullPosition', {
  cursor: '',
  epoch: null,
  restartCause: null,
});
