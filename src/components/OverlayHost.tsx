import { useEffect, type ReactElement } from 'react';

import { resolveConfirmation } from './confirmAction';
import { ConfirmationOutlet } from './overlay/ConfirmationOutlet';
import { DoubleTapGuard, stopDoubleTapGuard } from './overlay/DoubleTapGuard';
import { ToastOutlet } from './overlay/ToastOutlet';
import { useToastStore } from './showToast';

function clearOverlays(): void {
  resolveConfirmation(false);
  stopDoubleTapGuard();
  useToastStore.setState({ toast: null });
}

/** Shows `confirmAction` dialogs and `showToast` toasts. Render it once, after the navigator. */
export function OverlayHost(): ReactElement {
  useEffect(() => clearOverlays, []);
  return (
    <>
      <ConfirmationOutlet />
      <ToastOutlet />
      <DoubleTapGuard />
    </>
  );
}
