import type { BleManager } from 'react-native-ble-plx';

import type { Availability } from '../../errors';
import { loadBle } from '../lazyModules';
import { runScan } from '../scan';

/** The library shares one instance. On iOS, its first construction prompts for access. */
export function getBleManager(): BleManager {
  return new (loadBle().BleManager)();
}

/** Waits until the radio has left the states `Unknown` and `Resetting`. */
export function waitForRadioAvailability(signal?: AbortSignal): Promise<Availability> {
  const { State } = loadBle();
  return runScan<Availability>(
    (resolve) => {
      const subscription = getBleManager().onStateChange((state) => {
        if (state === State.PoweredOn) resolve('available');
        if (state === State.PoweredOff) resolve('disabled');
        if (state === State.Unauthorized) resolve('denied');
        if (state === State.Unsupported) resolve('unsupported');
      }, true);
      return () => subscription.remove();
    },
    { signal },
  );
}
