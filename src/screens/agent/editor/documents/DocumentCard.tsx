import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QualityDefectBadge } from '@components/camera/PhotoBadges';
import { ViewablePhoto } from '@components/domain/ViewablePhoto';
import { Badge } from '@components/ui/Badge';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import type { Media } from '@models/media';

interface DocumentCardProps {
  photo: Media;
  isCameraBlocked: boolean;
  onOpenCamera: () => void;
  onRemove: () => void;
}

export function DocumentCard({
  photo,
  isCameraBlocked,
  onOpenCamera,
  onRemove,
}: DocumentCardProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const label = t(`common:mediaKind.${photo.kind}`);
  return (
    <Card>
      {/* A thumbnail at this size would make a sharp document look blurred. */}
      <ViewablePhoto
        mediaId={photo.id}
        variant="content"
        label={label}
        contentFit="contain"
        style={styles.photo}
      />
      <Row gap={8}>
        <Column gap={2} align="flex-start" fills>
          <Text variant="bodySemiBold">{label}</Text>
          {photo.qualityDefect ? (
            <QualityDefectBadge defect={photo.qualityDefect} />
          ) : (
            <Badge icon={Check} color="success" label={t('documents.added')} />
          )}
        </Column>
        <IconButton
          icon={Camera}
          label={t('documents.retake', { label })}
          isDisabled={isCameraBlocked}
          onPress={onOpenCamera}
        />
        <IconButton icon={Trash} label={t('removePhoto', { label })} onPress={onRemove} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 1.586 } });
