import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { Option } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  // More segments of equal width would break the longest label.
  const maxEqualSegmentCount = useIsNarrow() ? 2 : 3;
  const isCompact = options.length > maxEqualSegmentCount;
  const selectedStyle = {
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'default' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCompact ? styles.contentWidth : styles.equalWidth,
              isSelected && selectedStyle,
            ]}
          >
            {option.icon && !isCompact && <Icon name={option.icon} size={16} color={color} />}
            <Text
              variant={isCompact ? 'label' : 'control'}
              color={color}
              align="center"
              numberOfLines={isCompact ? 1 : 2}
              adjustsFontSizeToFit={isCompact}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: radii.field },
  segment: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - TRACK_PADDING,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
