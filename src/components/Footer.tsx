import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { useBottomBarLayout } from './overlay/bottomBars';

export const IsInFooterContext = createContext(false);

interface FooterProps {
  bottomInset: number;
  children: ReactNode;
}

/** The pinned bar behind the `footer` prop of screens and sheets. */
export function Footer({ bottomInset, children }: FooterProps): ReactElement {
  const { colors } = useTheme();
  const handleLayout = useBottomBarLayout();
  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.footer,
        {
          paddingBottom: bottomInset + spacing.md,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      ]}
    >
      <IsInFooterContext value>{children}</IsInFooterContext>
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
