import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Photo } from '@components/domain/Photo';
import { Touchable } from '@components/ui/Touchable';
import type { Media } from '@models/media';

type GalleryPhoto = Pick<Media, 'id' | 'kind' | 'caption'>;

interface PhotoButtonProps {
  photo: GalleryPhoto;
  /** The photos that the viewer pages through, photo among them. */
  gallery: GalleryPhoto[];
  style: StyleProp<ViewStyle>;
}

export function PhotoButton({ photo, gallery, style }: PhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLabel = ({ caption, kind }: GalleryPhoto) => caption || t(`mediaKind.${kind}`);
  const openViewer = () =>
    navigation.navigate('PhotoViewer', {
      photos: gallery.map((item) => ({ mediaId: item.id, label: getLabel(item) })),
      initialIndex: gallery.indexOf(photo),
    });
  return (
    <Touchable aria-label={getLabel(photo)} onPress={openViewer} style={style}>
      <Photo mediaId={photo.id} label={getLabel(photo)} style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}
