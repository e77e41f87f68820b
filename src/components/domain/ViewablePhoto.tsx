import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { Touchable } from '@components/ui/Touchable';
import { Photo } from './Photo';

interface ViewablePhotoProps extends ComponentProps<typeof Photo> {
  /** The photos that the viewer pages through, this one among them. */
  gallery?: { mediaId: string; label: string }[];
}

/** A Photo that opens in the full-screen viewer. */
export function ViewablePhoto({ gallery, ...photoProps }: ViewablePhotoProps): ReactNode {
  const navigation = useNavigation();
  const { mediaId, label } = photoProps;
  const photos = gallery ?? [{ mediaId, label }];
  const initialIndex = photos.findIndex((photo) => photo.mediaId === mediaId);
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex })}
    >
      <Photo {...photoProps} />
    </Touchable>
  );
}
