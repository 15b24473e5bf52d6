import { confirmAction, type ConfirmationOptions } from '@/components/confirmAction';

import { useOutboxAction, type OutboxAction, type OutboxActionOptions } from './useOutboxAction';

/** An outbox action that asks first, such as a deletion. */
export function useConfirmedAction({
  confirmation,
  ...options
}: OutboxActionOptions & { confirmation: ConfirmationOptions }): OutboxAction {
  const action = useOutboxAction(options);

  async function runAfterConfirmation(): Promise<void> {
    if (await confirmAction(confirmation)) action.onPress();
  }

  return { ...action, onPress: () => void runAfterConfirmation() };
}
