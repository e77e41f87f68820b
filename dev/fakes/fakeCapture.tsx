// SCAFFOLD
import type { CaptureAdapters } from '@device/capture';
import type { DeviceControls } from './deviceControls';

export function createFakeCapture(_controls: DeviceControls): CaptureAdapters {
  return {};
}
