import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useViews } from '@hooks/useServices';
import { fitSize, type Size } from '@models/dimensions';
import type { CameraPhoto } from '@services/media/encodePhoto';
import { encodeJpegUri } from '@services/media/photos';
import { darkColors } from '@theme/colors';
import { radii, spacing } from '@theme/layout';

/** Covers its parent, whose size is bounds, with the photo as it will be stored. */
export function PhotoPreview({ photo, bounds }: { photo: CameraPhoto; bounds: Size }): ReactNode {
  const { t } = useTranslation('capture');
  const { Image } = useViews();
  const uri = useMemo(() => encodeJpegUri(photo.content), [photo]);
  const margin = 2 * spacing.screenMargin;
  const size = fitSize(photo.size, {
    width: bounds.width - margin,
    height: bounds.height - margin,
  });
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={[styles.frame, photo.qualityDefect && styles.defective]}>
        <Image uri={uri} label={t('photoTaken')} contentFit="cover" style={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: darkColors.background,
  },
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: darkColors.success,
  },
  defective: { borderColor: darkColors.warning },
});
