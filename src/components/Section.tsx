import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';
import { TextLink, type Action } from './TextLink';

interface SectionProps {
  label: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ label, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="sectionLabel" color="secondary" style={styles.label}>
          {label}
        </Text>
        {action && <TextLink {...action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header is as tall as its link's touch target; the margins absorb the excess.
  section: { marginTop: -spacing.md },
  header: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 2,
    marginBottom: -spacing.xs,
  },
  label: { flex: 1, paddingVertical: spacing.sm + 2 },
  content: { gap: spacing.sm + 2 },
});
