import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { radii, useTheme, type Tone } from '@/theme';

/** The width of a small `IconSquare`, so that rows with either line up. */
const SIZE = 32;

interface CheckpointNumberProps {
  index: number;
  tone?: Tone;
}

export function CheckpointNumber({ index, tone = 'neutral' }: CheckpointNumberProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors.tones[tone].fill }]}>
      <Text variant="pill" color={tone} maxFontSizeMultiplier={1.2} isTabular>
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
