import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '@device/capture';
import { createSourceBitmap } from './bitmap';

// useCameraDevice returns undefined both while it loads and when the phone has no camera.
async function getBackCamera(): Promise<CameraDevice> {
  const device = (await VisionCamera.createDeviceFactory()).getDefaultCamera('back');
  if (!device) {
    throw new Error('no camera has position=back');
  }
  return device;
}

export function NativeCameraView({
  ref,
  label,
  shape,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const photoOutput = usePhotoOutput({
    // An inline object would recreate the output on each render.
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
    qualityPrioritization: shape === 'full' ? 'balanced' : 'quality',
  });

  useEffect(() => {
    getBackCamera().then(setDevice, onError);
  }, [onError]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
      try {
        return await createSourceBitmap(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
    focus(point) {
      if (isRunning && device?.supportsFocusMetering) {
        // A later tap cancels this request, which then rejects.
        cameraRef.current?.focusTo(point).catch(() => undefined);
      }
    },
  }));

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  // Setting any torchMode fails without a torch or a running session.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <Camera
        ref={cameraRef}
        device={device}
        outputs={[photoOutput]}
        isActive={isActive}
        torchMode={canSetTorch ? torchMode : undefined}
        // The device orientation is unreliable while the phone lies flat above a document.
        orientationSource="interface"
        resizeMode="cover"
        // Android's default SurfaceView does not support views that are layered above it.
        implementationMode="compatible"
        onStarted={() => {
          setIsRunning(true);
          onReady({ hasTorch: device.hasTorch });
        }}
        onStopped={() => setIsRunning(false)}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
