import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { radii, sizes, useTheme, type Tone } from '@/theme';

/** A month and a day at the start of a row. Screen readers skip it, so the row must name the date. */
export function DateSquare({ date, tone }: { date: string; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.square, { backgroundColor: colors.tones[tone].fill }]}>
      <Text variant="tab" color={tone} allowFontScaling={false}>
        {format(parseISO(date), 'MMM')}
      </Text>
      <Text variant="rowTitle" color={tone} allowFontScaling={false}>
        {format(parseISO(date), 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconSquare,
  },
});
