import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { disableBiometricUnlock, enableBiometricUnlock } from '@services/session/biometricUnlock';
import { queryKeys } from './queries/queryKeys';
import { useAction } from './queries/useMutations';
import { useIsForeground } from './useIsForeground';
import { useServices, useSession } from './useServices';
import { useToast } from './useToast';

interface BiometricSetting {
  /** Undefined until the device has answered. */
  isAvailable: boolean | undefined;
  isEnabled: boolean;
  isChanging: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

export function useBiometricSetting(): BiometricSetting {
  const { t } = useTranslation('auth');
  const services = useServices();
  const { account } = useSession();
  const showToast = useToast();
  const isEnabled = useStore(services.sessionStore, (state) => state.isBiometricEnabled);
  // Runs again on each return to the foreground, which follows an enrolment in system settings.
  const { data: isAvailable } = useQuery({
    queryKey: queryKeys.local('isBiometricAvailable'),
    queryFn: () => services.device.biometrics.isAvailable(),
    enabled: useIsForeground(),
  });
  const change = useAction(async (shouldEnable: boolean) => {
    if (!shouldEnable) {
      await disableBiometricUnlock(services, account.id);
    } else if (!(await enableBiometricUnlock(services, account.id))) {
      showToast({ kind: 'info', message: t('biometrics.notEnabled') });
    }
  });
  return { isAvailable, isEnabled, isChanging: change.isPending, setEnabled: change.mutate };
}
