import { pbkdf2Async } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';
import { Appearance, Linking } from 'react-native';
import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { Crypto, HapticKind, Haptics, Links } from '@device/system';

const HAPTIC_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export const nativeCrypto: Crypto = {
  generateUuid: randomUUID,
  // expo-crypto's getRandomBytes uses Math.random in development builds.
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  async computeSha256(content) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(content));
    return bytesToHex(new Uint8Array(hash));
  },
  derivePasswordKey: async (password, salt, iterationCount) =>
    bytesToHex(await pbkdf2Async(sha256, password, salt, { c: iterationCount })),
};

export const nativeHaptics: Haptics = { trigger: (kind) => trigger(HAPTIC_TYPES[kind]) };

export const nativeLinks: Links = { openUrl: (url) => Linking.openURL(url) };

/** Makes the keyboard, the pickers and the text selection menu follow the app's theme setting. */
export function applyNativeTheme(theme: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
}
