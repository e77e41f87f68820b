import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { ButtonProps } from '@components/ui/Button';
import { useAction } from '@hooks/queries/useMutations';
import type { LocationAccess } from '@hooks/useLocation';
import { useDevice } from '@hooks/useServices';

interface LocationRemedy {
  title: string;
  /** One sentence that names the cause. */
  summary: string;
  /** The steps that enable location. */
  message: string;
  action: ButtonProps;
}

/** Explains a location blocker and how to clear it. Returns null when there is none. */
export function useLocationRemedy({ blocker, retry }: LocationAccess): LocationRemedy | null {
  const { t } = useTranslation('checkIn');
  const { permissions } = useDevice();
  const openSettings = useAction(() => permissions.openSettings());
  if (!blocker) {
    return null;
  }
  const requiresSettings = blocker === 'blocked' || blocker === 'approximate';
  return {
    title: t(`blockers.${blocker}.title`),
    summary: t(`blockers.${blocker}.summary`),
    message: t(`blockers.${blocker}.${Platform.OS === 'ios' ? 'iosMessage' : 'androidMessage'}`),
    action: {
      label: t(`blockers.${blocker}.action`),
      icon: requiresSettings ? Settings : LocateFixed,
      onPress: requiresSettings ? openSettings.mutate : retry,
    },
  };
}
