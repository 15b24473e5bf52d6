import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  getContentColor,
  textStyles,
  useTheme,
  type ContentColor,
  type TextVariant,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, for times and counters. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'default',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        textStyles[variant],
        { color: getContentColor(colors, color), textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
