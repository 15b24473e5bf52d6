import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { Badge, Bar, Canvas, Glyph, Panel, Tile } from './shapes';

const MEMBERS = [
  { left: 22, tone: 'pink' },
  { left: 118, tone: 'success' },
] as const;

/** An organization chart with room for one more person. */
export function StaffIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Path
        d="M160 104v54M64 158v-14a12 12 0 0 1 12-12h168a12 12 0 0 1 12 12v14"
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
      />
      <Panel x={84} y={40} width={152} height={64} />
      <Badge glyph="person" tone="accent" x={116} y={72} size={42} />
      <Bar x={146} y={60} width={72} height={9} fill={colors.text} />
      <Bar x={146} y={77} width={46} />
      {MEMBERS.map(({ left, tone }) => (
        <G key={left}>
          <Panel x={left} y={158} width={84} height={92} />
          <Badge glyph="person" tone={tone} x={left + 42} y={190} size={42} />
          <Bar x={left + 16} y={220} width={52} fill={colors.secondaryText} />
          <Bar x={left + 26} y={232} width={32} />
        </G>
      ))}
      <Panel x={214} y={158} width={84} height={92} />
      <Circle cx={256} cy={190} r={21} fill={colors.accent} />
      <Glyph glyph="plus" x={256} y={190} size={28} color={colors.onAccent} />
      <Bar x={230} y={220} width={52} fill={colors.graphics.accentMuted} />
      <Tile glyph="mail" tone="info" x={274} y={80} />
    </Canvas>
  );
}
