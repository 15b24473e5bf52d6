import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ROW_INSET } from './Divider';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  /** Text, or an element such as a `StatusPill`. */
  value: ReactNode;
  /** Puts the value under the label, for free text. */
  isStacked?: boolean;
}

/** A label and its value, as a row of a `ListCard`. */
export function DetailRow({ label, value, isStacked = false }: DetailRowProps): ReactElement {
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <View style={[styles.row, isStacked ? styles.stacked : styles.inline]}>
      <Text variant="detail" color="secondary" style={!isStacked && styles.inlineLabel}>
        {label}
      </Text>
      {isText ? (
        <Text
          variant={isStacked ? 'body' : 'rowTitle'}
          align={isStacked ? 'left' : 'right'}
          style={!isStacked && styles.inlineValue}
        >
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingHorizontal: ROW_INSET, paddingVertical: spacing.md },
  inline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
  stacked: { gap: spacing.xs },
  inlineLabel: { maxWidth: '50%', flexShrink: 0 },
  inlineValue: { flex: 1, minWidth: 0 },
});
