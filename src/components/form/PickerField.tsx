import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';

import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { Field, type FieldHandle } from './Field';
import { FieldBox } from './FieldBox';
import { PickerValue, type PickerValueProps } from './PickerValue';

interface PickerFieldProps extends PickerValueProps {
  label: string;
  hint?: string;
  error?: string;
  onPress(): void;
  /** Adds a clear button while there is a value. */
  onClear?(): void;
  isDisabled?: boolean;
  ref?: Ref<FieldHandle>;
}

/** An unbound field that opens a picker. Its accessible name is "label, value" or the label. */
export function PickerField({
  label,
  hint,
  error,
  onPress,
  onClear,
  isDisabled = false,
  hasChevron = true,
  ref,
  ...valueProps
}: PickerFieldProps): ReactElement {
  const value = valueProps.valueLabel;
  const isClearable = onClear !== undefined && Boolean(value) && !isDisabled;
  return (
    <Field ref={ref} label={label} hint={hint} error={error}>
      <FieldBox hasError={Boolean(error)} isDisabled={isDisabled}>
        <Touchable
          aria-label={value ? t('components.labelWithValue', { label, value }) : label}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.button}
        >
          <PickerValue {...valueProps} hasChevron={hasChevron && !isClearable && !isDisabled} />
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="secondary"
            label={t('components.clearField', { label })}
            onPress={onClear}
          />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, alignSelf: 'stretch' } });
