import { create } from 'zustand';

export interface ToastOptions {
  tone: 'success' | 'info' | 'warning' | 'danger';
  message: string;
}

/** Held outside any modal, so that a toast outlives the sheet that raised it. */
export const useToastStore = create<{ toast: ToastOptions | null }>(() => ({ toast: null }));

export function showToast(options: ToastOptions): void {
  useToastStore.setState({ toast: { ...options } });
}
