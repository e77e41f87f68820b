import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ViewablePhoto } from '@components/domain/ViewablePhoto';
import { Icon } from '@components/ui/Icon';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import type { Size } from '@models/dimensions';
import {
  IDENTITY_MEDIA_KINDS,
  listReviewMedia,
  type PackageReview,
  type ReviewMedia,
} from '@models/review';
import { radii } from '@theme/layout';
import { createThemedStyles } from '@theme/theme';
import { getMediaLabel } from '../reviewText';

export interface ReviewPhotoProps {
  review: PackageReview;
  media: ReviewMedia;
  size: Size;
}

/** A thumbnail that opens the viewer on all of the package's photos. */
export function ReviewPhoto({ review, media, size }: ReviewPhotoProps): ReactNode {
  const { t } = useTranslation('review');
  const styles = useStyles();
  if (!media.isUploaded) {
    return (
      <Column gap={4} align="center" justify="center" style={[styles.frame, styles.missing, size]}>
        <Icon icon={CloudUpload} color="textTertiary" />
        <Text variant="caption" color="textTertiary" align="center">
          {t('uploads.waiting')}
        </Text>
      </Column>
    );
  }
  const gallery = listReviewMedia(review, [...IDENTITY_MEDIA_KINDS, 'portfolio', 'signature'])
    .filter(({ isUploaded }) => isUploaded)
    .map((item) => ({ mediaId: item.id, label: getMediaLabel(item) }));
  return (
    <ViewablePhoto
      gallery={gallery}
      mediaId={media.id}
      label={getMediaLabel(media)}
      // A NIN slip is wider than a card, and cropping could hide its face or number.
      contentFit={media.kind === 'nin_card' ? 'contain' : 'cover'}
      style={[styles.frame, size]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radii.input, borderWidth: 1, borderColor: colors.border },
  missing: { padding: 4, borderStyle: 'dashed', borderColor: colors.textTertiary },
}));
