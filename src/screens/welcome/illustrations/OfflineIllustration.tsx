import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { brandColors, useTheme } from '@/theme';

import { Badge, Bar, Canvas, Glyph, Phone, Tile } from './shapes';

const RECORD_TOPS = [112, 156, 200];

/** Records that wait on a phone and travel on to the cloud. */
export function OfflineIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Path
        d="M192 206c44 0 62-30 62-70m-8 8l8-9 8 9"
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
      />
      <Phone x={62} y={24} />
      <Bar x={74} y={58} width={54} height={10} fill={colors.text} />
      <Rect x={72} y={78} width={104} height={24} rx={9} fill={colors.tones.warning.fill} />
      <Bar x={82} y={87} width={64} fill={colors.graphics.warning} />
      {RECORD_TOPS.map((top) => (
        <G key={top}>
          <Rect
            x={72}
            y={top}
            width={104}
            height={36}
            rx={11}
            fill={colors.surface}
            stroke={colors.fieldBorder}
          />
          <Badge glyph="tick" tone="success" x={90} y={top + 18} size={24} />
          <Bar x={108} y={top + 10} width={54} />
          <Bar x={108} y={top + 21} width={32} fill={colors.track} />
        </G>
      ))}
      <Path
        d="M222 122a23 23 0 0 1-3-45.8 34 34 0 0 1 65.5-4A25 25 0 0 1 283 122z"
        fill={brandColors.primary}
      />
      <Glyph glyph="tick" x={252} y={90} size={44} color={brandColors.tick} />
      <Tile glyph="noSignal" tone="warning" x={38} y={66} />
    </Canvas>
  );
}
