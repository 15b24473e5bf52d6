import type { NfcReader } from '@/device';
import { runScan } from '@/device/native/scan';

import { createFakeSensor } from './sensor';
import type { FakeSignal } from './signal';
import type { FakeDeviceStore } from './state';

export function createFakeNfcReader(store: FakeDeviceStore, tag: FakeSignal): NfcReader {
  const { requestAccess, ...sensor } = createFakeSensor(store, 'nfcReader');
  return {
    ...sensor,
    async readTag(signal) {
      await requestAccess();
      return runScan<string>((resolve) => tag.subscribe(resolve), { signal });
    },
    async readTagsContinuously(onTag, signal) {
      await requestAccess();
      return runScan<never>(() => tag.subscribe(onTag), { signal });
    },
  };
}
