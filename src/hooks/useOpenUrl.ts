import { useTranslation } from 'react-i18next';

import { useAction } from './queries/useMutations';
import { useDevice } from './useServices';
import { useToast } from './useToast';

/** Returns a function that opens a URL in another app, or shows a toast when no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showToast = useToast();
  const { mutate } = useAction((url: string) => links.openUrl(url), {
    onError: () => showToast({ kind: 'error', message: t('errors.noApp') }),
  });
  return mutate;
}
