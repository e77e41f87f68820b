import { pbkdf2 } from '@noble/hashes/pbkdf2';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, randomBytes } from '@noble/hashes/utils';

import type { Biometrics } from '@device/biometrics';
import type { Permissions } from '@device/permissions';
import type { Crypto, Links } from '@device/system';
import type { DeviceControls } from './deviceControls';

export const fakeCrypto: Crypto = {
  generateUuid: () => crypto.randomUUID(),
  generateRandomBytes: randomBytes,
  computeSha256: async (content) => bytesToHex(sha256(content)),
  // One iteration keeps sign-in fast in tests.
  derivePasswordKey: async (password, salt) => bytesToHex(pbkdf2(sha256, password, salt, { c: 1 })),
};

export function createFakeLinks(controls: DeviceControls): Links {
  return {
    openUrl: async (url) =>
      controls.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] })),
  };
}

/** A request for a `denied` permission succeeds, as when the user accepts the system dialog. */
export function createFakePermissions(controls: DeviceControls): Permissions {
  return {
    check: async (name) => controls.getState().permissions[name],
    async request(name) {
      const { permissions } = controls.getState();
      const status = permissions[name] === 'denied' ? 'granted' : permissions[name];
      controls.setState({ permissions: { ...permissions, [name]: status } });
      return status;
    },
    openSettings: () => createFakeLinks(controls).openUrl('app-settings:'),
  };
}

export function createFakeBiometrics(controls: DeviceControls): Biometrics {
  const getOutcome = async () => controls.getState().biometricOutcome;
  return {
    isAvailable: async () => (await getOutcome()) !== 'unavailable',
    enroll: getOutcome,
    authenticate: getOutcome,
    unenroll: () => Promise.resolve(),
  };
}
