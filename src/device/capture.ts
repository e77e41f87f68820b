import type { ComponentType, Ref } from 'react';

import type { FrameShape } from '@models/cameraFrame';
import type { Point, Rectangle, Size } from '@models/dimensions';
import type { PixelData } from '@models/imageQuality';
import type { Stroke } from '@models/signature';

/** An upright image in memory. It carries no metadata and is never written to a file. */
export interface Bitmap extends Size {
  resize(size: Size): Promise<Bitmap>;
  crop(rectangle: Rectangle): Promise<Bitmap>;
  /** quality is from 0 to 100. */
  encodeJpeg(quality: number): Promise<Uint8Array>;
  readPixels(): Promise<PixelData>;
}

export interface SourceBitmap extends Bitmap {
  /** Frees this bitmap and every bitmap that was derived from it. */
  dispose(): void;
}

export interface CameraHandle {
  takePhoto(): Promise<SourceBitmap>;
  /** point is in the view's coordinates. It is ignored when the camera cannot focus. */
  focus(point: Point): void;
}

/** The back camera's preview. It fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  label: string;
  shape: FrameShape;
  isActive: boolean;
  isTorchOn: boolean;
  onReady: (capabilities: { hasTorch: boolean }) => void;
  /** Called when the camera is missing or has failed. */
  onError: (error: Error) => void;
}

export interface SignaturePadHandle {
  /** Resolves the ink on a white background. */
  readBitmap(): Promise<SourceBitmap>;
  clear(): void;
}

/** A white drawing surface. It fills its parent. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  /** Called after each stroke with all the strokes so far. */
  onChange: (strokes: Stroke[]) => void;
}

/** Decodes one picked photo. The photos are decoded one at a time to bound memory use. */
export type BitmapLoader = () => Promise<SourceBitmap>;

export interface CaptureAdapters {
  CameraView: ComponentType<CameraViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Opens the system photo picker. Resolves an empty list when the user cancels. */
  pickPhotos(maxCount: number): Promise<BitmapLoader[]>;
}
