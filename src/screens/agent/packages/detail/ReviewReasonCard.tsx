import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@components/ui/Badge';
import { Card } from '@components/ui/Card';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import type { MediaKind } from '@models/media';
import type { PackageRecord, PackageStep } from '@models/package';
import { sortSteps } from '@models/packageSummary';
import { PhotoButton } from './PhotoButton';

const STEPS_BY_MEDIA_KIND: Partial<Record<MediaKind, PackageStep>> = {
  bvn_slip: 'documents',
  nin_card: 'documents',
  cac_doc: 'documents',
  profile: 'profile',
  portfolio: 'portfolio',
  signature: 'consent',
};
const MAX_HEADLINE_LENGTH = 40;
const MAX_PHOTO_COUNT = 3;

/** The reason for a return or a rejection, with the steps to fix and their photos. */
export function ReviewReasonCard({ record }: { record: PackageRecord }): ReactNode {
  const { t } = useTranslation(['packages', 'common']);
  const reason = record.reviewReason ?? '';
  const steps = record.state === 'returned' ? sortSteps(record.reviewSteps) : [];
  const photos = steps.flatMap((step) =>
    record.media.filter(({ kind }) => STEPS_BY_MEDIA_KIND[kind] === step),
  );
  const isHeadline = reason.length <= MAX_HEADLINE_LENGTH;
  const isPhotoInline = isHeadline && photos.length === 1;
  const photoButtons = photos.slice(0, MAX_PHOTO_COUNT).map((photo) => (
    <View key={photo.id} style={styles.photo}>
      <PhotoButton photo={photo} gallery={photos} aspectRatio={1.4} />
    </View>
  ));
  return (
    <Card>
      <Row>
        <Column gap={8} fills>
          <Column gap={2}>
            <Text variant="caption" color="textTertiary">
              {t('detail.reviewReason')}
            </Text>
            <Text variant={isHeadline ? 'heading' : 'bodySemiBold'} isUserText={isHeadline}>
              {reason}
            </Text>
          </Column>
          {steps.length > 0 && (
            <Row gap={6} wraps>
              {steps.map((step) => (
                <Badge
                  key={step}
                  icon={Pencil}
                  color="warning"
                  label={t('detail.reviewStep', { step: t(`common:packageStep.${step}`) })}
                />
              ))}
            </Row>
          )}
        </Column>
        {isPhotoInline && photoButtons}
      </Row>
      {!isPhotoInline && photos.length > 0 && <Row gap={8}>{photoButtons}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: '31%' } });
