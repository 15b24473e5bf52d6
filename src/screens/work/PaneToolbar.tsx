import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pageStyles } from '@/components/pageStyles';
import { spacing } from '@/theme';

interface PaneToolbarProps {
  /** `Chips` that choose the list. */
  children: ReactNode;
  /** Icon buttons. */
  trailing?: ReactNode;
}

/** The first row of a pane's list header. */
export function PaneToolbar({ children, trailing }: PaneToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <View style={pageStyles.fill}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
