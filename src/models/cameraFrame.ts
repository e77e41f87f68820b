/** The outline that the camera shows, and the part of the photo that it stands for. */
import { fitSize, type Rectangle, type Size } from './dimensions';

export type DocumentShape = 'card' | 'strip' | 'page';
/** `full` has no outline. */
export type FrameShape = DocumentShape | 'face' | 'full';

/** The coordinate space of FRAMES. It has the sensor's aspect ratio. */
export const VIEWFINDER_SIZE: Size = { width: 300, height: 400 };

/** ISO/IEC 7810 ID-1, the format of a NIN card. */
export const CARD_ASPECT_RATIO = 1.586;

// The preview and the photo can differ slightly in their field of view.
const CROP_MARGIN_RATIO = 0.1;

function centerFrame(width: number, aspectRatio: number): Rectangle {
  const height = width / aspectRatio;
  return {
    x: (VIEWFINDER_SIZE.width - width) / 2,
    y: (VIEWFINDER_SIZE.height - height) / 2,
    width,
    height,
  };
}

export const FRAMES: Record<Exclude<FrameShape, 'full'>, Rectangle> = {
  card: centerFrame(268, CARD_ASPECT_RATIO),
  strip: centerFrame(272, 2.3),
  page: centerFrame(252, 0.707),
  face: centerFrame(196, 0.76),
};

export function isDocumentShape(shape: FrameShape): shape is DocumentShape {
  return shape !== 'face' && shape !== 'full';
}

/** Returns the pixels under the frame and its margin, for a photo that covers the viewfinder. */
export function computeCropRectangle(shape: DocumentShape, photoSize: Size): Rectangle {
  const pixelsPerUnit = fitSize(VIEWFINDER_SIZE, photoSize).width / VIEWFINDER_SIZE.width;
  const scale = pixelsPerUnit * (1 + CROP_MARGIN_RATIO);
  const width = Math.min(photoSize.width, Math.round(FRAMES[shape].width * scale));
  const height = Math.min(photoSize.height, Math.round(FRAMES[shape].height * scale));
  return {
    x: Math.floor((photoSize.width - width) / 2),
    y: Math.floor((photoSize.height - height) / 2),
    width,
    height,
  };
}
