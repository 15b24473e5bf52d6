import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { pageStyles } from '@/components/pageStyles';
import { spacing } from '@/theme';

interface PaneToolbarProps {
  /** `Chips` that choose the list. */
  children: ReactNode;
  /** Icon buttons. */
  trailing?: ReactNode;
}

/** The first row of a pane's list header. Chips that do not fit beside the buttons scroll. */
export function PaneToolbar({ children, trailing }: PaneToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={pageStyles.fill}>
        {children}
      </ScrollView>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
});
