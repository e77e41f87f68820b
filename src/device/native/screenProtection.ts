import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, type AppStateStatus, Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Keeps identity data out of screenshots, recordings and the app switcher. */
export function enableScreenProtection(): void {
  // On Android, MainActivity sets FLAG_SECURE before the first frame.
  if (Platform.OS === 'ios') {
    void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    preventCaptureWhenActive(AppState.currentState);
    AppState.addEventListener('change', preventCaptureWhenActive);
  }
}

/** The call rejects until the app has a visible window, and does nothing after a success. */
function preventCaptureWhenActive(status: AppStateStatus): void {
  if (status === 'active') {
    void preventScreenCaptureAsync();
  }
}
