import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@hooks/useServices';
import { SignInScreen } from '@screens/auth/SignInScreen';
import { FatalErrorScreen } from '@screens/shared/FatalErrorScreen';
import { LaunchScreen } from '@screens/shared/LaunchScreen';
import { restoreSession } from '@services/session/sessionLifecycle';
import { SessionNavigator } from './SessionNavigator';

export function RootNavigator(): ReactNode {
  const services = useServices();
  const status = useStore(services.sessionStore, (state) => state.status);

  useEffect(() => {
    void restoreSession(services);
  }, [services]);

  if (status === 'restoring') {
    return <LaunchScreen />;
  }
  if (status === 'restore_failed') {
    return <FatalErrorScreen onRetry={() => restoreSession(services)} />;
  }
  return services.session ? <SessionNavigator session={services.session} /> : <SignInScreen />;
}
