import { createContext, useContext, type ComponentType } from 'react';

import type { FilePicker, FileStore } from './files';
import type { BeaconScanner, LocationSensor, NfcReader, QrScanner } from './sensors';
import type { Connectivity, CrashReporter, Haptics, PushGateway, TokenStore } from './system';
import type { DateTimePickerProps, MapViewProps, PdfViewProps } from './views';

export * from './errors';
export type * from './files';
export { getLineStyle } from './native/map/lineStyle';
export type * from './sensors';
export type * from './system';
export type * from './views';

/** Everything that needs a phone. The entry point passes an implementation to `App`. */
export interface DeviceAdapters {
  beaconScanner: BeaconScanner;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  location: LocationSensor;
  nfcReader: NfcReader;
  pushGateway: PushGateway;
  qrScanner: QrScanner;
  tokenStore: TokenStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceContext provider');
  return device;
}
