import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** The props of a control that is bound to react-hook-form. `Output` is the resolver's result. */
export interface BoundFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
