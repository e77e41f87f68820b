import { useTranslation } from 'react-i18next';

import type { UnsentWork } from '@models/unsentWork';
import { signOut } from '@services/session/sessionLifecycle';
import { useUnsentWork } from './queries/useDeviceStorage';
import { useAction } from './queries/useMutations';
import { useServices, useSession } from './useServices';

interface SignOutPrompt {
  title: string;
  message: string;
  unsentWork: UnsentWork[];
  confirm: { label: string; isLoading: boolean; onPress: () => void };
}

/** The confirmation that Settings and the unlock screen show before a sign-out. */
export function useSignOutPrompt(): SignOutPrompt {
  const { t } = useTranslation('auth');
  const services = useServices();
  const { account } = useSession();
  const { data: unsentWork = [], isPending } = useUnsentWork();
  const signOutAction = useAction(() => signOut(services));
  const variant = unsentWork.length > 0 ? 'withUnsentWork' : account.role;
  return {
    title: t(`signOut.${variant}.title`),
    message: t(`signOut.${variant}.message`),
    unsentWork,
    confirm: {
      label: t(unsentWork.length > 0 ? 'signOut.confirmAnyway' : 'signOut.action'),
      isLoading: isPending || signOutAction.isPending,
      onPress: signOutAction.mutate,
    },
  };
}
