import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { EmployeeField } from '@/components/form/EmployeeField';
import { PointField } from '@/components/form/PointField';
import { TimeField } from '@/components/form/TimeField';
import { FormScreen } from '@/components/FormScreen';
import { Row } from '@/components/Row';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useSaveRecord } from '@/hooks/useSaveRecord';
import { t } from '@/i18n';
import type { ShiftSummary } from '@/services/generated/api';
import { createShift, updateShift } from '@/services/operations/shifts';
import { formatDate } from '@/utils/dates';
import { shiftSchema, type ShiftFields, type ShiftValues } from '@/validators/shift';

import { DeleteShiftButton } from './DeleteShiftButton';
import { ShiftLengthCard } from './ShiftLengthCard';

interface ShiftFormProps {
  /** The shift to edit. Omit it to plan one. */
  shift?: ShiftSummary;
  defaultValues: ShiftValues;
}

export function ShiftForm({ shift, defaultValues }: ShiftFormProps): ReactElement {
  const title = t(shift ? 'schedule.edit' : 'schedule.new');
  const form = useForm({ resolver: zodResolver(shiftSchema), defaultValues });
  const { control } = form;
  const saveShift = useSaveRecord<ShiftFields>({
    create: createShift,
    update: updateShift,
    record: shift && { id: shift.id, ...shiftSchema.parse(defaultValues) },
  });
  const submission = useFormSubmission(form, {
    save: (fields) =>
      saveShift(fields, {
        title: form.getValues('employee')?.name ?? title,
        detail: `${title} · ${formatDate(fields.date)} ${fields.startTime} – ${fields.endTime}`,
      }),
    sentMessage: t(shift ? 'schedule.saved' : 'schedule.added'),
  });

  // The server reports an overlap on `startTime`, but a change to another field can resolve it.
  useEffect(
    () =>
      form.subscribe({
        name: ['employee', 'date', 'endTime'],
        formState: { values: true },
        callback: ({ type }) => type === 'change' && form.clearErrors('startTime'),
      }),
    [form],
  );

  return (
    <FormScreen
      {...submission}
      submitLabel={t('common.save')}
      header={<ScreenHeader title={title} subtitle={t('schedule.companyTime')} />}
    >
      <EmployeeField control={control} name="employee" label={t('schedule.employee')} />
      <PointField control={control} name="point" label={t('schedule.point')} />
      <DateField control={control} name="date" label={t('schedule.date')} />
      <Row>
        <TimeField control={control} name="startTime" label={t('schedule.start')} />
        <TimeField control={control} name="endTime" label={t('schedule.end')} />
      </Row>
      <ShiftLengthCard control={control} />
      {shift && <DeleteShiftButton shift={shift} onDeleted={submission.closeForm} />}
    </FormScreen>
  );
}
