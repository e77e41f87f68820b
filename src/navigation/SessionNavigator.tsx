import {
  createNavigationContainerRef,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useQueryInvalidation } from '@hooks/queries/useQueryInvalidation';
import type { Session } from '@services/session/openSession';
import { useTheme } from '@theme/theme';
import { agentScreens } from './agentScreens';
import { reviewerScreens } from './reviewerScreens';
import type { StackParams } from './routes';
import { sharedScreens } from './sharedScreens';
import { Stack } from './stack';

export const navigationRef = createNavigationContainerRef<StackParams>();

/** The screens of the signed-in account's role. */
export function SessionNavigator({ session }: { session: Session }): ReactNode {
  const theme = useTheme();
  useQueryInvalidation(session);
  const baseTheme = theme.name === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background: theme.colors.background };
  return (
    <NavigationContainer ref={navigationRef} theme={{ ...baseTheme, colors }}>
      {/* A full-screen back swipe on iOS would compete with panning a map. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        {session.agent ? agentScreens : reviewerScreens}
        {sharedScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
