import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatDate, getToday } from '@/utils/dates';

import { DateTimeField, type DateTimeOptions } from './DateTimeField';
import type { BoundFieldProps } from './types';

interface DateFieldProps<Values extends FieldValues, Output>
  extends BoundFieldProps<Values, Output>, DateTimeOptions {
  minimumDate?: string;
  maximumDate?: string;
}

function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

/** Binds a `yyyy-MM-dd` string, which is empty while no date is chosen. */
export function DateField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
): ReactElement {
  return (
    <DateTimeField
      {...props}
      mode="date"
      icon="calendar-outline"
      initialValue={clampDate(getToday(), props.minimumDate, props.maximumDate)}
      formatValue={formatDate}
    />
  );
}
