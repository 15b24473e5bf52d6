import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field } from './Field';
import { Input, type InputProps } from './Input';
import type { BoundFieldProps } from './types';

type TextFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'defaultValue' | 'hasError' | 'onBlur' | 'ref'>;

/** Binds a string. `onChangeText` runs after the form has the new text. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        aria-label={label}
        {...inputProps}
        ref={ref}
        value={value ?? ''}
        hasError={error !== undefined}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
      />
    </Field>
  );
}
