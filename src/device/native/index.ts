import type { DeviceAdapters, PushGateway } from '..';
import { beaconScanner } from './beacon/beaconScanner';
import { createConnectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { DateTimePicker } from './dateTimePicker/DateTimePicker';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { location } from './location';
import { MapView } from './map/MapView';
import { nfcReader } from './nfc/nfcReader';
import { PdfView } from './PdfView';
import { qrScanner } from './qrScanner';
import { tokenStore } from './tokenStore';

export function createNativeDevice(apiUrl: string, pushGateway: PushGateway): DeviceAdapters {
  return {
    beaconScanner,
    connectivity: createConnectivity(apiUrl),
    crashReporter,
    filePicker,
    fileStore,
    haptics,
    location,
    nfcReader,
    pushGateway,
    qrScanner,
    tokenStore,
    DateTimePicker,
    MapView,
    PdfView,
  };
}
