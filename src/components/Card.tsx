import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Fills the card with the tone's tint. */
  tone?: Tone;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The fill, border and shadow that cards, tiles and the tab bar share. */
export function useCardStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  };
}

export function Card({ children, tone, onPress, style }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    useCardStyle(),
    styles.card,
    tone && { backgroundColor: colors.tones[tone].fill, borderWidth: 0 },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, gap: spacing.md } });
