import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { radii, sizes, useTheme, type ContentColor } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** `primary` is for a screen's main action; `plain` is for use inside a row or a field. */
  variant?: 'bordered' | 'primary' | 'plain';
  color?: ContentColor;
  count?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'bordered',
  color,
  count = 0,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantStyles = {
    bordered: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    primary: { backgroundColor: colors.accent },
    plain: null,
  };
  return (
    <Touchable
      aria-label={count > 0 ? t('components.labelWithCount', { label, count }) : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variantStyles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={variant === 'primary' ? 'onAccent' : color} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -5, right: -5 },
});
