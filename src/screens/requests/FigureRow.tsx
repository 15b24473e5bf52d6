import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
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
  const isNarrow = useIsNarrow();
  const isPair = figures.length === 2;
  return (
    <View style={[styles.row, !isPair && styles.wrapping]}>
      {figures.map(({ label, value, color }, index) => {
        const align = isPair && index === 1 ? 'right' : 'left';
        return (
          <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.figure}>
            <Text variant="detail" color="secondary" align={align}>
              {label}
            </Text>
            <Text variant={isNarrow ? 'heading' : variant} color={color} align={align}>
              {value}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.md,
  },
  wrapping: { flexWrap: 'wrap' },
  figure: { flexShrink: 1 },
});
