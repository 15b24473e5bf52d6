import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

interface FooterProps {
  bottomInset: number;
  children: ReactNode;
}

/** The pinned bar behind the `footer` prop of screens and sheets. */
export function Footer({ bottomInset, children }: FooterProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.footer,
        {
          paddingBottom: bottomInset + spacing.md,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
