import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const LIGHT = { land: '#eef1f6', street: '#ffffff', building: '#dfe4ed', park: '#d8ecdf' };
const DARK = { land: '#141a24', street: '#1a222f', building: '#1f2835', park: '#172a2a' };

const STREETS_PATH = 'M0 112H400M0 262H400M122 0V400M292 0V262M122 190H292M230 262V400';

/** Each entry is x, y, width and height. */
const BUILDINGS = [
  [-10, 14, 62, 40],
  [60, 14, 48, 84],
  [-10, 62, 62, 36],
  [136, 10, 78, 88],
  [222, 10, 56, 44],
  [222, 62, 56, 36],
  [306, 24, 104, 74],
  [12, 126, 96, 52],
  [12, 186, 44, 62],
  [64, 186, 44, 62],
  [136, 126, 58, 50],
  [202, 126, 76, 50],
  [136, 204, 142, 44],
  [306, 204, 104, 44],
  [136, 276, 80, 50],
  [136, 334, 80, 76],
  [244, 276, 66, 96],
  [318, 276, 72, 58],
] as const;

const PARKS = [
  [306, 126, 104, 70],
  [-10, 276, 118, 110],
] as const;

/** Schematic streets and buildings. They represent no real location. */
export function MapBackdrop(): ReactElement {
  const palette = useTheme().isDark ? DARK : LIGHT;

  function renderBlocks(blocks: typeof BUILDINGS | typeof PARKS, fill: string): ReactElement[] {
    return blocks.map(([x, y, width, height]) => (
      <Rect key={`${x},${y}`} x={x} y={y} width={width} height={height} rx={7} fill={fill} />
    ));
  }

  return (
    <Svg style={styles.backdrop} viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={400} fill={palette.land} />
      <Path d={STREETS_PATH} stroke={palette.street} strokeWidth={13} fill="none" />
      {renderBlocks(BUILDINGS, palette.building)}
      {renderBlocks(PARKS, palette.park)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', width: '100%', height: '100%' },
});
