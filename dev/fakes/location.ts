import type { LocationFix, LocationSensor } from '@/device';

import { createFakeSensor } from './sensor';
import type { FakeDeviceStore } from './state';

export function createFakeLocation(store: FakeDeviceStore): LocationSensor {
  const { requestAccess, ...sensor } = createFakeSensor(store, 'location');

  function getFix(): LocationFix {
    const { ageMs, ...position } = store.getState().position;
    return { ...position, timestampMs: Date.now() - ageMs };
  }

  return {
    ...sensor,
    async getCurrentFix() {
      await requestAccess();
      return getFix();
    },
    async watchFixes(onFix) {
      await requestAccess();
      onFix(getFix());
      return store.subscribe((state, previousState) => {
        if (state.position !== previousState.position) onFix(getFix());
      });
    },
  };
}
