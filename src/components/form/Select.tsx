import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { textStyles, useTheme } from '@/theme';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import type { Option } from '../options';
import { Field, type FieldHandle } from './Field';
import { FieldBox } from './FieldBox';
import { PickerField } from './PickerField';
import { PickerValue } from './PickerValue';

export interface SelectProps {
  label: string;
  /** To offer "none" or "all", include an option whose value is the empty string. */
  options: readonly Option[];
  value: string;
  onChange(value: string): void;
  placeholder?: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
  ref?: Ref<FieldHandle>;
}

function WheelSelect({ options, value, onChange, ...fieldProps }: SelectProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);
  const selectedOption = options.find((option) => option.value === value);

  function openWheel(): void {
    // The wheel reports only changes, so the draft starts at the row that it shows.
    setDraftValue((selectedOption ?? options[0])?.value ?? value);
    setIsOpen(true);
  }

  function confirmDraft(): void {
    onChange(draftValue);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField {...fieldProps} valueLabel={selectedOption?.label} onPress={openWheel} />
      <BottomSheet
        isVisible={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.done')} onPress={confirmDraft} />}
      >
        <Picker
          accessibilityLabel={fieldProps.label}
          selectedValue={draftValue}
          onValueChange={setDraftValue}
          itemStyle={{ color: colors.text, fontSize: textStyles.heading.fontSize }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </BottomSheet>
    </>
  );
}

function DialogSelect({
  label,
  options,
  value,
  onChange,
  placeholder = t('components.choose'),
  icon,
  hint,
  error,
  isDisabled = false,
  ref,
}: SelectProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const items = selectedOption ? options : [{ value, label: placeholder }, ...options];
  return (
    <Field ref={ref} label={label} hint={hint} error={error}>
      <FieldBox hasError={Boolean(error)} isFocused={isFocused} isDisabled={isDisabled}>
        <View aria-hidden style={styles.value}>
          <PickerValue
            valueLabel={selectedOption?.label}
            placeholder={placeholder}
            icon={icon}
            hasChevron={!isDisabled}
          />
        </View>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          enabled={!isDisabled}
          selectedValue={value}
          onValueChange={(nextValue) => onChange(nextValue)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.picker}
        >
          {items.map((item) => (
            <Picker.Item key={item.value} label={item.label} value={item.value} />
          ))}
        </Picker>
      </FieldBox>
    </Field>
  );
}

/** An unbound select: a wheel in a sheet on iOS, and the system's dialog on Android. */
export function Select(props: SelectProps): ReactElement {
  return Platform.OS === 'ios' ? <WheelSelect {...props} /> : <DialogSelect {...props} />;
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  // The native control takes the touches, invisibly, over a value drawn like the other fields.
  // Screen readers skip a view whose opacity is exactly 0.
  picker: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0.002 },
});
