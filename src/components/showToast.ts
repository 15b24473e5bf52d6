import { create } from 'zustand';

import { describeError } from '@/services/errors';

const VISIBILITY_MS = 3500;
const ERROR_VISIBILITY_MS = 6000;

export interface ToastOptions {
  tone: 'success' | 'info' | 'warning' | 'danger';
  message: string;
}

export interface TimedToast extends ToastOptions {
  expiresAtMs: number;
}

/** Held outside any modal, so that a toast outlives the sheet that raised it. */
export const useToastStore = create<{ toast: TimedToast | null }>(() => ({ toast: null }));

export function showToast(options: ToastOptions): void {
  const visibilityMs = options.tone === 'danger' ? ERROR_VISIBILITY_MS : VISIBILITY_MS;
  useToastStore.setState({ toast: { ...options, expiresAtMs: Date.now() + visibilityMs } });
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'danger', message: describeError(error) });
}
