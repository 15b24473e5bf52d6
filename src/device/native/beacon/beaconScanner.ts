import type { BeaconScanner } from '../../sensors';
import { runDeviceOperation } from '../access';
import { crashReporter } from '../crashReporter';
import { loadBle } from '../lazyModules';
import { BEACON_SCAN_TIMEOUT_MS, runScan } from '../scan';
import { listAdvertisedUuids } from './advertisement';
import { bluetoothAccess } from './bluetoothAccess';
import { getBleManager } from './radio';

/** Reports each advertised UUID once. Returns the function that stops the scan. */
function startScan(onUuid: (uuid: string) => void, onError: (error: unknown) => void): () => void {
  const manager = getBleManager();
  const seenUuids = new Set<string>();
  // A filter matches only service UUIDs. Duplicates are needed because beacons alternate frames.
  const options = { scanMode: loadBle().ScanMode.LowLatency, allowDuplicates: true };
  manager
    .startDeviceScan(null, options, (error, device) => {
      if (!device) return onError(error);
      for (const uuid of listAdvertisedUuids(device)) {
        if (!seenUuids.has(uuid)) onUuid(uuid);
        seenUuids.add(uuid);
      }
    })
    .catch(onError);
  return () => void manager.stopDeviceScan().catch(crashReporter.recordError);
}

export const beaconScanner: BeaconScanner = {
  getAvailability: bluetoothAccess.getAvailability,
  openSettings: bluetoothAccess.openSettings,
  findBeacon: (isExpected, signal) =>
    runDeviceOperation(async () => {
      await bluetoothAccess.requestAccess(signal);
      return runScan<string>(
        (resolve, reject) =>
          startScan((uuid) => {
            isExpected(uuid).then((isMatch) => isMatch && resolve(uuid), reject);
          }, reject),
        { signal, timeoutMs: BEACON_SCAN_TIMEOUT_MS },
      );
    }),
};
