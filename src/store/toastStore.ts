import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  kind?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>(() => ({ toast: null }));
}
