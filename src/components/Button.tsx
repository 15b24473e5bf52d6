import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  brandColors,
  getContentColor,
  radii,
  sizes,
  spacing,
  useTheme,
  type Colors,
  type ContentColor,
} from '@/theme';

import { IsInFooterContext } from './Footer';
import { Icon, type IconName } from './Icon';
import { startDoubleTapGuard } from './overlay/DoubleTapGuard';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The `onBrand` variants are for the indigo shift card. */
export type ButtonVariant =
  'primary' | 'secondary' | 'tinted' | 'danger' | 'onBrand' | 'onBrandSecondary';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  fill: string;
  content: ContentColor;
  border?: string;
}

function getButtonColors(colors: Colors, variant: ButtonVariant): ButtonColors {
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    primary: { fill: colors.accent, content: 'onAccent' },
    secondary: { fill: colors.surface, content: 'default', border: colors.fieldBorder },
    tinted: { fill: colors.tones.accent.fill, content: 'accent' },
    danger: { fill: colors.tones.danger.fill, content: 'danger' },
    onBrand: { fill: brandColors.onPrimary, content: 'brand' },
    onBrandSecondary: { fill: brandColors.translucentFill, content: 'onBrand' },
  };
  return colorsByVariant[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content, border } = getButtonColors(colors, variant);
  const isInFooter = useContext(IsInFooterContext);

  function handlePress(): void {
    // The next screen or step has its own button at the same position.
    if (isInFooter) startDoubleTapGuard();
    onPress();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        size === 'small' && styles.small,
        { backgroundColor: fill },
        border !== undefined && { borderWidth: 1, borderColor: border },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getContentColor(colors, content)} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <Text
        variant={size === 'small' ? 'control' : 'button'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.field },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
