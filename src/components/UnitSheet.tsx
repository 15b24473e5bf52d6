import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { showOutcome, useSubmitHandler } from '@/hooks/useFormSubmission';
import { useOutbox } from '@/hooks/useOutbox';
import { UNIT_OPERATIONS, type UnitKind } from '@/hooks/useUnits';
import { t } from '@/i18n';
import type { UnitSummary } from '@/services/generated/api';
import type { Reference } from '@/validators/references';
import { unitSchema } from '@/validators/unit';

import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { createGuardedClose } from './confirmDiscard';
import { TextField } from './form/TextField';
import { Row } from './Row';

interface UnitSheetProps {
  kind: UnitKind;
  /** The unit to rename. Omit it to create one. */
  unit?: UnitSummary;
  /** A button beside Save. */
  secondaryAction?: ReactNode;
  isVisible: boolean;
  onClose(): void;
  onSaved?(unit: Reference): void;
}

/** Creates or renames a department or a title. Give it the `key` of `useSheet`. */
export function UnitSheet({
  kind,
  unit,
  secondaryAction,
  isVisible,
  onClose,
  onSaved,
}: UnitSheetProps): ReactElement {
  const outbox = useOutbox();
  const [id] = useState(() => unit?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(unitSchema),
    defaultValues: { name: unit?.name ?? '' },
  });
  const { isDirty } = form.formState;
  const title = t(`organization.${kind}.${unit ? 'edit' : 'new'}`);

  const submission = useSubmitHandler(form, async ({ name }) => {
    const { create, update } = UNIT_OPERATIONS[kind];
    const label = { title: name, detail: title };
    const outcome = unit
      ? await outbox.submitEntry(update, { id, body: { name } }, label)
      : await outbox.submitEntry(create, { id, name }, label);
    showOutcome(outcome, t(`organization.${kind}.saved`));
    onSaved?.({ id, name });
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      subtitle={unit && t('organization.employeeCount', { count: unit.employeeCount })}
      onClose={createGuardedClose(isDirty, onClose)}
      footer={
        <Row>
          {secondaryAction}
          <Button
            label={t('common.save')}
            isBusy={submission.isSubmitting}
            onPress={submission.onSubmit}
          />
        </Row>
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t(`organization.${kind}.name`)}
        placeholder={t(`organization.${kind}.placeholder`)}
        autoFocus={!unit}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submission.onSubmit}
      />
      {submission.errorMessage ? <Banner tone="danger" message={submission.errorMessage} /> : null}
    </BottomSheet>
  );
}
