import type { Observable } from 'rxjs';

export interface LifecycleState {
  isForeground: boolean;
  /** Epoch milliseconds. */
  changedAt: number;
}

export interface AppLifecycle {
  /** Emits the current value on subscription, then each change. A system dialog is no change. */
  state$: Observable<LifecycleState>;
}

export interface Crypto {
  generateUuid(): string;
  generateRandomBytes(byteCount: number): Uint8Array;
  /** Resolves the digest in lower-case hexadecimal. */
  computeSha256(content: Uint8Array): Promise<string>;
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  trigger(kind: HapticKind): void;
}

export interface Links {
  /** Rejects when no installed app handles url. */
  openUrl(url: string): Promise<void>;
}
