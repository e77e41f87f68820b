import type { CaptureAdapters } from '@device/capture';
import { NativeCameraView } from './NativeCameraView';
import { NativeSignaturePad } from './NativeSignaturePad';
import { pickPhotos } from './photoPicker';

export const nativeCapture: CaptureAdapters = {
  CameraView: NativeCameraView,
  SignaturePad: NativeSignaturePad,
  pickPhotos,
};
