import { DeviceError, type Sensor } from '@/device';

import { setAvailability, type FakeDeviceStore, type SensorName } from './state';

export interface FakeSensor extends Sensor {
  /** Rejects as a real adapter does when the sensor is not available. */
  requestAccess(): Promise<void>;
}

export function createFakeSensor(store: FakeDeviceStore, name: SensorName): FakeSensor {
  return {
    getAvailability: async () => store.getState().availability[name],
    // Acts as a user who turns the sensor on in the system settings and returns.
    openSettings: async () => setAvailability(store, name, 'available'),
    async requestAccess() {
      const availability = store.getState().availability[name];
      if (availability !== 'available') throw new DeviceError(availability);
    },
  };
}
