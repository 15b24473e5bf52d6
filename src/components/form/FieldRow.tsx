import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Row } from '../Row';
import { useIsNarrow } from '../useIsNarrow';

/** Two fields side by side, or stacked where half a line cannot hold a date or an error. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return useIsNarrow() ? <View style={styles.stack}>{children}</View> : <Row>{children}</Row>;
}

const styles = StyleSheet.create({ stack: { gap: spacing.lg } });
