import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** Kept after the answer, while the dialog animates out. */
  options: ConfirmationOptions | null;
  /** Null while no question is open. */
  resolve: ((isConfirmed: boolean) => void) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  options: null,
  resolve: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  const { resolve } = useConfirmationStore.getState();
  useConfirmationStore.setState({ resolve: null });
  resolve?.(isConfirmed);
}

/** Resolves to false when the user cancels, or when a later call replaces this question. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ options, resolve }));
}
