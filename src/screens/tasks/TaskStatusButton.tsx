import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/showToast';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { TaskDetail } from '@/services/generated/api';
import { setTaskStatus } from '@/services/operations/tasks';
import { getNow } from '@/utils/dates';

/** Long enough that the second tap of a double tap cannot undo the first. */
const TOGGLE_DELAY_MS = 600;

/** The change is queued without waiting for the server, so that it shows at once. */
export function TaskStatusButton({ task }: { task: TaskDetail }): ReactElement {
  const outbox = useOutbox();
  const [pressedAtMs, setPressedAtMs] = useState(0);
  const isOpen = task.status === 'open';

  async function toggleStatus(): Promise<void> {
    if (Date.now() - pressedAtMs < TOGGLE_DELAY_MS) return;
    setPressedAtMs(Date.now());
    const change = { id: task.id, completedAt: isOpen ? getNow() : null };
    const label = { title: task.title, detail: t(isOpen ? 'tasks.markedDone' : 'tasks.reopened') };
    try {
      await outbox.enqueueEntry(randomUUID(), setTaskStatus, change, label);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <Button
      variant={isOpen ? 'primary' : 'secondary'}
      icon={isOpen ? 'checkmark' : 'arrow-undo-outline'}
      label={t(isOpen ? 'tasks.markDone' : 'tasks.reopen')}
      onPress={toggleStatus}
    />
  );
}
