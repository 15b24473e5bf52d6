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
