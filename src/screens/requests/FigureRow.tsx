import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing, type ContentColor } from '@/theme';

export interface Figure {
  label: string;
  value: string | number;
  color?: ContentColor;
}

interface FigureRowProps {
  figures: Figure[];
  variant?: 'figure' | 'heading';
}

/** Labelled values across a card. The second of a pair is aligned to the right. */
export function FigureRow({ figures, variant = 'figure' }: FigureRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }, index) => {
        const align = figures.length === 2 && index === 1 ? 'right' : 'left';
        return (
          <View key={label} accessible aria-label={`${label}, ${value}`}>
            <Text variant="detail" color="secondary" align={align}>
              {label}
            </Text>
            <Text variant={variant} color={color} align={align}>
              {value}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.md },
});
