import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { ShiftSummary } from '@/services/generated/api';
import { deleteShift } from '@/services/operations/shifts';
import { formatDate } from '@/utils/dates';

interface DeleteShiftButtonProps {
  shift: ShiftSummary;
  onDeleted(): void;
}

export function DeleteShiftButton({ shift, onDeleted }: DeleteShiftButtonProps): ReactElement {
  const outbox = useOutbox();
  const date = formatDate(shift.date);
  const deletion = useConfirmedAction({
    confirmation: {
      title: t('schedule.deleteTitle'),
      message: t('schedule.deleteMessage', { name: shift.employeeName, date }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    submit: () =>
      outbox.submitEntry(
        deleteShift,
        { id: shift.id },
        { title: shift.employeeName, detail: `${t('schedule.delete')} · ${date}` },
      ),
    sentMessage: t('schedule.deleted'),
    onDone: onDeleted,
  });
  return (
    <Button variant="danger" icon="trash-outline" label={t('schedule.delete')} {...deletion} />
  );
}
