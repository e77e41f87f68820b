import { act, render } from '@testing-library/react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import { NativeCameraView } from './NativeCameraView';

jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
  VisionCamera: { createDeviceFactory: jest.fn() },
}));

const getCameraProps = () => jest.mocked(Camera).mock.lastCall[0];

async function renderCamera(device, onError = jest.fn()) {
  jest
    .mocked(VisionCamera.createDeviceFactory)
    .mockResolvedValue({ getDefaultCamera: () => device });
  render(
    <NativeCameraView shape="card" isActive isTorchOn onReady={jest.fn()} onError={onError} />,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
}

it('reports a phone without a back camera', async () => {
  const onError = jest.fn();

  await renderCamera(undefined, onError);

  expect(onError).toHaveBeenCalledWith(new Error('no camera has position=back'));
});

it('sets no torchMode before the session runs', async () => {
  await renderCamera({ hasTorch: true });

  expect(getCameraProps().torchMode).toBeUndefined();
});

it.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch=%p, sets torchMode=%p on a running session', async (hasTorch, expectedMode) => {
  await renderCamera({ hasTorch });

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe(expectedMode);
});
