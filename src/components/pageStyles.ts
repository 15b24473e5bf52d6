import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

/** Room under the caret for a field's lower edge and its error while the keyboard is open. */
export const CARET_CLEARANCE = spacing.xxl + spacing.xl;

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  /** The padding and gap of the scrolling content of a screen or a sheet. */
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
