import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { brandColors, radii, sizes, spacing, useTheme } from '@/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** An unbound switch whose whole row is the touch target. Place it in a `Card` or a footer. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="rowTitle" color={isDisabled ? 'secondary' : 'default'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="detail" color="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.accent : colors.fieldBorder },
          isDisabled && styles.disabled,
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + TRACK_PADDING * 2,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.45 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: brandColors.onPrimary,
  },
});
