import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/ui/Notice';
import { useDevice } from '@hooks/useServices';
import type { CameraBlocker } from './usePackageCamera';

export function CameraBlockedNotice({ blocker }: { blocker: CameraBlocker }): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { permissions } = useDevice();
  const openSettings = {
    label: t('common:actions.openSettings'),
    onPress: permissions.openSettings,
  };
  return (
    <Notice
      icon={CameraOff}
      color="warning"
      title={t(`problems.${blocker}.title`)}
      message={t(`problems.${blocker}.message`)}
      action={blocker === 'blocked' ? openSettings : undefined}
    />
  );
}
