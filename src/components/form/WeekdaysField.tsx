import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { formatWeekday, WEEKDAYS } from '@/utils/weekdays';

import { Chips } from '../Chips';
import { Field } from './Field';
import type { BoundFieldProps } from './types';

const OPTIONS = WEEKDAYS.map((day) => ({ value: String(day), label: formatWeekday(day) }));

/** Binds a sorted array of ISO weekday numbers. */
export function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Chips<string>
        isMultiple
        label={label}
        options={OPTIONS}
        value={field.value.map(String)}
        onChange={(values) => field.onChange(values.map(Number).sort())}
      />
    </Field>
  );
}
