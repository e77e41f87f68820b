import { useCallback } from 'react';

import type { Toast } from '@store/toastStore';
import { useServices } from './useServices';

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  const { toastStore } = useServices();
  return useCallback((toast) => toastStore.setState({ toast }), [toastStore]);
}
