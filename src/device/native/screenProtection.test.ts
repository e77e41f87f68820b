import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState } from 'react-native';

import { enableScreenProtection } from './screenProtection';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

describe('on iOS', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    AppState.currentState = 'inactive';
    enableScreenProtection();
  });

  it('blurs the app switcher preview fully', () => {
    expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });

  it('blocks screenshots only once the app has a visible window', () => {
    expect(preventScreenCaptureAsync).not.toHaveBeenCalled();

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

    expect(preventScreenCaptureAsync).toHaveBeenCalled();
  });
});
