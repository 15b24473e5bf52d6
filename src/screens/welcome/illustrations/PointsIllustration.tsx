import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { brandColors, useTheme } from '@/theme';

import { Canvas, Panel, Tile } from './shapes';

/** A map with a verification point and its radius. */
export function PointsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Panel x={46} y={44} width={228} height={192} radius={22} />
      <G fill={colors.track}>
        <Rect x={58} y={56} width={56} height={62} rx={11} />
        <Rect x={126} y={56} width={78} height={38} rx={11} />
        <Rect x={216} y={56} width={46} height={92} rx={11} />
        <Rect x={58} y={130} width={56} height={94} rx={11} />
        <Rect x={126} y={186} width={54} height={38} rx={11} />
      </G>
      <Rect x={192} y={160} width={70} height={64} rx={11} fill={colors.tones.success.fill} />
      <Circle
        cx={160}
        cy={146}
        r={60}
        fill={colors.accent}
        fillOpacity={0.14}
        stroke={colors.accent}
        strokeWidth={2}
        strokeDasharray="5 7"
      />
      <Circle cx={160} cy={146} r={20} fill={colors.accent} fillOpacity={0.22} />
      <Path
        d="M160 148c-16-17-27-30-27-45a27 27 0 0 1 54 0c0 15-11 28-27 45z"
        fill={brandColors.primary}
      />
      <Circle cx={160} cy={103} r={10} fill={brandColors.onPrimary} />
      <Circle
        cx={128}
        cy={170}
        r={8}
        fill={colors.graphics.success}
        stroke={colors.surface}
        strokeWidth={3}
      />
      <Tile glyph="qr" tone="accent" x={44} y={84} />
      <Tile glyph="nfc" tone="success" x={276} y={112} />
      <Tile glyph="beacon" tone="pink" x={226} y={232} />
    </Canvas>
  );
}
