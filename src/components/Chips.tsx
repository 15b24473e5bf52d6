import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import type { Option } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

type ChipsProps<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  /** One line that scrolls out to the page's edges, in place of wrapping. */
  isScrollable?: boolean;
} & (
  | { isMultiple?: false; value: Value | null | undefined; onChange(value: Value): void }
  | { isMultiple: true; value: readonly Value[]; onChange(values: Value[]): void }
);

export function Chips<Value extends string>(props: ChipsProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { label, options, isScrollable = false } = props;
  const isNarrow = useIsNarrow();

  function selectValue(value: Value): void {
    if (!props.isMultiple) props.onChange(value);
    else if (props.value.includes(value))
      props.onChange(props.value.filter((selected) => selected !== value));
    else props.onChange([...props.value, value]);
  }

  const group = (
    <View
      role={props.isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, isScrollable ? styles.line : styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = props.isMultiple
          ? props.value.includes(option.value)
          : props.value === option.value;
        const color = isSelected ? 'onAccent' : 'default';
        const icon = option.icon ?? (props.isMultiple && isSelected ? 'checkmark' : undefined);
        return (
          <Touchable
            key={option.value}
            role={props.isMultiple ? 'checkbox' : 'radio'}
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[
              styles.chip,
              isNarrow && styles.narrowChip,
              isSelected
                ? { backgroundColor: colors.accent, borderColor: colors.accent }
                : { backgroundColor: colors.surface, borderColor: colors.border },
            ]}
          >
            {icon && <Icon name={icon} size={16} color={color} />}
            <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  group: { flexDirection: 'row', gap: spacing.sm },
  line: { paddingHorizontal: spacing.page },
  wrapping: { flexWrap: 'wrap' },
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  narrowChip: { paddingHorizontal: spacing.sm + 2 },
  label: { flexShrink: 1 },
});
