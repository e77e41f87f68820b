import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { LibraryPhotoBadge, QualityDefectBadge } from '@components/camera/PhotoBadges';
import { Badge } from '@components/ui/Badge';
import { SectionHeader } from '@components/ui/SectionHeader';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useIsNarrowWindow } from '@hooks/useBreakpoints';
import { CARD_ASPECT_RATIO } from '@models/cameraFrame';
import { IDENTITY_MEDIA_KINDS, listReviewMedia, type PackageReview } from '@models/review';
import { spacing } from '@theme/layout';
import { getMediaLabel } from '../reviewText';
import { ReviewPhoto, type ReviewPhotoProps } from './ReviewPhoto';

const PHOTO_GAP = 8;
const PORTRAIT_ASPECT_RATIO = 3 / 4;
const PORTFOLIO_ASPECT_RATIO = 4 / 3;
const MAX_TWO_COLUMN_PHOTO_COUNT = 4;
// Leaves part of a third photo in view, which shows that the row scrolls.
const OVERFLOW_HINT_WIDTH = 24;

function useContentWidth(): number {
  return useWindowDimensions().width - 2 * spacing.screenMargin;
}

export function DocumentsSection({ review }: { review: PackageReview }): ReactNode {
  const { t } = useTranslation('review');
  const photos = listReviewMedia(review, IDENTITY_MEDIA_KINDS);
  const pairWidth = useContentWidth() - PHOTO_GAP - (photos.length > 2 ? OVERFLOW_HINT_WIDTH : 0);
  const height = pairWidth / (PORTRAIT_ASPECT_RATIO + CARD_ASPECT_RATIO);
  return (
    <>
      <SectionHeader title={t('photos.documents')} detail={t('photos.zoomHint')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {photos.map((media) => {
          const aspectRatio = media.kind === 'nin_card' ? CARD_ASPECT_RATIO : PORTRAIT_ASPECT_RATIO;
          const size = { width: height * aspectRatio, height };
          return <CaptionedPhoto key={media.id} review={review} media={media} size={size} />;
        })}
      </ScrollView>
    </>
  );
}

export function PortfolioSection({ review }: { review: PackageReview }): ReactNode {
  const { t } = useTranslation('review');
  const photos = listReviewMedia(review, ['portfolio']);
  const columnCount = useIsNarrowWindow() || photos.length <= MAX_TWO_COLUMN_PHOTO_COUNT ? 2 : 3;
  const width = Math.floor((useContentWidth() + PHOTO_GAP) / columnCount) - PHOTO_GAP;
  const size = { width, height: width / PORTFOLIO_ASPECT_RATIO };
  return (
    <>
      <SectionHeader
        title={t('photos.portfolio')}
        detail={t('photos.count', { count: photos.length })}
      />
      <Row gap={PHOTO_GAP} align="flex-start" wraps>
        {photos.map((media) => (
          <CaptionedPhoto key={media.id} review={review} media={media} size={size} />
        ))}
      </Row>
    </>
  );
}

function CaptionedPhoto({ review, media, size }: ReviewPhotoProps): ReactNode {
  const { t } = useTranslation('review');
  return (
    <Column gap={6} style={{ width: size.width }}>
      <ReviewPhoto review={review} media={media} size={size} />
      <Row gap={4} wraps>
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.caption}>
          {getMediaLabel(media)}
        </Text>
        {review.changes?.addedMediaIds.includes(media.id) && (
          <Badge icon={Sparkles} color="info" label={t('photos.added')} />
        )}
        {media.qualityDefect && <QualityDefectBadge defect={media.qualityDefect} />}
        {media.source === 'library' && <LibraryPhotoBadge />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.screenMargin },
  stripContent: { gap: PHOTO_GAP, paddingHorizontal: spacing.screenMargin },
  caption: { width: '100%' },
});
