import { t } from '@/i18n';

import { DeviceError } from '../../errors';
import { loadNfc } from '../lazyModules';
import type { StartNfcSession } from './session';

/** iOS answers `SystemBusy` until the sheet of the previous session has closed. */
const RESUME_DELAY_MS = 1_000;

export const startIosSession: StartNfcSession = ({ isContinuous, onTag, onError }) => {
  const { default: manager, NfcError, NfcTech } = loadNfc();
  let isStopped = false;
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;

  async function pollTags(): Promise<void> {
    // Only a tag session reports UIDs. With `Ndef`, it matches tags of every type.
    await manager.requestTechnology(NfcTech.Ndef, { alertMessage: t('device.holdNearTag') });
    while (!isStopped) {
      const tag = await manager.getTag({ readNdef: false });
      if (isStopped) return;
      if (tag?.id) onTag(tag.id);
      if (tag?.id && !isContinuous) return;
      await manager.restartTechnologyRequestIOS();
    }
  }

  function handleError(error: unknown): void {
    if (isStopped) return;
    const isTimeout = error instanceof NfcError.Timeout;
    if (isContinuous && (isTimeout || error instanceof NfcError.SystemBusy)) {
      resumeTimer = setTimeout(() => pollTags().catch(handleError), RESUME_DELAY_MS);
    } else if (isTimeout) {
      onError(new DeviceError('timeout'));
    } else {
      onError(error instanceof NfcError.UserCancel ? new DeviceError('cancelled') : error);
    }
  }

  pollTags().catch(handleError);

  return () => {
    isStopped = true;
    clearTimeout(resumeTimer);
    void manager.cancelTechnologyRequest();
  };
};
