import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ViewablePhoto } from '@components/domain/ViewablePhoto';
import type { Media } from '@models/media';

type GalleryPhoto = Pick<Media, 'id' | 'kind' | 'caption'>;

interface PhotoButtonProps {
  photo: GalleryPhoto;
  /** The photos that the viewer pages through, photo among them. */
  gallery: GalleryPhoto[];
  aspectRatio: number;
}

export function PhotoButton({ photo, gallery, aspectRatio }: PhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const toViewerPhoto = ({ id, caption, kind }: GalleryPhoto) => ({
    mediaId: id,
    label: caption || t(`mediaKind.${kind}`),
  });
  return (
    <ViewablePhoto
      {...toViewerPhoto(photo)}
      gallery={gallery.map(toViewerPhoto)}
      style={{ aspectRatio }}
    />
  );
}
