import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoScreenLayout } from '@components/camera/PhotoScreenLayout';
import { IconButton } from '@components/ui/IconButton';
import { Column } from '@components/ui/Stack';
import { Text } from '@components/ui/Text';
import type { StackScreenProps } from '@navigation/routes';
import { ThemeContext, themes } from '@theme/theme';
import { PhotoLoadStatus } from './PhotoLoadStatus';
import { PhotoPager } from './PhotoPager';
import { ThumbnailStrip } from './ThumbnailStrip';

export function PhotoViewerScreen({
  route,
  navigation,
}: StackScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation('review');
  const [index, setIndex] = useState(route.params.initialIndex);
  const [photos, setPhotos] = useState(() =>
    route.params.photos.map((photo) => ({ ...photo, quarterTurnCount: 0 })),
  );
  const currentPhoto = photos[index];
  if (!currentPhoto) {
    throw new RangeError(`index is ${index}; photos has ${photos.length} items`);
  }

  const rotatedPhoto = { ...currentPhoto, quarterTurnCount: currentPhoto.quarterTurnCount + 1 };
  const rotatePhoto = () =>
    setPhotos(photos.map((photo) => (photo === currentPhoto ? rotatedPhoto : photo)));

  const panel = (
    <>
      <Column gap={2}>
        <Text variant="bodySemiBold" align="center">
          {currentPhoto.label}
        </Text>
        <Text variant="bodySmall" color="textTertiary" align="center">
          {t('viewer.hint')}
        </Text>
      </Column>
      {photos.length > 1 && (
        <ThumbnailStrip photos={photos} currentIndex={index} onSelect={setIndex} />
      )}
    </>
  );
  return (
    <ThemeContext value={themes.dark}>
      <PhotoScreenLayout
        title={t('viewer.title', { position: index + 1, count: photos.length })}
        onClose={navigation.goBack}
        trailing={
          <IconButton icon={RotateCwSquare} label={t('viewer.rotate')} onPress={rotatePhoto} />
        }
        panel={panel}
      >
        <PhotoPager photos={photos} currentPhoto={currentPhoto} onIndexChange={setIndex} />
        <PhotoLoadStatus mediaId={currentPhoto.mediaId} />
      </PhotoScreenLayout>
    </ThemeContext>
  );
}
