// SCAFFOLD
import type { DeviceControls } from '@dev/fakes/deviceControls';
import type { CaptureAdapters } from '@device/capture';

export function createPreviewCapture(_controls: DeviceControls): CaptureAdapters {
  return {};
}
