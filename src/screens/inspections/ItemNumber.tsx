import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { radii, spacing, useTheme } from '@/theme';

export function ItemNumber({ index }: { index: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors.tones.accent.fill }]}>
      <Text variant="pill" color="accent" isTabular>
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
