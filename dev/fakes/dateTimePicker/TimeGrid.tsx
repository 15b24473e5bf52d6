import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { spacing, textStyles, useTheme } from '@/theme';

import { GridCell, gridStyle } from './GridCell';

const COLUMN_COUNT = 6;

function listTwoDigitNumbers(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, '0'));
}

interface TimeGridProps {
  value: string;
  onChange(time: string): void;
}

export function TimeGrid({ value, onChange }: TimeGridProps): ReactElement {
  const { colors } = useTheme();
  const [hour, minute] = value.split(':');
  const sections = [
    { title: 'Hour', options: listTwoDigitNumbers(24, 1), toTime: (h: string) => `${h}:${minute}` },
    { title: 'Minute', options: listTwoDigitNumbers(12, 5), toTime: (m: string) => `${hour}:${m}` },
  ];
  return (
    <View>
      {sections.map(({ title, options, toTime }) => (
        <View key={title} style={gridStyle}>
          <Text style={[styles.title, { color: colors.secondaryText }]}>{title}</Text>
          {options.map((option) => (
            <GridCell
              key={option}
              text={option}
              accessibilityLabel={`${title} ${option}`}
              columnCount={COLUMN_COUNT}
              isSelected={toTime(option) === value}
              onPress={() => onChange(toTime(option))}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { ...textStyles.sectionLabel, width: '100%', paddingVertical: spacing.sm },
});
