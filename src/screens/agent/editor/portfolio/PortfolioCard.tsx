import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LibraryPhotoBadge, QualityDefectBadge } from '@components/camera/PhotoBadges';
import { ViewablePhoto } from '@components/domain/ViewablePhoto';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { useLocalMutation } from '@hooks/queries/useMutations';
import { listPortfolioPhotos, type Media } from '@models/media';
import { movePortfolioPhoto } from '@services/packages/portfolio';
import type { StepProps } from '../usePackageEditor';
import { CaptionField } from './CaptionField';

interface PortfolioCardProps extends StepProps {
  photo: Media;
  index: number;
  onRemove: () => void;
}

export function PortfolioCard({
  editor,
  photo,
  index,

  onRemove,
}: PortfolioCardProps): ReactNode {
  const { t } = useTranslation('editor');
  const move = useLocalMutation((context, offset: -1 | 1) =>
    movePortfolioPhoto(context, editor.details.id, photo.id, offset),
  );
  const formatLabel = (photoIndex: number) => t('portfolio.photo', { number: photoIndex + 1 });
  const label = formatLabel(index);
  const gallery = listPortfolioPhotos(editor.details.media).map(({ id, caption }, photoIndex) => ({
    mediaId: id,
    label: caption || formatLabel(photoIndex),
  }));
  return (
    <Card>
      <Row align="stretch">
        <Column fills>
          <ViewablePhoto mediaId={photo.id} label={label} gallery={gallery} style={styles.photo} />
        </Column>
        <Column gap={8} justify="space-between">
          <Column gap={4} align="flex-start">
            <Text variant="bodySemiBold">{label}</Text>
            {photo.source === 'library' && <LibraryPhotoBadge />}
            {photo.qualityDefect && <QualityDefectBadge defect={photo.qualityDefect} />}
          </Column>
          <Row gap={4}>
            <IconButton
              icon={ArrowUp}
              label={t('portfolio.moveUp', { label })}
              isDisabled={index === 0}
              onPress={() => move.mutate(-1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('portfolio.moveDown', { label })}
              isDisabled={index === gallery.length - 1}
              onPress={() => move.mutate(1)}
            />
            <IconButton icon={Trash} label={t('removePhoto', { label })} onPress={onRemove} />
          </Row>
        </Column>
      </Row>
      <CaptionField editor={editor} photo={photo} label={t('portfolio.caption', { label })} />
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', height: 132 } });
