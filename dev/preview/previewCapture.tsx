import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { DeviceControls } from '@dev/fakes/deviceControls';
import { applyTorch, PICKED_PHOTO_COUNT, useCameraFault } from '@dev/fakes/fakeCapture';
import type { CameraViewProps, CaptureAdapters } from '@device/capture';
import { copyCanvasBitmap, FILL_PARENT, getContext } from './capture/canvasBitmap';
import { PreviewSignaturePad } from './capture/PreviewSignaturePad';
import { drawScene, SCENE_SIZE } from './capture/scenes';

const SCENE_FILTERS = { sharp: 'none', blurry: 'blur(7px)', dark: 'brightness(0.14)' };

export function createPreviewCapture(controls: DeviceControls): CaptureAdapters {
  let photoCount = 0;

  function PreviewCameraView({
    ref,
    label,
    shape,
    isTorchOn,
    onReady,
    onError,
  }: CameraViewProps): ReactNode {
    useCameraFault(controls, onError);
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const [sceneIndex, setSceneIndex] = useState(photoCount);
    const scene = useMemo(() => drawScene(shape, label, sceneIndex), [label, sceneIndex, shape]);
    const condition = useStore(controls, (state) => applyTorch(state.cameraScene, isTorchOn));

    useEffect(() => {
      const context = getContext(canvasRef.current);
      context.filter = SCENE_FILTERS[condition];
      context.drawImage(scene, 0, 0);
      onReady({ hasTorch: true });
    }, [condition, onReady, scene]);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        photoCount += 1;
        setSceneIndex(photoCount);
        return copyCanvasBitmap(getContext(canvasRef.current).canvas);
      },
      focus: () => undefined,
    }));

    return (
      <canvas ref={canvasRef} role="img" aria-label={label} style={FILL_PARENT} {...SCENE_SIZE} />
    );
  }

  async function loadPickedPhoto() {
    photoCount += 1;
    return copyCanvasBitmap(drawScene('full', '', photoCount));
  }

  return {
    CameraView: PreviewCameraView,
    SignaturePad: PreviewSignaturePad,
    pickPhotos: async (maxCount) =>
      Array.from({ length: Math.min(maxCount, PICKED_PHOTO_COUNT) }, () => loadPickedPhoto),
  };
}
