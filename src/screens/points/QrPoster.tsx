import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { encode } from 'uqr';

import { t } from '@/i18n';
import { brandColors, radii, textStyles } from '@/theme';

const WIDTH = 256;
const CODE_SIZE = 184;
/** The quiet zone: over four modules wide, even for the smallest code of 21 modules. */
const MARGIN = (WIDTH - CODE_SIZE) / 2;
const MAX_LINE_COUNT = 5;
/** SVG text does not wrap. This matches up to 20 characters, ending at a space or hyphen if it can. */
const LINE_PATTERN = /\S.{0,19}(?=\s|$)|\S{1,19}-|\S{20}/gu;

interface QrPosterProps {
  name: string;
  value: string;
  ref?: Ref<Svg>;
}

/** One unit square for each dark module. */
function buildModulePath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** The code and the point's name, black on white in both themes, as they are printed. */
export function QrPoster({ name, value, ref }: QrPosterProps): ReactElement {
  const { fontFamily, fontSize, lineHeight } = textStyles.heading;
  const lines = (name.match(LINE_PATTERN) ?? []).slice(0, MAX_LINE_COUNT);
  const modules = encode(value, { border: 0, ecc: 'M' }).data;
  const height = WIDTH + (lines.length + 1) * lineHeight;
  return (
    <View accessible role="img" aria-label={t('points.qr.image', { name })} style={styles.poster}>
      <Svg ref={ref} width={WIDTH} height={height} viewBox={`0 0 ${WIDTH} ${height}`}>
        <Rect width={WIDTH} height={height} fill={brandColors.paper} />
        <Path
          d={buildModulePath(modules)}
          transform={`translate(${MARGIN} ${MARGIN}) scale(${CODE_SIZE / modules.length})`}
          fill={brandColors.ink}
        />
        {lines.map((line, index) => (
          <Text
            key={index}
            x={WIDTH / 2}
            y={WIDTH + fontSize + index * lineHeight}
            textAnchor="middle"
            fontFamily={fontFamily}
            fontSize={fontSize}
            fill={brandColors.ink}
          >
            {line}
          </Text>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { alignSelf: 'center', borderRadius: radii.field, overflow: 'hidden' },
});
