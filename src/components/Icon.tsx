import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { getContentColor, useTheme, type ContentColor } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({ name, size = 20, color = 'default' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getContentColor(colors, color)} />;
}
