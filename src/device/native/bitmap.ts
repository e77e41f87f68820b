import { type Image, Images } from 'react-native-nitro-image';

import type { Bitmap, SourceBitmap } from '@device/capture';
import type { PixelData } from '@models/imageQuality';

async function readPixels(image: Image): Promise<PixelData> {
  const { buffer, width, height, pixelFormat } = await image.toRawPixelDataAsync();
  if (pixelFormat === 'unknown') {
    throw new Error('pixelFormat is unknown; expected 8-bit RGB channels');
  }
  return { data: new Uint8Array(buffer), width, height, channelOrder: pixelFormat };
}

/** Adds image, and each image that is derived from it, to allocatedImages. */
function wrapImage(image: Image, allocatedImages: Image[]): Bitmap {
  allocatedImages.push(image);
  return {
    width: image.width,
    height: image.height,
    resize: async ({ width, height }) =>
      wrapImage(await image.resizeAsync(width, height), allocatedImages),
    crop: async ({ x, y, width, height }) =>
      wrapImage(await image.cropAsync(x, y, x + width, y + height), allocatedImages),
    encodeJpeg: async (quality) =>
      new Uint8Array((await image.toEncodedImageDataAsync('jpg', quality)).buffer),
    readPixels: () => readPixels(image),
  };
}

/** Takes ownership of image. rotationDegrees is clockwise. */
export async function createSourceBitmap(image: Image, rotationDegrees = 0): Promise<SourceBitmap> {
  // On iOS, crop ignores the orientation flag; a resize redraws the pixels upright.
  const uprightImage =
    rotationDegrees === 0
      ? await image.resizeAsync(image.width, image.height)
      : await image.rotateAsync(rotationDegrees);
  // On Android, an unchanged copy shares its source's pixels, so all are disposed of together.
  const allocatedImages = [image];
  return {
    ...wrapImage(uprightImage, allocatedImages),
    dispose: () => allocatedImages.forEach((allocatedImage) => allocatedImage.dispose()),
  };
}

export async function decodeBitmap(
  content: Uint8Array,
  rotationDegrees = 0,
): Promise<SourceBitmap> {
  // The decoder reads the size and the format from buffer and ignores the other fields.
  const image = await Images.loadFromEncodedImageDataAsync({
    buffer: content.slice().buffer,
    width: 0,
    height: 0,
    imageFormat: 'jpg',
  });
  return createSourceBitmap(image, rotationDegrees);
}
