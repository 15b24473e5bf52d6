import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { showErrorToast } from '@/components/showToast';
import type { SubmitOutcome } from '@/services/outbox/types';

import { showOutcome } from './useFormSubmission';

export interface OutboxActionOptions {
  submit(): Promise<SubmitOutcome>;
  sentMessage: string;
  /** Runs once the write is sent or queued, unless the user has left the screen by then. */
  onDone?(): void;
}

export interface OutboxAction {
  onPress(): void;
  isBusy: boolean;
}

/** A write without a form, with its outcome in a toast. Spread the result into its `Button`. */
export function useOutboxAction({
  submit,
  sentMessage,
  onDone,
}: OutboxActionOptions): OutboxAction {
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(): Promise<void> {
    setIsBusy(true);
    try {
      showOutcome(await submit(), sentMessage);
      if (navigation.isFocused()) onDone?.();
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsBusy(false);
    }
  }

  return { onPress: () => void runAction(), isBusy };
}
