import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/ui/EmptyState';
import { Notice } from '@components/ui/Notice';
import { useDevice } from '@hooks/useServices';
import type { CameraBlocker } from './usePackageCamera';

interface CameraBlockedNoticeProps {
  blocker: CameraBlocker;
  /** Set when the step has nothing else to show. */
  fills?: boolean;
}

export function CameraBlockedNotice({ blocker, fills }: CameraBlockedNoticeProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { permissions } = useDevice();
  const openSettings = {
    label: t('common:actions.openSettings'),
    onPress: permissions.openSettings,
  };
  const Message = fills ? EmptyState : Notice;
  return (
    <Message
      icon={CameraOff}
      color="warning"
      title={t(`failures.${blocker}.title`)}
      message={t(`failures.${blocker}.message`)}
      action={blocker === 'blocked' ? openSettings : undefined}
    />
  );
}
