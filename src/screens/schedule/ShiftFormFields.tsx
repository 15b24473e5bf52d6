import { useEffect, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { EmployeeField } from '@/components/form/EmployeeField';
import { PointField } from '@/components/form/PointField';
import { TimeField } from '@/components/form/TimeField';
import { Row } from '@/components/Row';
import { t } from '@/i18n';
import type { ShiftFields, ShiftValues } from '@/validators/shift';

import { ShiftLengthCard } from './ShiftLengthCard';

export type ShiftFormState = UseFormReturn<ShiftValues, unknown, ShiftFields>;

interface ShiftFormFieldsProps {
  form: ShiftFormState;
  /** False for the shifts of a series, which keep their dates. */
  hasDate?: boolean;
}

export function ShiftFormFields({ form, hasDate = true }: ShiftFormFieldsProps): ReactElement {
  const { control } = form;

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
    <>
      <EmployeeField control={control} name="employee" label={t('schedule.employee')} />
      <PointField control={control} name="point" label={t('schedule.point')} />
      {hasDate && <DateField control={control} name="date" label={t('schedule.date')} />}
      <Row>
        <TimeField control={control} name="startTime" label={t('schedule.start')} />
        <TimeField control={control} name="endTime" label={t('schedule.end')} />
      </Row>
      <ShiftLengthCard control={control} />
    </>
  );
}
