import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatTime, getNow } from '@/utils/dates';

import { DateTimeField, type DateTimeOptions } from './DateTimeField';
import type { BoundFieldProps } from './types';

/** Binds an `HH:mm` string, which is empty while no time is chosen. */
export function TimeField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & DateTimeOptions,
): ReactElement {
  return (
    <DateTimeField {...props} mode="time" icon="time-outline" initialValue={formatTime(getNow())} />
  );
}
