import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing } from '@/theme';

/** Skeletons in the shape of a screen, which screen readers announce once as loading. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={t('components.loading')} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.lg } });
