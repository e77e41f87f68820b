import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@hooks/useServices';
import { ToastOutlet } from './ToastOutlet';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

/** Announces, shows and then dismisses each toast. The app renders it once, above every screen. */
export function ToastOverlay(): ReactNode {
  const { toastStore } = useServices();
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => toastStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, toastStore]);

  return <ToastOutlet />;
}
