import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { useTheme } from '@/theme';

import { Badge, Bar, Canvas, Panel, Tile } from './shapes';

const PEOPLE = [
  { top: 120, avatarTone: 'pink', status: 'success' },
  { top: 162, avatarTone: 'info', status: 'success' },
  { top: 204, avatarTone: 'orange', status: 'warning' },
] as const;

/** Today's attendance: two people on shift and one who is not in yet. */
export function AttendanceIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Canvas>
      <Panel x={52} y={34} width={216} height={62} />
      <Bar x={68} y={50} width={84} height={9} fill={colors.text} />
      <Bar x={68} y={70} width={184} height={10} fill={colors.track} />
      <Bar x={68} y={70} width={124} height={10} fill={colors.graphics.success} />
      <Bar x={195} y={70} width={22} height={10} fill={colors.graphics.warning} />
      <Panel x={52} y={108} width={216} height={140} />
      {PEOPLE.map(({ top, avatarTone, status }) => (
        <G key={top}>
          <Badge glyph="person" tone={avatarTone} x={84} y={top + 16} size={32} />
          <Bar x={108} y={top + 7} width={70} fill={colors.secondaryText} />
          <Bar x={108} y={top + 19} width={46} />
          <Bar x={204} y={top + 6} width={50} height={20} fill={colors.tones[status].fill} />
          <Bar x={214} y={top + 13} width={30} fill={colors.graphics[status]} />
        </G>
      ))}
      <Tile glyph="tick" tone="success" x={272} y={56} />
      <Tile glyph="clock" tone="warning" x={34} y={212} />
    </Canvas>
  );
}
