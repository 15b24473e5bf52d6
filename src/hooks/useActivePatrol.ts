import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/device';
import type { LocalRun } from '@/services/patrols/localRun';

import { useSensorAvailability } from './useSensorAvailability';
import { useServices } from './useServices';

export function useActiveRun(): LocalRun | null {
  return useStore(useServices().patrolRecorder.store, (state) => state.run);
}

/**
 * Restores the run in progress after a restart, and records its track under every screen. Without
 * a position the run has no track.
 */
export function usePatrolRecording(): void {
  const { patrolRecorder } = useServices();
  const { crashReporter, location } = useDevice();
  const runId = useStore(patrolRecorder.store, (state) => state.run?.id);
  const isAvailable = useSensorAvailability(location) === 'available';

  useEffect(() => {
    patrolRecorder.restoreRun().catch(crashReporter.recordError);
  }, [crashReporter, patrolRecorder]);

  useEffect(() => {
    if (!runId || !isAvailable) return undefined;
    const subscription = location
      .watchFixes((fix) => void patrolRecorder.recordFix(fix).catch(crashReporter.recordError))
      .catch(() => undefined);
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [crashReporter, isAvailable, location, patrolRecorder, runId]);
}
