import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import type { ImageProps } from '@device/image';

export function NativeImage({ uri, label, contentFit, style }: ImageProps): ReactNode {
  return (
    <Image
      source={uri}
      // The default policy writes the decrypted photo to a disk cache.
      cachePolicy="none"
      contentFit={contentFit}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={style}
    />
  );
}
