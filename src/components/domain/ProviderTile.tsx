import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_TILE_SIZE, IconTile } from '@components/ui/IconTile';
import { useProfilePhotoIds } from '@hooks/queries/useProfilePhotoIds';
import type { Provider } from '@models/provider';
import { getCategoryIcon } from './categoryIcons';
import { Photo } from './Photo';

export function CategoryTile({ categoryId }: { categoryId: string | null | undefined }): ReactNode {
  return <IconTile icon={getCategoryIcon(categoryId)} color="primaryForeground" />;
}

/** For an agent: the profile photo where the device has one, otherwise the category's icon. */
export function ProviderTile({
  provider,
}: {
  provider: Pick<Provider, 'id' | 'categoryIds'>;
}): ReactNode {
  const mediaId = useProfilePhotoIds().data?.[provider.id];
  if (!mediaId) {
    return <CategoryTile categoryId={provider.categoryIds[0]} />;
  }
  return (
    <View aria-hidden>
      <Photo mediaId={mediaId} label="" style={styles.photo} />
    </View>
  );
}

const styles = StyleSheet.create({ photo: { width: ICON_TILE_SIZE, height: ICON_TILE_SIZE } });
