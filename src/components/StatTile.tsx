import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { spacing, useTheme, type ContentColor, type Tone } from '@/theme';

import { useCardStyle } from './Card';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

interface StatTileProps {
  figure: string | number;
  label: string;
  figureColor?: ContentColor;
  icon?: IconName;
  tone?: Tone;
  /** Puts the icon beside the figure, for two tiles in a `Row`. */
  isHorizontal?: boolean;
  onPress?(): void;
  isSelected?: boolean;
}

export function StatTile({
  figure,
  label,
  figureColor,
  icon,
  tone,
  isHorizontal = false,
  onPress,
  isSelected,
}: StatTileProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const tileProps = {
    accessible: true,
    'aria-label': t('components.labelWithValue', { label, value: figure }),
    style: [
      useCardStyle(),
      styles.tile,
      isHorizontal && styles.horizontal,
      isNarrow && styles.narrow,
      isSelected && { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    ],
    children: (
      <>
        {icon && <IconSquare icon={icon} tone={tone} size="small" />}
        <View style={styles.texts}>
          <Text
            variant={isNarrow ? 'compactFigure' : 'figure'}
            color={figureColor}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {figure}
          </Text>
          <Text
            variant={icon || isNarrow ? 'caption' : 'detail'}
            color="secondary"
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </View>
      </>
    ),
  };
  if (!onPress) return <View {...tileProps} />;
  return <Touchable {...tileProps} aria-selected={isSelected} onPress={onPress} />;
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  narrow: { gap: spacing.sm, paddingLeft: spacing.sm + 2, paddingRight: 2 },
  texts: { flexShrink: 1 },
});
