import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { UNIT_OPERATIONS, type UnitKind } from '@/hooks/useUnits';
import { t } from '@/i18n';
import type { UnitSummary } from '@/services/generated/api';

interface DeleteUnitButtonProps {
  kind: UnitKind;
  unit: UnitSummary;
  onDeleted(): void;
}

export function DeleteUnitButton({ kind, unit, onDeleted }: DeleteUnitButtonProps): ReactElement {
  const outbox = useOutbox();
  const actionLabel = t(`organization.${kind}.delete`);
  const deletion = useConfirmedAction({
    confirmation: {
      title: t('organization.deleteTitle', { name: unit.name }),
      message: t('organization.deleteMessage'),
      confirmLabel: actionLabel,
      isDestructive: true,
    },
    submit: () =>
      outbox.submitEntry(
        UNIT_OPERATIONS[kind].delete,
        { id: unit.id },
        { title: unit.name, detail: actionLabel },
      ),
    sentMessage: t(`organization.${kind}.deleted`),
    onDone: onDeleted,
  });
  return <Button variant="danger" label={t('common.delete')} {...deletion} />;
}
