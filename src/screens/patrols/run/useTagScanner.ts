import { useState } from 'react';

import { showErrorToast, showToast } from '@/components/showToast';
import { useDevice } from '@/device';
import { useSensorReading } from '@/hooks/useSensorReading';
import { useServices } from '@/hooks/useServices';
import { t } from '@/i18n';

const FEEDBACK = {
  scanned: { haptic: 'success', tone: 'success' },
  alreadyScanned: { haptic: 'warning', tone: 'info' },
  unknown: { haptic: 'error', tone: 'warning' },
} as const;

type ScanMode = 'single' | 'continuous';

interface TagScanner {
  /** Null while the reader is off. */
  mode: ScanMode | null;
  failure: ReturnType<typeof useSensorReading>['failure'];
  start(mode: ScanMode): void;
  stop(): void;
}

/** Reads tags into the run in progress, and tells the guard what each one did. */
export function useTagScanner(): TagScanner {
  const { haptics, nfcReader } = useDevice();
  const { patrolRecorder } = useServices();
  const [lastMode, setLastMode] = useState<ScanMode>('single');

  async function recordTag(tagId: string): Promise<void> {
    try {
      const outcome = await patrolRecorder.recordScan(tagId);
      if (outcome.kind === 'ignored') return;
      const { haptic, tone } = FEEDBACK[outcome.kind];
      haptics.playFeedback(haptic);
      showToast({ tone, message: t(`patrols.run.outcomes.${outcome.kind}`, outcome) });
    } catch (error) {
      haptics.playFeedback('error');
      showErrorToast(error);
    }
  }

  const readings = {
    single: useSensorReading((signal) => nfcReader.readTag(signal), recordTag),
    continuous: useSensorReading(
      (signal) => nfcReader.readTagsContinuously(recordTag, signal),
      recordTag,
    ),
  };
  const reading = readings[lastMode];
  return {
    mode: reading.isReading ? lastMode : null,
    failure: reading.failure,
    start(mode) {
      setLastMode(mode);
      readings[mode].start();
    },
    stop: reading.cancel,
  };
}
