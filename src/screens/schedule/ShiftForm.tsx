import type { ReactElement, ReactNode } from 'react';

import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { t } from '@/i18n';
import type { ShiftSummary } from '@/services/generated/api';
import { createShift, updateShift } from '@/services/operations/shifts';
import { formatDate } from '@/utils/dates';
import { shiftSchema, toShiftValues, type ShiftFields } from '@/validators/shift';

import { DeleteShiftButton } from './DeleteShiftButton';
import { ShiftFormFields, type ShiftFormState } from './ShiftFormFields';

interface ShiftFormProps {
  form: ShiftFormState;
  /** The shift to edit. Omit it to plan one. */
  shift?: ShiftSummary;
  modeSwitch: ReactNode;
}

/** Saves one shift through the outbox, so it works offline. */
export function ShiftForm({ form, shift, modeSwitch }: ShiftFormProps): ReactElement {
  const title = t(shift ? 'schedule.edit' : 'schedule.new');
  const saveShift = useSaveRecord<ShiftFields>({
    create: createShift,
    update: updateShift,
    record: shift && { id: shift.id, ...shiftSchema.parse(toShiftValues(shift)) },
  });
  const submission = useFormSubmission(form, {
    save: (fields) =>
      saveShift(fields, {
        title: form.getValues('employee')?.name ?? title,
        detail: `${title} · ${formatDate(fields.date)} ${fields.startTime} – ${fields.endTime}`,
      }),
    sentMessage: t(shift ? 'schedule.saved' : 'schedule.added'),
  });
  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={title} subtitle={t('schedule.companyTime')} />}
    >
      {modeSwitch}
      <ShiftFormFields form={form} />
      {shift && <DeleteShiftButton shift={shift} onDeleted={submission.closeForm} />}
    </FormScreen>
  );
}
