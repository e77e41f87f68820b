// SCAFFOLD
import type { CaptureAdapters } from '@device/capture';

export const nativeCapture: CaptureAdapters = {};
