import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { Button, Text } from 'react-native';
import { useStore } from 'zustand';

import type {
  CameraViewProps,
  CaptureAdapters,
  SignaturePadProps,
  SourceBitmap,
} from '@device/capture';
import type { Size } from '@models/dimensions';
import type { PixelData } from '@models/imageQuality';
import type { DeviceControls, DeviceState } from './deviceControls';

type CameraScene = DeviceState['cameraScene'];

const SENSOR_SIZE = { width: 1944, height: 2592 };
export const PICKED_PHOTO_COUNT = 2;
const START_POINT = { x: 20, y: 20 };

/** Draws a checkerboard on the upper half. Its edges are soft in the blurry scene. */
export function buildScenePixels(scene: CameraScene, { width, height }: Size): PixelData {
  const data = new Uint8Array(width * height * 3);
  const backgroundLuminance = scene === 'dark' ? 30 : 220;
  const { sign, sin } = Math;
  data.fill(backgroundLuminance);
  for (let y = 0; y < height / 2; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const wave = sin(x / 9) * sin(y / 9);
      const darkness = ((scene === 'blurry' ? wave : sign(wave)) + 1) / 2;
      const offset = (y * width + x) * 3;
      data.fill(backgroundLuminance * (1 - 0.8 * darkness), offset, offset + 3);
    }
  }
  return { data, width, height, channelOrder: 'RGB' };
}

/** Its encoded content is text that states the size and the quality, such as "1600x1200 q70". */
export function createFakeBitmap(scene: CameraScene, size: Size = SENSOR_SIZE): SourceBitmap {
  const { width, height } = size;
  return {
    width,
    height,
    resize: async (newSize) => createFakeBitmap(scene, newSize),
    crop: async (rectangle) => createFakeBitmap(scene, rectangle),
    encodeJpeg: async (quality) =>
      Uint8Array.from(`${width}x${height} q${quality}`, (character) => character.charCodeAt(0)),
    readPixels: async () => buildScenePixels(scene, size),
    dispose: () => undefined,
  };
}

/** The torch lights a dark scene. */
export function applyTorch(scene: CameraScene, isTorchOn: boolean): CameraScene {
  return scene === 'dark' && isTorchOn ? 'sharp' : scene;
}

/** Calls onError while the simulated camera is faulty. */
export function useCameraFault(
  controls: DeviceControls,
  onError: CameraViewProps['onError'],
): void {
  const isFaulty = useStore(controls, (state) => state.cameraHardware === 'faulty');
  useEffect(() => {
    if (isFaulty) {
      onError(new Error('cameraHardware is faulty'));
    }
  }, [isFaulty, onError]);
}

function FakeSignaturePad({ ref, onChange }: SignaturePadProps): ReactNode {
  useImperativeHandle(ref, () => ({
    readBitmap: async () => createFakeBitmap('sharp'),
    clear: () => undefined,
  }));
  return (
    <>
      <Button title="Draw a dot" onPress={() => onChange([[START_POINT]])} />
      <Button
        title="Draw a signature"
        onPress={() => onChange([[START_POINT, { x: 200, y: 80 }]])}
      />
    </>
  );
}

export function createFakeCapture(controls: DeviceControls): CaptureAdapters {
  function FakeCameraView({
    ref,
    isActive,
    isTorchOn,
    onReady,
    onError,
  }: CameraViewProps): ReactNode {
    useCameraFault(controls, onError);
    useEffect(() => onReady({ hasTorch: true }), [onReady]);
    useImperativeHandle(ref, () => ({
      takePhoto: async () =>
        createFakeBitmap(applyTorch(controls.getState().cameraScene, isTorchOn)),
      focus: () => undefined,
    }));
    return <Text>{isActive ? 'Camera running' : 'Camera stopped'}</Text>;
  }

  return {
    CameraView: FakeCameraView,
    SignaturePad: FakeSignaturePad,
    pickPhotos: async (maxCount) =>
      Array.from(
        { length: Math.min(maxCount, PICKED_PHOTO_COUNT) },
        () => async () => createFakeBitmap('sharp'),
      ),
  };
}
