import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chips } from '../Chips';
import type { Option } from '../options';
import { Field } from './Field';
import type { BoundFieldProps } from './types';

interface ChipsFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  options: readonly Option[];
  isMultiple?: boolean;
}

/** Binds a string, or an array of strings with `isMultiple`. */
export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  isMultiple = false,
}: ChipsFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const chipsProps = { label, options, onChange: field.onChange };
  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      {isMultiple ? (
        <Chips<string> {...chipsProps} isMultiple value={field.value ?? []} />
      ) : (
        <Chips<string> {...chipsProps} value={field.value} />
      )}
    </Field>
  );
}
