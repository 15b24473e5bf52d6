import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { Option } from '../options';
import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';
import type { BoundFieldProps } from './types';

interface SegmentedFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  options: readonly Option[];
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
}

/** Binds a string. */
export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  isLabelHidden = false,
}: SegmentedFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <SegmentedControl<string>
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
