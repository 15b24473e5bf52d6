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
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      {isText ? (
        <Text variant={isStacked ? 'body' : 'rowTitle'} style={!isStacked && styles.inlineValue}>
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
  // A value that does not fit beside its label moves under it.
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  stacked: { gap: spacing.xs },
  inlineValue: { maxWidth: '100%' },
});
