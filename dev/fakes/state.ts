import type { StoreApi } from 'zustand';

import type { Availability, Coordinates } from '@/device';

export type SensorName = 'location' | 'qrScanner' | 'nfcReader' | 'beaconScanner';

export interface FakePosition extends Coordinates {
  accuracyM: number | null;
  isMocked: boolean;
  /** How old each fix is when it is reported. */
  ageMs: number;
}

export interface FakeDeviceState {
  availability: Record<SensorName, Availability>;
  position: FakePosition;
  isAirplaneMode: boolean;
  /** False while the browser's own offline switch is on. */
  isHostOnline: boolean;
}

export const PRECISE_FIX = { accuracyM: 5, isMocked: false, ageMs: 0 };

export const DEFAULT_STATE: FakeDeviceState = {
  availability: {
    location: 'available',
    qrScanner: 'available',
    nfcReader: 'available',
    beaconScanner: 'available',
  },
  // The North Gate of the demo company.
  position: { lat: 52.5312, lng: 13.3682, ...PRECISE_FIX },
  isAirplaneMode: false,
  isHostOnline: true,
};

export type FakeDeviceStore = StoreApi<FakeDeviceState>;

export function setAvailability(
  store: FakeDeviceStore,
  sensor: SensorName,
  availability: Availability,
): void {
  store.setState((state) => ({ availability: { ...state.availability, [sensor]: availability } }));
}
