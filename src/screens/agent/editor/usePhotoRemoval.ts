import { useTranslation } from 'react-i18next';

import { useAction, useLocalMutation } from '@hooks/queries/useMutations';
import { useToast } from '@hooks/useToast';
import { removePackagePhoto } from '@services/packages/editPackage';

/** Returns a function that removes a photo and offers Undo in a toast. */
export function usePhotoRemoval(packageId: string): (mediaId: string) => void {
  const { t } = useTranslation(['editor', 'common']);
  const showToast = useToast();
  const undo = useAction((restorePhoto: () => Promise<void>) => restorePhoto());
  const removal = useLocalMutation(
    (context, mediaId: string) => removePackagePhoto(context, packageId, mediaId),
    {
      onSuccess: (restorePhoto) =>
        restorePhoto &&
        showToast({
          kind: 'info',
          message: t('photoRemoved'),
          action: { label: t('common:actions.undo'), onPress: () => undo.mutate(restorePhoto) },
        }),
    },
  );
  return removal.mutate;
}
