import { useNavigation } from '@react-navigation/native';

import { usePermission } from '@hooks/usePermission';
import type { MediaKind } from '@models/media';

export type CameraBlocker = 'blocked' | 'unavailable';

interface PackageCamera {
  /** Null also when the permission can still be requested, which the camera screen does. */
  blocker: CameraBlocker | null;
  open: (kind: MediaKind) => void;
}

export function usePackageCamera(packageId: string): PackageCamera {
  const navigation = useNavigation();
  const { status } = usePermission('camera');
  return {
    blocker: status === 'blocked' || status === 'unavailable' ? status : null,
    open: (kind) => navigation.navigate('Camera', { packageId, kind }),
  };
}
