import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { EmployeePickerSheet } from './EmployeePickerSheet';
import { ReferenceField, type ReferenceFieldProps } from './ReferenceField';

/** Binds a `Reference` to an active colleague, or null. */
export function EmployeeField<Values extends FieldValues, Output>(
  props: ReferenceFieldProps<Values, Output>,
): ReactElement {
  return (
    <ReferenceField
      {...props}
      icon="person-outline"
      renderPicker={(pickerProps) => <EmployeePickerSheet {...pickerProps} />}
    />
  );
}
