/** A run as the phone records it, and what is derived from it. */
import type {
  PatrolCheckpointResult,
  PatrolRouteCheck,
  PatrolRunSync,
  PatrolScan,
  PatrolSkip,
  PatrolTrackPoint,
} from '../generated/api';

/** Far below the server's limit, because every sync carries the whole track. */
export const MAX_TRACK_POINT_COUNT = 2000;

export interface LocalRun {
  id: string;
  /** A copy, so that editing the route changes nothing for a run that has started. */
  route: PatrolRouteCheck;
  startedAt: string;
  endedAt: string | null;
  scans: (PatrolScan & { checkpointIndex: number })[];
  skips: PatrolSkip[];
}

export type FinishedRun = LocalRun & { endedAt: string };

export type CheckpointState = 'scanned' | 'skipped' | 'open';

export function getCheckpointState(checkpoint: PatrolCheckpointResult): CheckpointState {
  if (checkpoint.visitedAt === null) return 'open';
  return checkpoint.skipReason === null ? 'scanned' : 'skipped';
}

export function countCheckpoints(
  checkpoints: readonly PatrolCheckpointResult[],
): Record<CheckpointState, number> {
  const counts = { scanned: 0, skipped: 0, open: 0 };
  for (const checkpoint of checkpoints) counts[getCheckpointState(checkpoint)] += 1;
  return counts;
}

/** -1 once every checkpoint is scanned or skipped. */
export function findNextIndex(checkpoints: readonly PatrolCheckpointResult[]): number {
  return checkpoints.findIndex((checkpoint) => checkpoint.visitedAt === null);
}

/** The checkpoints in the form in which the server reports them. A scan outranks a skip. */
export function listCheckpointResults({
  route,
  scans = [],
  skips = [],
}: Pick<LocalRun, 'route'> & Partial<LocalRun>): PatrolCheckpointResult[] {
  const scansByIndex = new Map(scans.map((scan) => [scan.checkpointIndex, scan]));
  const skipsByIndex = new Map(skips.map((skip) => [skip.checkpointIndex, skip]));
  return route.checkpoints.map(({ name, lat, lng }, index) => {
    const scan = scansByIndex.get(index);
    const skip = scan ? undefined : skipsByIndex.get(index);
    const visitedAt = (scan ?? skip)?.at ?? null;
    return { name, lat, lng, visitedAt, skipReason: skip?.reason ?? null };
  });
}

/** A full track loses every second point, so it always spans the whole run. */
export function appendTrackPoint(
  track: readonly PatrolTrackPoint[],
  point: PatrolTrackPoint,
): PatrolTrackPoint[] {
  const isFull = track.length >= MAX_TRACK_POINT_COUNT;
  return [...(isFull ? track.filter((_, index) => index % 2 === 0) : track), point];
}

export function buildSyncBody(run: LocalRun, track: PatrolTrackPoint[]): PatrolRunSync {
  return {
    id: run.id,
    routeId: run.route.id,
    routeVersion: run.route.version,
    startedAt: run.startedAt,
    endedAt: run.endedAt,
    scans: run.scans.map(({ tagId, at, lat, lng }) => ({ tagId, at, lat, lng })),
    skips: run.skips,
    track,
  };
}
