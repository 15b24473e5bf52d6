import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

const DIMENSIONS = {
  small: { width: 32, height: 32, borderRadius: radii.iconSquare - 2 },
  regular: { width: 40, height: 40, borderRadius: radii.iconSquare },
  large: { width: 64, height: 64, borderRadius: radii.card },
};

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof DIMENSIONS;
}

export function IconSquare({
  icon,
  tone = 'accent',
  size = 'regular',
}: IconSquareProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.square, DIMENSIONS[size], { backgroundColor: colors.tones[tone].fill }]}>
      <Icon name={icon} size={DIMENSIONS[size].width / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
