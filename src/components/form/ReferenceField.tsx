import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Reference } from '@/validators/references';

import type { IconName } from '../Icon';
import { PickerField } from './PickerField';
import type { BoundFieldProps } from './types';

export interface ReferenceFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  /** Names what an empty value means. */
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  isDisabled?: boolean;
}

export interface ReferencePickerProps {
  title: string;
  isVisible: boolean;
  value: Reference | null;
  onChange(value: Reference): void;
  onClose(): void;
}

/** The shared implementation of the fields that bind a `Reference`, or null while there is none. */
export function ReferenceField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable = false,
  renderPicker,
  ...fieldProps
}: ReferenceFieldProps<Values, Output> & {
  icon: IconName;
  renderPicker(props: ReferencePickerProps): ReactNode;
}): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: Reference | null = field.value;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        ref={ref}
        valueLabel={value?.name}
        error={fieldState.error?.message}
        onPress={openPicker}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
      {renderPicker({
        title: fieldProps.label,
        isVisible: isOpen,
        value,
        onChange: field.onChange,
        onClose: () => setIsOpen(false),
      })}
    </>
  );
}
