import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { VALUE_FORMATS } from '@/device/native/dateTimePicker/valueFormats';
import { spacing, textStyles, useTheme } from '@/theme';

import { GridCell, gridStyle } from './GridCell';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const COLUMN_COUNT = WEEKDAYS.length;

interface CalendarGridProps {
  value: string;
  isSelectable(date: string): boolean;
  onChange(date: string): void;
}

export function CalendarGrid({ value, isSelectable, onChange }: CalendarGridProps): ReactElement {
  const { colors } = useTheme();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));

  function renderMonthButton(text: string, label: string, monthCount: number): ReactElement {
    return (
      <GridCell
        text={text}
        accessibilityLabel={label}
        columnCount={COLUMN_COUNT}
        onPress={() => setMonth(addMonths(month, monthCount))}
      />
    );
  }

  return (
    <View>
      <View style={styles.header}>
        {renderMonthButton('←', 'Previous month', -1)}
        <Text style={[textStyles.button, { color: colors.text }]}>
          {format(month, 'MMMM yyyy')}
        </Text>
        {renderMonthButton('→', 'Next month', 1)}
      </View>
      <View style={gridStyle}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} style={[styles.weekday, { color: colors.secondaryText }]}>
            {weekday}
          </Text>
        ))}
        <View style={{ width: `${((getISODay(month) - 1) * 100) / COLUMN_COUNT}%` }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => {
          const date = format(day, VALUE_FORMATS.date);
          return (
            <GridCell
              key={date}
              text={format(day, 'd')}
              accessibilityLabel={format(day, 'd MMMM yyyy')}
              columnCount={COLUMN_COUNT}
              isSelected={date === value}
              isDisabled={!isSelectable(date)}
              onPress={() => onChange(date)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  weekday: {
    ...textStyles.sectionLabel,
    width: `${100 / COLUMN_COUNT}%`,
    paddingVertical: spacing.sm,
    textAlign: 'center',
  },
});
