import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

import { Bar, Canvas, Panel, Tile } from './shapes';

/** A stopwatch and a timeline that show worked time around a break. */
export function HoursIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Rect x={154} y={22} width={12} height={16} fill={colors.graphics.accentMuted} />
      <Bar x={142} y={14} width={36} height={12} fill={colors.accent} />
      <Panel x={82} y={36} width={156} height={156} radius={78} />
      <G fill="none" strokeWidth={11}>
        <Circle cx={160} cy={114} r={60} stroke={colors.track} />
        <Path
          d="M160 54a60 60 0 0 1 58 75.5M184.4 168.8A60 60 0 0 1 103.6 134.5"
          stroke={colors.accent}
        />
        <Path d="M212 144a60 60 0 0 1-14.2 16.6" stroke={colors.graphics.warning} />
      </G>
      <Path d="M160 82v32l-24 9" fill="none" stroke={colors.text} strokeWidth={5} />
      <Circle
        cx={160}
        cy={114}
        r={7}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={2}
      />
      <Panel x={48} y={202} width={224} height={54} />
      <Bar x={64} y={216} width={192} height={10} fill={colors.track} />
      <Bar x={64} y={216} width={64} height={10} fill={colors.accent} />
      <Bar x={131} y={216} width={22} height={10} fill={colors.graphics.warning} />
      <Bar x={156} y={216} width={54} height={10} fill={colors.accent} />
      <Bar x={64} y={236} width={30} />
      <Bar x={130} y={236} width={24} />
      <Bar x={226} y={236} width={30} />
      <Tile glyph="cup" tone="warning" x={266} y={150} />
      <Tile glyph="tick" tone="success" x={50} y={86} />
    </Canvas>
  );
}
