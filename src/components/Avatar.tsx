import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '@/theme';

import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['accent', 'success', 'info', 'pink', 'orange'];

const SIZES = {
  small: { diameter: 32, variant: 'pill' },
  regular: { diameter: 40, variant: 'control' },
  medium: { diameter: 44, variant: 'button' },
  large: { diameter: 64, variant: 'screenTitle' },
} as const;

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

function getNameTone(name: string): Tone {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'accent';
}

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, size = 'regular' }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { diameter, variant } = SIZES[size];
  const tone = getNameTone(name);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors.tones[tone].fill },
      ]}
    >
      <Text variant={variant} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
