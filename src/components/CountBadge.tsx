import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a count of 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.tones.danger.text }, style]}>
      <Text variant="tab" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
});
