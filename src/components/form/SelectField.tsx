import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Select, type SelectProps } from './Select';
import type { BoundFieldProps } from './types';

type SelectFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  Pick<SelectProps, 'options' | 'placeholder' | 'icon' | 'isDisabled'>;

/** Binds a string, which is empty while nothing is chosen. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <Select
      {...selectProps}
      ref={ref}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
