import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { brandColors, useTheme } from '@/theme';

import { Bar, Canvas, Glyph, Phone, Tile } from './shapes';

/** A phone that confirms a clock-in, among the four methods. */
export function ClockInIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Path
        d="M74 78h24M70 188h28M222 92h26M222 204h22"
        stroke={colors.accent}
        strokeWidth={2}
        strokeDasharray="1 6"
      />
      <Phone x={98} y={24} />
      <Rect x={108} y={52} width={104} height={84} rx={14} fill={brandColors.primary} />
      <Bar x={118} y={63} width={34} height={10} fill={brandColors.translucentBorder} />
      <Bar x={118} y={82} width={62} height={12} fill={brandColors.onPrimary} />
      <Rect x={118} y={105} width={84} height={21} rx={8} fill={brandColors.onPrimary} />
      <Bar x={142} y={113} width={36} height={5} fill={brandColors.primary} />
      <Circle cx={160} cy={182} r={32} fill={colors.tones.success.fill} />
      <Circle cx={160} cy={182} r={22} fill={colors.graphics.success} />
      <Glyph glyph="tick" x={160} y={182} size={34} color={colors.onAccent} />
      <Bar x={132} y={224} width={56} />
      <Bar x={144} y={236} width={32} fill={colors.track} />
      <Tile glyph="pin" tone="info" x={47} y={78} />
      <Tile glyph="nfc" tone="success" x={43} y={188} />
      <Tile glyph="qr" tone="accent" x={275} y={92} />
      <Tile glyph="beacon" tone="pink" x={271} y={204} />
    </Canvas>
  );
}
