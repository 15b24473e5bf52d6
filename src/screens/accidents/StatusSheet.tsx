import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { createGuardedClose } from '@/components/confirmDiscard';
import { ChipsField } from '@/components/form/ChipsField';
import { TextField } from '@/components/form/TextField';
import { showOutcome, useSubmitHandler } from '@/hooks/useFormSubmission';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { AccidentSummary } from '@/services/generated/api';
import { createAccidentUpdate } from '@/services/operations/accidents';
import { accidentUpdateSchema, STATUSES } from '@/validators/accident';

interface StatusSheetProps {
  accident: AccidentSummary;
  isVisible: boolean;
  onClose(): void;
}

/** Give it the `key` of `useSheet`. */
export function StatusSheet({ accident, isVisible, onClose }: StatusSheetProps): ReactElement {
  const outbox = useOutbox();
  const [id] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(accidentUpdateSchema),
    defaultValues: { status: accident.status, note: '' },
  });
  const { isDirty } = form.formState;
  const { onSubmit, isSubmitting, errorMessage } = useSubmitHandler(form, async (fields) => {
    const outcome = await outbox.submitEntry(
      createAccidentUpdate,
      { accidentId: accident.id, body: { ...fields, id } },
      {
        title: accident.employeeName,
        detail: `${t('accidents.detailTitle')} · ${t(`accidents.statuses.${fields.status}`)}`,
      },
    );
    showOutcome(outcome, t('accidents.updated'));
    onClose();
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('accidents.update')}
      subtitle={accident.employeeName}
      onClose={createGuardedClose(isDirty, onClose)}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSubmitting}
          isDisabled={!isDirty}
          onPress={onSubmit}
        />
      }
    >
      <ChipsField
        control={form.control}
        name="status"
        label={t('accidents.status')}
        options={STATUSES.map((value) => ({ value, label: t(`accidents.statuses.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('accidents.note')}
        hint={t('accidents.noteHint')}
        multiline
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </BottomSheet>
  );
}
