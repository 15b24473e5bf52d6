import type { ReactElement } from 'react';
import { useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';

import { useDevice, type Coordinates, type MapLine, type MapMarker } from '@/device';
import { t } from '@/i18n';
import type { PatrolCheckpointResult } from '@/services/generated/api';
import { getCheckpointState } from '@/services/patrols/localRun';
import { radii } from '@/theme';

const MAX_HEIGHT = 220;
const WINDOW_HEIGHT_SHARE = 0.24;
const MARKER_VARIANTS = { scanned: 'done', skipped: 'skipped', open: 'upcoming' } as const;

interface PatrolMapProps {
  checkpoints: readonly PatrolCheckpointResult[];
  nextIndex?: number;
  track?: Coordinates[];
  style?: StyleProp<ViewStyle>;
}

/** One line for each stretch of legs that are all completed or all still planned. */
function buildRouteLines(checkpoints: readonly PatrolCheckpointResult[]): MapLine[] {
  const lines: MapLine[] = [];
  checkpoints.forEach((end, index) => {
    const start = checkpoints[index - 1];
    if (!start) return;
    const isCompleted = [start, end].every((item) => getCheckpointState(item) === 'scanned');
    const variant = isCompleted ? 'completed' : 'planned';
    const lastLine = lines.at(-1);
    if (lastLine?.variant === variant) lastLine.points.push(end);
    else lines.push({ id: `${variant}-${index}`, variant, points: [start, end] });
  });
  return lines;
}

export function usePatrolMapHeight(): number {
  return Math.min(useWindowDimensions().height * WINDOW_HEIGHT_SHARE, MAX_HEIGHT);
}

export function PatrolMap({
  checkpoints,
  nextIndex,
  track = [],
  style,
}: PatrolMapProps): ReactElement {
  const { MapView } = useDevice();
  const height = usePatrolMapHeight();
  const markers = checkpoints.map((checkpoint, index): MapMarker => ({
    id: String(index),
    lat: checkpoint.lat,
    lng: checkpoint.lng,
    title: checkpoint.name,
    label: String(index + 1),
    variant: index === nextIndex ? 'next' : MARKER_VARIANTS[getCheckpointState(checkpoint)],
  }));
  // Drawn last, so that close neighbors never cover it.
  markers.sort(
    (first, second) => Number(first.variant === 'next') - Number(second.variant === 'next'),
  );
  // Beside a track, solid legs would pass for the way that was walked.
  const lines: MapLine[] =
    track.length > 1
      ? [
          { id: 'route', variant: 'planned', points: [...checkpoints] },
          { id: 'track', variant: 'track', points: track },
        ]
      : buildRouteLines(checkpoints);
  return (
    <MapView
      accessibilityLabel={t('patrols.map')}
      markers={markers}
      lines={lines}
      style={[{ height, borderRadius: radii.card }, style]}
    />
  );
}
