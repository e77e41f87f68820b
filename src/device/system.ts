import type { Observable } from 'rxjs';

export interface LifecycleState {
  isForeground: boolean;
  /** Epoch milliseconds. */
  changedAt: number;
}

export interface AppLifecycle {
  /**
   * Emits the current value on subscription, then each change. Android, unlike iOS, reports the
   * background while a permission dialog or the photo picker is open.
   */
  state$: Observable<LifecycleState>;
}

export interface Crypto {
  generateUuid(): string;
  generateRandomBytes(byteCount: number): Uint8Array;
  /** Resolves the digest in lower-case hexadecimal. */
  computeSha256(content: Uint8Array): Promise<string>;
  /** Resolves 32 bytes of PBKDF2-HMAC-SHA256 in lower-case hexadecimal. */
  derivePasswordKey(password: string, salt: Uint8Array, iterationCount: number): Promise<string>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  trigger(kind: HapticKind): void;
}

export interface Links {
  /** Rejects when no installed app handles url. */
  openUrl(url: string): Promise<void>;
}
