import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { BottomSheet } from '../BottomSheet';
import type { IconName } from '../Icon';
import type { Option } from '../options';
import { OptionSearch } from './OptionSearch';
import { PickerField } from './PickerField';
import type { BoundFieldProps } from './types';

interface SearchableSelectFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  options: readonly Option[];
  icon?: IconName;
}

/** A `SelectField` for long lists. Binds a string, which is empty while nothing is chosen. */
export function SearchableSelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...pickerProps
}: SearchableSelectFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: string): void {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        {...pickerProps}
        ref={ref}
        valueLabel={options.find((option) => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        isScrollable={false}
        title={pickerProps.label}
        onClose={() => setIsOpen(false)}
      >
        <OptionSearch options={options} value={field.value} onSelect={selectValue} />
      </BottomSheet>
    </>
  );
}
