import { confirmAction } from '@/components/confirmAction';
import { showErrorToast, showToast } from '@/components/showToast';
import { useCancelRequest } from '@/hooks/useRequests';
import { t } from '@/i18n';

/** Cancels the user's own pending request, which needs a confirmation but no reason. */
export function useWithdrawal(requestId: string): () => Promise<void> {
  const cancellation = useCancelRequest(requestId);
  return async () => {
    const isConfirmed = await confirmAction({
      title: t('requests.cancellation.title'),
      message: t('requests.cancellation.message'),
      confirmLabel: t('requests.cancellation.action'),
      cancelLabel: t('requests.cancellation.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancellation.mutate(
      {},
      {
        onSuccess: () => showToast({ tone: 'success', message: t('requests.cancellation.done') }),
        onError: showErrorToast,
      },
    );
  };
}
