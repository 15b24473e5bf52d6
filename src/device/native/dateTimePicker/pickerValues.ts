import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

import type { DateTimePickerProps } from '../../views';
import { VALUE_FORMATS } from './valueFormats';

/** A date with no daylight saving transition, so that every time of day exists on it. */
const REFERENCE_DATE = new Date(2021, 0, 13);

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Values are wall-clock text, so they are parsed and formatted in the phone's own time zone. */
export function toPickerDates(props: DateTimePickerProps): PickerDates {
  const { mode, value, minimumDate, maximumDate } = props;
  const date = parse(value, VALUE_FORMATS[mode], REFERENCE_DATE);
  if (mode === 'time') return { value: date };
  return {
    value: date,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

export function formatPickerValue(date: Date, mode: DateTimePickerProps['mode']): string {
  return format(date, VALUE_FORMATS[mode]);
}
