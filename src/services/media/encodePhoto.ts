/** Turns bitmaps into stored photos. Encoding from pixels leaves no EXIF data. */
import type { Bitmap, SourceBitmap } from '@device/capture';
import { computeCropRectangle, type FrameShape, isDocumentShape } from '@models/cameraFrame';
import { limitLongEdge, type Size } from '@models/dimensions';
import { ANALYSIS_LONG_EDGE_PX, detectQualityDefect } from '@models/imageQuality';
import { type EncodedPhoto, PHOTO_LONG_EDGE_PX, type QualityDefect } from '@models/media';

const THUMBNAIL_LONG_EDGE_PX = 400;
const JPEG_QUALITY = 70;

export interface CameraPhoto extends EncodedPhoto {
  size: Size;
  qualityDefect: QualityDefect | null;
}

function downscaleBitmap(bitmap: Bitmap, longEdgePx: number): Promise<Bitmap> {
  return bitmap.resize(limitLongEdge(bitmap, longEdgePx));
}

/** Halves the size at each level, because Android's bilinear filter aliases at larger ratios. */
async function buildPyramid(bitmap: Bitmap) {
  const full = await downscaleBitmap(bitmap, PHOTO_LONG_EDGE_PX);
  const analysis = await downscaleBitmap(full, ANALYSIS_LONG_EDGE_PX);
  const thumbnail = await downscaleBitmap(analysis, THUMBNAIL_LONG_EDGE_PX);
  return { full, analysis, thumbnail };
}

async function encodePyramid(pyramid: { full: Bitmap; thumbnail: Bitmap }): Promise<EncodedPhoto> {
  return {
    content: await pyramid.full.encodeJpeg(JPEG_QUALITY),
    thumbnail: await pyramid.thumbnail.encodeJpeg(JPEG_QUALITY),
  };
}

/** Compresses source, then disposes of it. */
export async function encodePhoto(source: SourceBitmap): Promise<EncodedPhoto> {
  try {
    return await encodePyramid(await buildPyramid(source));
  } finally {
    source.dispose();
  }
}

/** Crops source to a document's frame, compresses it and checks it, then disposes of it. */
export async function encodeCameraPhoto(
  source: SourceBitmap,
  shape: FrameShape,
): Promise<CameraPhoto> {
  try {
    const pyramid = await buildPyramid(
      isDocumentShape(shape) ? await source.crop(computeCropRectangle(shape, source)) : source,
    );
    return {
      ...(await encodePyramid(pyramid)),
      size: { width: pyramid.full.width, height: pyramid.full.height },
      qualityDefect: detectQualityDefect(await pyramid.analysis.readPixels(), shape),
    };
  } finally {
    source.dispose();
  }
}
