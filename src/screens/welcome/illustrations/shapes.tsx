/** The parts that the welcome illustrations share. All coordinates are in a 320 × 280 canvas. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme, type Tone } from '@/theme';

const CANVAS_WIDTH = 320;
const CANVAS_HEIGHT = 280;

/** Stroked outlines in a 24 × 24 box. */
const GLYPH_PATHS = {
  beacon: 'M7 8l10 8.5-5 4.5V3l5 4.5L7 16',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5V12l3 2',
  cup: 'M4 9h12v6a5 5 0 0 1-5 5H9a5 5 0 0 1-5-5zM16 11h2a2.5 2.5 0 0 1 0 5h-2M8 3v3M12 3v3',
  mail: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 7l8 6 8-6',
  nfc: 'M5 10a4 4 0 0 1 0 4M9 8a8 8 0 0 1 0 8M13 6a12 12 0 0 1 0 12M17 4a16 16 0 0 1 0 16',
  noSignal: 'M5 20v-2M10 20v-5M15 20v-2M15 11v-1M20 20V5M4 5l17 16',
  person: 'M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8zM5 20c1-3.5 3.5-5 7-5s6 1.5 7 5',
  pin: 'M12 21c-4-4-7-7.5-7-11a7 7 0 0 1 14 0c0 3.5-3 7-7 11zM12 8a2 2 0 1 0 0 4 2 2 0 0 0 0-4z',
  plus: 'M12 6v12M6 12h12',
  qr: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h2v2h-2zM20 14v1M14 20h1M19 19h1v1h-1z',
  tick: 'M6 12.5l4 4 8-9',
};

interface Position {
  x: number;
  y: number;
}

interface GlyphProps extends Position {
  glyph: keyof typeof GLYPH_PATHS;
  size: number;
}

/** A tinted disc with a few specks, behind `children`. */
export function Canvas({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
        <Circle cx={160} cy={140} r={132} fill={colors.tones.accent.fill} />
        <Circle cx={40} cy={30} r={5} fill={colors.graphics.accentMuted} />
        <Circle cx={276} cy={20} r={3} fill={colors.graphics.warning} />
        <Circle cx={282} cy={258} r={6} fill={colors.graphics.accentMuted} />
        <Circle cx={44} cy={262} r={3} fill={colors.graphics.success} />
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** A card with a shadow. `x` and `y` are its top left corner. */
export function Panel({
  radius = 16,
  ...frame
}: Position & { width: number; height: number; radius?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Rect {...frame} y={frame.y + 4} rx={radius} fill={colors.shadow} />
      <Rect {...frame} rx={radius} fill={colors.surface} stroke={colors.graphics.accentMuted} />
    </>
  );
}

/** Stands for a line of text or a progress bar. `x` and `y` are its top left corner. */
export function Bar({
  height = 6,
  fill,
  ...frame
}: Position & { width: number; height?: number; fill?: string }): ReactElement {
  const { colors } = useTheme();
  return <Rect {...frame} height={height} rx={height / 2} fill={fill ?? colors.fieldBorder} />;
}

/** An outline icon, centered on `x` and `y`. */
export function Glyph({ glyph, x, y, size, color }: GlyphProps & { color: string }): ReactElement {
  return (
    <Path
      d={GLYPH_PATHS[glyph]}
      transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})`}
      fill="none"
      stroke={color}
      strokeWidth={2}
    />
  );
}

/** A glyph on a tinted circle, centered on `x` and `y`. */
export function Badge({ tone, ...glyph }: GlyphProps & { tone: Tone }): ReactElement {
  const { fill, text } = useTheme().colors.tones[tone];
  return (
    <>
      <Circle cx={glyph.x} cy={glyph.y} r={glyph.size / 2} fill={fill} />
      <Glyph {...glyph} size={glyph.size * 0.6} color={text} />
    </>
  );
}

/** A `Badge` on a small card that floats over the scene, centered on `x` and `y`. */
export function Tile(badge: Omit<GlyphProps, 'size'> & { tone: Tone }): ReactElement {
  return (
    <>
      <Panel x={badge.x - 27} y={badge.y - 27} width={54} height={54} />
      <Badge {...badge} size={42} />
    </>
  );
}

/** A phone that is 124 wide and 232 high. `x` and `y` are its top left corner. */
export function Phone({ x, y }: Position): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={124}
        height={232}
        rx={24}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={3}
      />
      <Bar x={x + 46} y={y + 10} width={32} />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { width: '100%', maxWidth: 360, aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT },
});
