import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Photo } from '@components/domain/Photo';
import { Touchable } from '@components/ui/Touchable';

/** A Photo that opens in the full-screen viewer. */
export function ViewablePhoto(props: ComponentProps<typeof Photo>): ReactNode {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { mediaId, label } = props;
  return (
    <Touchable
      aria-label={t('viewPhoto', { label })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { photos: [{ mediaId, label }], initialIndex: 0 })
      }
    >
      <Photo {...props} />
    </Touchable>
  );
}
