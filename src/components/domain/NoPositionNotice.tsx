import Locate from 'lucide-react-native/icons/locate';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import type { LocationAccess } from '@hooks/useLocation';
import { useLocationRemedy } from './useLocationRemedy';

/** Says why there is no position, on a screen that still works without one. */
export function NoPositionNotice({
  title,
  ...access
}: LocationAccess & { title?: string }): ReactNode {
  const { t } = useTranslation('checkIn');
  const remedy = useLocationRemedy(access);
  if (!remedy) {
    return <Notice icon={Locate} title={title} message={t('range.locating')} />;
  }
  return (
    <Notice
      icon={LocateOff}
      title={title ?? t('range.no_fix')}
      message={remedy.summary}
      action={remedy.action}
    />
  );
}
