import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { ShiftSummary } from '@/services/generated/api';
import { deleteSeriesRest } from '@/services/operations/shifts';
import { formatDate } from '@/utils/dates';

interface DeleteSeriesButtonProps {
  shift: ShiftSummary;
  count: number;
  onDeleted(): void;
}

export function DeleteSeriesButton({
  shift,
  count,
  onDeleted,
}: DeleteSeriesButtonProps): ReactElement {
  const outbox = useOutbox();
  const label = t('schedule.series.delete', { count });
  const date = formatDate(shift.date);
  const deletion = useConfirmedAction({
    confirmation: {
      title: t('schedule.series.deleteTitle', { count }),
      message: t('schedule.series.deleteMessage', { name: shift.employeeName, date }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    submit: () =>
      outbox.submitEntry(
        deleteSeriesRest,
        { id: shift.id },
        { title: shift.employeeName, detail: `${label} · ${date}` },
      ),
    sentMessage: t('schedule.series.deleted'),
    onDone: onDeleted,
  });
  return <Button variant="danger" icon="trash-outline" label={label} {...deletion} />;
}
