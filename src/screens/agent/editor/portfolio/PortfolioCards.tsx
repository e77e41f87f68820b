import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalMutation } from '@hooks/queries/useMutations';
import { useStableCallback } from '@hooks/useStableCallback';
import { listPortfolioPhotos } from '@models/media';
import { movePortfolioPhoto } from '@services/packages/portfolio';
import type { StepProps } from '../usePackageEditor';
import { usePhotoRemoval } from '../usePhotoRemoval';
import { PortfolioCard } from './PortfolioCard';

export function PortfolioCards({ editor: { details, applyEdits } }: StepProps): ReactNode {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const photos = listPortfolioPhotos(details.media);
  const removePhoto = usePhotoRemoval(details.id);
  const move = useLocalMutation((context, input: { mediaId: string; offset: -1 | 1 }) =>
    movePortfolioPhoto(context, details.id, input.mediaId, input.offset),
  );

  const movePhoto = useStableCallback((mediaId: string, offset: -1 | 1) =>
    move.mutate({ mediaId, offset }),
  );
  // The field wraps, but a caption is one paragraph, even when it is pasted.
  const changeCaption = useStableCallback((mediaId: string, text: string) =>
    applyEdits({ captions: { [mediaId]: text.replace(/[\r\n]+/g, ' ') } }),
  );
  const openViewer = useStableCallback((initialIndex: number) =>
    navigation.navigate('PhotoViewer', {
      photos: photos.map(({ id, caption }, index) => ({
        mediaId: id,
        label: caption || t('portfolio.photo', { number: index + 1 }),
      })),
      initialIndex,
    }),
  );

  return photos.map((photo, index) => (
    <PortfolioCard
      key={photo.id}
      photo={photo}
      index={index}
      isLast={index === photos.length - 1}
      categoryIds={details.categoryIds}
      onOpen={openViewer}
      onChangeCaption={changeCaption}
      onMove={movePhoto}
      onRemove={removePhoto}
    />
  ));
}
