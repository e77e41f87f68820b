import { useTranslation } from 'react-i18next';

import { useDevice } from './useServices';
import { useToast } from './useToast';

/** Returns a function that opens a URL in another app, or shows a toast when no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showToast = useToast();
  return (url) => {
    // The rejection is not logged, because it repeats url, which can hold a phone number.
    links.openUrl(url).catch(() => showToast({ kind: 'error', message: t('errors.noApp') }));
  };
}
