import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/device';
import type { LocalRun } from '@/services/patrols/localRun';

import { useSensorAvailability } from './useSensorAvailability';
import { useServices } from './useServices';

/** The run in progress on this phone, restored after a restart. */
export function useActiveRun(): LocalRun | null {
  const { patrolRecorder } = useServices();
  const { crashReporter } = useDevice();
  useEffect(() => {
    patrolRecorder.restoreRun().catch(crashReporter.recordError);
  }, [crashReporter, patrolRecorder]);
  return useStore(patrolRecorder.store, (state) => state.run);
}

/** Records the walked track while a run is in progress. Without a position the run has no track. */
export function useTrackRecording(): void {
  const { patrolRecorder } = useServices();
  const { crashReporter, location } = useDevice();
  const runId = useActiveRun()?.id;
  const isAvailable = useSensorAvailability(location) === 'available';
  useEffect(() => {
    if (!runId || !isAvailable) return undefined;
    const subscription = location
      .watchFixes((fix) => void patrolRecorder.recordFix(fix).catch(crashReporter.recordError))
      .catch(() => undefined);
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [crashReporter, isAvailable, location, patrolRecorder, runId]);
}
