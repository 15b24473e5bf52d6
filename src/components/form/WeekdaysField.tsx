import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/theme';
import { formatWeekday, WEEKDAYS } from '@/utils/weekdays';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsNarrow } from '../useIsNarrow';
import { Field } from './Field';
import type { BoundFieldProps } from './types';

const CELL_PADDING = spacing.xs / 2;

/** Binds a sorted array of ISO weekday numbers. */
export function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, Output>): ReactElement {
  const { colors } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const selectedDays: number[] = value;
  // Seven touch targets do not fit in a narrow line, so the week takes two.
  const cellStyle = useIsNarrow() ? styles.quarterCell : styles.equalCell;

  function toggleDay(day: number): void {
    const otherDays = selectedDays.filter((selectedDay) => selectedDay !== day);
    onChange(selectedDays.includes(day) ? otherDays : [...otherDays, day].sort());
  }

  return (
    <Field ref={ref} label={label} hint={hint} error={error?.message}>
      <View role="group" aria-label={label} style={styles.week}>
        {WEEKDAYS.map((day) => {
          const isSelected = selectedDays.includes(day);
          return (
            <Touchable
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day)}
              aria-checked={isSelected}
              onPress={() => toggleDay(day)}
              style={cellStyle}
            >
              <View
                style={[
                  styles.day,
                  isSelected
                    ? { backgroundColor: colors.accent, borderColor: colors.accent }
                    : { backgroundColor: colors.surface, borderColor: colors.fieldBorder },
                ]}
              >
                <Text
                  variant="label"
                  color={isSelected ? 'onAccent' : 'default'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {formatWeekday(day)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  equalCell: { flex: 1, padding: CELL_PADDING },
  quarterCell: { width: '25%', padding: CELL_PADDING },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.iconSquare,
  },
});
