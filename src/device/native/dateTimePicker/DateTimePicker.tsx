import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '../../views';
import { PickerSheet } from './PickerSheet';
import { formatPickerValue, toPickerDates } from './pickerValues';

function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, onConfirm, onDismiss } = props;
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerValue(date, mode)));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(props),
      mode,
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss,
    }),
  );

  // Opened once per mount: opening again on a render would reset the user's selection.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, onConfirm, onDismiss } = props;
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(props.value);
  return (
    <PickerSheet title={title} onConfirm={() => onConfirm(value)} onDismiss={onDismiss}>
      <SystemPicker
        {...toPickerDates({ ...props, value })}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setValue(formatPickerValue(date, mode))}
        style={styles.picker}
      />
    </PickerSheet>
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
