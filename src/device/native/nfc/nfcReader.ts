import { Linking, Platform } from 'react-native';

import type { Availability } from '../../errors';
import type { NfcReader } from '../../sensors';
import { assertAvailable, runDeviceOperation } from '../access';
import { loadNfc } from '../lazyModules';
import { runScan } from '../scan';
import { startAndroidSession } from './androidSession';
import { startIosSession } from './iosSession';

const startSession = Platform.OS === 'ios' ? startIosSession : startAndroidSession;

async function getAvailability(): Promise<Availability> {
  const manager = loadNfc().default;
  if (!(await manager.isSupported())) return 'unsupported';
  return (await manager.isEnabled()) ? 'available' : 'disabled';
}

async function startManager(): Promise<void> {
  assertAvailable(await getAvailability());
  await loadNfc().default.start();
}

export const nfcReader: NfcReader = {
  getAvailability,
  async openSettings() {
    await (Platform.OS === 'android' ? loadNfc().default.goToNfcSetting() : Linking.openSettings());
  },
  readTag: (signal) =>
    runDeviceOperation(async () => {
      await startManager();
      return runScan<string>(
        (resolve, reject) => startSession({ isContinuous: false, onTag: resolve, onError: reject }),
        { signal },
      );
    }),
  readTagsContinuously: (onTag, signal) =>
    runDeviceOperation(async () => {
      await startManager();
      return runScan<never>(
        (_resolve, reject) => startSession({ isContinuous: true, onTag, onError: reject }),
        { signal },
      );
    }),
};
