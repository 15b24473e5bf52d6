import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { showErrorToast } from '@/components/showToast';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';

interface FinishButtonProps {
  /** The checkpoints that are neither scanned nor skipped. */
  openCount: number;
}

export function FinishButton({ openCount }: FinishButtonProps): ReactElement {
  const { patrolRecorder } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => patrolRecorder.finishRun(),
    onError: showErrorToast,
  });

  async function finishRun(): Promise<void> {
    const isConfirmed =
      openCount === 0 ||
      (await confirmAction({
        title: t('patrols.run.finishEarlyTitle', { count: openCount }),
        message: t('patrols.run.finishEarlyMessage'),
        confirmLabel: t('patrols.run.finishEarly'),
        cancelLabel: t('patrols.run.keepWalking'),
      }));
    if (isConfirmed) mutate();
  }

  return (
    <Button
      variant={openCount === 0 ? 'primary' : 'tinted'}
      label={t('patrols.run.finish')}
      isBusy={isPending}
      onPress={() => void finishRun()}
    />
  );
}
