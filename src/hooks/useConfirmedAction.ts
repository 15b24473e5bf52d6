import { useState } from 'react';

import { confirmAction, type ConfirmationOptions } from '@/components/confirmAction';
import { showToast } from '@/components/showToast';
import { describeError } from '@/services/errors';
import type { SubmitOutcome } from '@/services/outbox/types';

import { showOutcome } from './useFormSubmission';

interface ConfirmedActionOptions {
  confirmation: ConfirmationOptions;
  submit(): Promise<SubmitOutcome>;
  sentMessage: string;
  /** Runs once the write is sent or queued. */
  onDone?(): void;
}

/** A write without a form, such as a deletion. Spread the result into its `Button`. */
export function useConfirmedAction({
  confirmation,
  submit,
  sentMessage,
  onDone,
}: ConfirmedActionOptions): { onPress(): void; isBusy: boolean } {
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(): Promise<void> {
    if (!(await confirmAction(confirmation))) return;
    setIsBusy(true);
    try {
      showOutcome(await submit(), sentMessage);
      onDone?.();
    } catch (error) {
      showToast({ tone: 'danger', message: describeError(error) });
    } finally {
      setIsBusy(false);
    }
  }

  return { onPress: () => void runAction(), isBusy };
}
