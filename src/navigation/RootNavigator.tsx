import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { SessionContext, useServices } from '@hooks/useServices';
import { AppLock } from '@screens/auth/AppLock';
import { BiometricOfferScreen } from '@screens/auth/BiometricOfferScreen';
import { RecoveryScreen } from '@screens/auth/RecoveryScreen';
import { SignInScreen } from '@screens/auth/SignInScreen';
import { LaunchScreen } from '@screens/shared/LaunchScreen';
import { restoreSession } from '@services/session/sessionLifecycle';
import { SessionNavigator } from './SessionNavigator';

export function RootNavigator(): ReactNode {
  const services = useServices();
  const status = useStore(services.sessionStore, (state) => state.status);
  const isOfferOpen = useStore(services.sessionStore, (state) => state.isBiometricOfferOpen);
  const { session } = services;

  useEffect(() => {
    void restoreSession(services);
  }, [services]);

  if (status === 'restoring') {
    return <LaunchScreen />;
  }
  if (status === 'restore_failed' || status === 'key_unreadable') {
    return <RecoveryScreen cause={status} />;
  }
  if (!session) {
    return <SignInScreen />;
  }
  return (
    <SessionContext value={session}>
      <AppLock>
        {isOfferOpen ? <BiometricOfferScreen /> : <SessionNavigator session={session} />}
      </AppLock>
    </SessionContext>
  );
}
