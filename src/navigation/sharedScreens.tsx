import { RequestDeletionScreen } from '@screens/shared/deletion/RequestDeletionScreen';
import { PhotoViewerScreen } from '@screens/shared/photoViewer/PhotoViewerScreen';
import { ChangePasswordScreen } from '@screens/shared/settings/ChangePasswordScreen';
import { PrivacyNoticeScreen } from '@screens/shared/settings/PrivacyNoticeScreen';
import { SettingsScreen } from '@screens/shared/settings/SettingsScreen';
import { Stack } from './stack';

export const sharedScreens = (
  <Stack.Group>
    {/* The iOS back swipe would compete with paging. */}
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <Stack.Screen name="RequestDeletion" component={RequestDeletionScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
  </Stack.Group>
);
