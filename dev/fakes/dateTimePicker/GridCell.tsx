import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { radii, sizes, textStyles, useTheme } from '@/theme';

interface GridCellProps {
  text: string;
  accessibilityLabel: string;
  columnCount: number;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function GridCell(props: GridCellProps): ReactElement {
  const { text, accessibilityLabel, columnCount, isSelected, isDisabled, onPress } = props;
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        { width: `${100 / columnCount}%` },
        pressed && { backgroundColor: colors.tones.accent.fill },
        isSelected && { backgroundColor: colors.accent },
        isDisabled && styles.disabled,
      ]}
    >
      <Text style={[textStyles.rowTitle, { color: isSelected ? colors.onAccent : colors.text }]}>
        {text}
      </Text>
    </Pressable>
  );
}

export const gridStyle = { flexDirection: 'row', flexWrap: 'wrap' } as const;

const styles = StyleSheet.create({
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconSquare,
  },
  disabled: { opacity: 0.3 },
});
