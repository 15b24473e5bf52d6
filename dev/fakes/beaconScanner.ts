import type { BeaconScanner } from '@/device';
import { BEACON_SCAN_TIMEOUT_MS, runScan } from '@/device/native/scan';

import { createFakeSensor } from './sensor';
import type { FakeSignal } from './signal';
import type { FakeDeviceStore } from './state';

export function createFakeBeaconScanner(store: FakeDeviceStore, beacon: FakeSignal): BeaconScanner {
  const { requestAccess, ...sensor } = createFakeSensor(store, 'beaconScanner');
  return {
    ...sensor,
    async findBeacon(isExpected, signal) {
      await requestAccess();
      return runScan<string>(
        (resolve, reject) =>
          beacon.subscribe((uuid) => {
            isExpected(uuid).then((isMatch) => isMatch && resolve(uuid), reject);
          }),
        { signal, timeoutMs: BEACON_SCAN_TIMEOUT_MS },
      );
    },
  };
}
