import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

/** The horizontal padding of a row inside a card. */
export const ROW_INSET = spacing.lg - 2;

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, isInset && styles.inset, { backgroundColor: colors.border }]} />
  );
}

const styles = StyleSheet.create({ line: { height: 1 }, inset: { marginHorizontal: ROW_INSET } });
