import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Availability } from './errors';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface LocationFix extends Coordinates {
  accuracyM: number | null;
  isMocked: boolean;
  timestampMs: number;
}

export interface Sensor {
  /** Never prompts. A permission that the system can still ask for counts as `available`. */
  getAvailability(): Promise<Availability>;
  /** Opens the system screen on which a `denied` or `disabled` sensor is turned on. */
  openSettings(): Promise<void>;
}

export interface LocationSensor extends Sensor {
  /** Prompts for precise access if needed, then waits for a fresh high-accuracy fix. */
  getCurrentFix(): Promise<LocationFix>;
  /** Reports fixes while the app is open. Resolves to the function that stops them. */
  watchFixes(onFix: (fix: LocationFix) => void): Promise<() => void>;
}

export interface QrScannerViewProps {
  /** Called once per mount, with the first value read. */
  onScan(value: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner extends Sensor {
  /** Prompts for camera access if needed. Mount `View` only after it resolves. */
  requestAccess(): Promise<void>;
  View: ComponentType<QrScannerViewProps>;
}

/** Tag ids are uppercase hex without separators. Aborting `signal` rejects with `cancelled`. */
export interface NfcReader extends Sensor {
  readTag(signal: AbortSignal): Promise<string>;
  /** Reports tags until `signal` aborts, and resumes when iOS times its session out. */
  readTagsContinuously(onTag: (tagId: string) => void, signal: AbortSignal): Promise<never>;
}

export interface BeaconScanner extends Sensor {
  /**
   * Resolves to the first advertised UUID (lowercase, hyphenated) that `isExpected` accepts.
   * Rejects with `timeout` after 10 seconds.
   */
  findBeacon(isExpected: (uuid: string) => Promise<boolean>, signal: AbortSignal): Promise<string>;
}
