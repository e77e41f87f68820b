import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LibraryPhotoBadge, QualityDefectBadge } from '@components/camera/PhotoBadges';
import { Photo } from '@components/domain/Photo';
import { Card } from '@components/ui/Card';
import { IconButton } from '@components/ui/IconButton';
import { Column, Row } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import { Touchable } from '@components/ui/Touchable';
import type { Media } from '@models/media';
import { CaptionField } from './CaptionField';

interface PortfolioCardProps {
  photo: Media;
  index: number;
  isLast: boolean;
  categoryIds: string[];
  onOpen: (index: number) => void;
  onChangeCaption: (mediaId: string, caption: string) => void;
  onMove: (mediaId: string, offset: -1 | 1) => void;
  onRemove: (mediaId: string) => void;
}

/** Memoized, because each keystroke in a caption renders the whole step. */
export const PortfolioCard = memo(PortfolioCardContent);

function PortfolioCardContent({
  photo,
  index,
  isLast,
  categoryIds,
  onOpen,
  onChangeCaption,
  onMove,
  onRemove,
}: PortfolioCardProps): ReactNode {
  const { t } = useTranslation('editor');
  const label = t('portfolio.photo', { number: index + 1 });
  return (
    <Card>
      <Row align="stretch">
        <Column fills>
          <Touchable aria-label={label} onPress={() => onOpen(index)}>
            <Photo mediaId={photo.id} label={label} style={styles.photo} />
          </Touchable>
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
              onPress={() => onMove(photo.id, -1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('portfolio.moveDown', { label })}
              isDisabled={isLast}
              onPress={() => onMove(photo.id, 1)}
            />
            <IconButton
              icon={Trash}
              label={t('removePhoto', { label })}
              onPress={() => onRemove(photo.id)}
            />
          </Row>
        </Column>
      </Row>
      <CaptionField
        photo={photo}
        label={t('portfolio.caption', { label })}
        categoryIds={categoryIds}
        onChange={(caption) => onChangeCaption(photo.id, caption)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', height: 132 } });
