import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field } from './Field';
import { SwitchRow } from './SwitchRow';
import type { BoundFieldProps } from './types';

/** Binds a boolean. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: BoundFieldProps<Values, Output> & { isDisabled?: boolean }): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <Field ref={ref} error={fieldState.error?.message}>
      <SwitchRow {...rowProps} value={Boolean(field.value)} onChange={field.onChange} />
    </Field>
  );
}
