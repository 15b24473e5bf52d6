import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useDevice, type DateTimePickerProps } from '@/device';

import type { IconName } from '../Icon';
import { PickerField } from './PickerField';
import type { BoundFieldProps } from './types';

export interface DateTimeOptions {
  placeholder?: string;
  /** Adds a button that sets the value to the empty string. */
  isClearable?: boolean;
  isDisabled?: boolean;
  /** Runs after the form has the new value. */
  onChange?(value: string): void;
}

interface DateTimeFieldProps<Values extends FieldValues, Output>
  extends
    BoundFieldProps<Values, Output>,
    DateTimeOptions,
    Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  icon: IconName;
  /** Where the picker starts while the field is empty. */
  initialValue: string;
  formatValue?(value: string): string;
}

/** The shared implementation of `DateField` and `TimeField`. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  minimumDate,
  maximumDate,
  initialValue,
  formatValue = String,
  isClearable = false,
  onChange,
  ...fieldProps
}: DateTimeFieldProps<Values, Output>): ReactElement {
  const { DateTimePicker } = useDevice();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function setValue(value: string): void {
    setIsOpen(false);
    field.onChange(value);
    field.onBlur();
    onChange?.(value);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        ref={ref}
        hasChevron={false}
        valueLabel={field.value ? formatValue(field.value) : null}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => setValue('') : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={field.value || initialValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={setValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
