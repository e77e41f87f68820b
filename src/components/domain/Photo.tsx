import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@components/ui/Icon';
import { usePhotoUri } from '@hooks/queries/usePhotoUri';
import { useViews } from '@hooks/useServices';
import type { EncodedPhoto } from '@models/media';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';

interface PhotoProps {
  mediaId: string;
  label: string;
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
  variant?: keyof EncodedPhoto;
  contentFit?: 'cover' | 'contain';
}

/** A stored photo, from the device or else from the server. */
export function Photo({
  mediaId,
  label,
  style,
  variant = 'thumbnail',
  contentFit = 'cover',
}: PhotoProps): ReactNode {
  const { t } = useTranslation();
  const { Image } = useViews();
  const styles = useStyles();
  const { data: uri, isError } = usePhotoUri(mediaId, variant);
  return (
    <View style={[styles.frame, style]}>
      {uri !== undefined && (
        <Image uri={uri} label={label} contentFit={contentFit} style={styles.image} />
      )}
      {isError && (
        <View accessible role="img" aria-label={t('photoUnavailable', { label })}>
          <Icon icon={ImageOff} color="textTertiary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
