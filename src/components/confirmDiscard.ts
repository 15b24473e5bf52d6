import { t } from '@/i18n';

import { confirmAction } from './confirmAction';

/** Asks before a form's edits are dropped. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t('forms.discardTitle'),
    message: t('forms.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('forms.keepEditing'),
    isDestructive: true,
  });
}

/** Returns a sheet's close handler, which asks first while `hasEdits`. */
export function createGuardedClose(hasEdits: boolean, onClose: () => void): () => Promise<void> {
  return async () => {
    if (!hasEdits || (await confirmDiscard())) onClose();
  };
}
