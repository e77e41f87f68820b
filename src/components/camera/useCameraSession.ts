import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraHandle } from '@device/capture';
import { useAction } from '@hooks/queries/useMutations';
import { useDevice } from '@hooks/useServices';
import type { FrameShape } from '@models/cameraFrame';
import type { MediaKind, NewPhoto } from '@models/media';
import { describeError } from '@services/describeError';
import { type CameraPhoto, encodeCameraPhoto } from '@services/media/encodePhoto';

interface PhotoSeries {
  /** The photos that are already stored. */
  mediaIds: string[];
  maxCount: number;
}

export interface CameraOptions {
  kind: MediaKind;
  /** Keeps the camera open for several photos, and reviews only those with a defect. */
  series?: PhotoSeries;
  /** When it rejects, the photo stays on the screen with the error. */
  onCapture: (photo: NewPhoto) => unknown;
  onClose: () => void;
}

export interface CameraSession {
  cameraRef: RefObject<CameraHandle | null>;
  /** The photo that awaits the agent's decision. */
  pendingPhoto: CameraPhoto | null;
  errorMessage: string | undefined;
  isBusy: boolean;
  takePhoto: () => void;
  acceptPhoto: (photo: CameraPhoto) => void;
  discardPhoto: () => void;
}

export function useCameraSession(
  { kind, series, onCapture, onClose }: CameraOptions,
  shape: FrameShape,
): CameraSession {
  const { t } = useTranslation('capture');
  const { haptics } = useDevice();
  const cameraRef = useRef<CameraHandle>(null);
  const [pendingPhoto, setPendingPhoto] = useState<CameraPhoto | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  const discardPhoto = () => {
    setPendingPhoto(null);
    setErrorMessage(undefined);
  };

  const savePhoto = async (photo: CameraPhoto) => {
    const { content, thumbnail, qualityDefect } = photo;
    try {
      await onCapture({ kind, source: 'camera', content, thumbnail, qualityDefect });
    } catch (error) {
      setPendingPhoto(photo);
      setErrorMessage(describeError(error));
      return;
    }
    if (series && series.mediaIds.length + 1 < series.maxCount) {
      discardPhoto();
    } else {
      onClose();
    }
  };

  const capturePhoto = async (camera: CameraHandle) => {
    setErrorMessage(undefined);
    const photo = await encodeCameraPhoto(await camera.takePhoto(), shape);
    haptics.trigger(photo.qualityDefect ? 'warning' : 'impact');
    if (series && !photo.qualityDefect) {
      await savePhoto(photo);
    } else {
      setPendingPhoto(photo);
    }
  };

  const save = useAction(savePhoto);
  const capture = useAction(capturePhoto, { onError: () => setErrorMessage(t('captureFailed')) });
  return {
    cameraRef,
    pendingPhoto,
    errorMessage,
    isBusy: capture.isPending || save.isPending,
    takePhoto: () => cameraRef.current && capture.mutate(cameraRef.current),
    acceptPhoto: save.mutate,
    discardPhoto,
  };
}
