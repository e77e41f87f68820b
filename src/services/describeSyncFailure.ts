import { formatTime } from '@i18n/format';
import { i18n } from '@i18n/i18n';
import { sync } from '@i18n/locales/en/sync';
import type { SyncFailure } from '@models/queue';

function isKnownCode(code: string): code is keyof typeof sync.failures {
  return code in sync.failures;
}

/** Returns a sentence for the agent. isRefused tells a rejected item from a temporary failure. */
export function describeSyncFailure({ code, at }: SyncFailure, isRefused: boolean): string {
  const defaultCode = isRefused ? 'invalid_input' : 'unavailable';
  return i18n.t(`failures.${isKnownCode(code) ? code : defaultCode}`, {
    ns: 'sync',
    time: formatTime(at),
  });
}
