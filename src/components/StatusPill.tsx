import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { brandColors, radii, spacing, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone?: Tone | 'onBrand';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
  style,
}: StatusPillProps): ReactElement {
  const { colors } = useTheme();
  const fill = tone === 'onBrand' ? brandColors.translucentFill : colors.tones[tone].fill;
  // The outer row keeps the pill at its content's width in any parent.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text variant="pill" color={tone} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
