import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing, type ContentColor } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers, where several actions share one label. */
  accessibilityLabel?: string;
}

interface TextLinkProps extends Action {
  color?: ContentColor;
  icon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'accent',
  icon,
  isDisabled = false,
  style,
}: TextLinkProps): ReactElement {
  const contentColor = isDisabled ? 'secondary' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.link, style]}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <Text variant="label" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
