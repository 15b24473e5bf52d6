import { createStore } from 'zustand';

import type { Availability, Coordinates, DeviceAdapters, Haptics } from '@/device';
import { createSocketPushGateway } from '@/device/socketPushGateway';
import type { NotificationSummary } from '@/services/generated/api';

import { createFakeBeaconScanner } from './beaconScanner';
import { FakeDateTimePicker } from './dateTimePicker/FakeDateTimePicker';
import { FakePdfView } from './FakePdfView';
import { createMemoryFileHost, type FileHost, type SharedFile } from './fileHost';
import { createFakeFilePicker } from './filePicker';
import { createFakeFileStore } from './fileStore';
import { createFakeLocation } from './location';
import { FakeMapView } from './map/FakeMapView';
import { createFakeConnectivity, createFakeNetwork, type Network } from './network';
import { createFakeNfcReader } from './nfcReader';
import { createFakeQrScanner } from './qrScanner';
import { createFakeSignal } from './signal';
import {
  DEFAULT_STATE,
  PRECISE_FIX,
  setAvailability,
  type FakeDeviceState,
  type FakeDeviceStore,
  type FakePosition,
  type SensorName,
} from './state';
import { createFakeTokenStore } from './tokenStore';

type FeedbackKind = Parameters<Haptics['playFeedback']>[0];

/** A presented value is read once: by the scan in progress, or else by the next scan. */
export interface FakeDeviceControls {
  presentTag(tagId: string): void;
  presentQrValue(value: string): void;
  presentBeacon(uuid: string): void;
  /** Makes `file` the result of the next photo or document picker. */
  presentFile(file: File): void;
  /** Omitted fields describe a fresh, real fix that is accurate to 5 m. */
  setPosition(position: Coordinates & Partial<FakePosition>): void;
  setAvailability(sensor: SensorName, availability: Availability): void;
  setAirplaneMode(isAirplaneMode: boolean): void;
  deliverPushMessage(notification: NotificationSummary): void;
  store: FakeDeviceStore;
  playedFeedback: FeedbackKind[];
  recordedErrors: unknown[];
  sharedFiles: SharedFile[];
}

export interface FakeDeviceOptions extends Partial<Network> {
  /** The token that the token store holds at the start. */
  token?: string;
  initialState?: Partial<FakeDeviceState>;
  fileHost?: FileHost;
  /** Replacements for single adapters. */
  adapters?: Partial<DeviceAdapters>;
}

export interface FakeDevice {
  adapters: DeviceAdapters;
  controls: FakeDeviceControls;
  /** The options' `fetch` and `createWebSocket`, subject to airplane mode. */
  network: Network;
}

export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const store = createStore(() => ({ ...DEFAULT_STATE, ...options.initialState }));
  // The server's messages arrive as on a phone, and the controls can add others.
  const pushGateway = createSocketPushGateway();
  const { createWebSocket = (url) => new WebSocket(url) } = options;
  const network = createFakeNetwork(store, {
    fetch: options.fetch ?? ((request) => fetch(request)),
    createWebSocket: (url) => pushGateway.attachSocket(createWebSocket(url)),
  });
  const fileHost = options.fileHost ?? createMemoryFileHost();
  const tag = createFakeSignal();
  const qrCode = createFakeSignal();
  const beacon = createFakeSignal();
  const presentedFiles: File[] = [];

  const controls: FakeDeviceControls = {
    presentTag: (tagId) => tag.presentValue(tagId.replace(/[\s:-]/g, '').toUpperCase()),
    presentQrValue: qrCode.presentValue,
    presentBeacon: (uuid) => beacon.presentValue(uuid.toLowerCase()),
    presentFile: (file) => void presentedFiles.push(file),
    setPosition: (position) => store.setState({ position: { ...PRECISE_FIX, ...position } }),
    setAvailability: (sensor, availability) => setAvailability(store, sensor, availability),
    setAirplaneMode: (isAirplaneMode) => store.setState({ isAirplaneMode }),
    deliverPushMessage: pushGateway.deliverMessage,
    store,
    playedFeedback: [],
    recordedErrors: [],
    sharedFiles: [],
  };

  const adapters: DeviceAdapters = {
    beaconScanner: createFakeBeaconScanner(store, beacon),
    connectivity: createFakeConnectivity(store),
    crashReporter: { recordError: (error) => void controls.recordedErrors.push(error) },
    filePicker: createFakeFilePicker(store, fileHost, presentedFiles),
    fileStore: createFakeFileStore(fileHost, network, controls.sharedFiles),
    haptics: { playFeedback: (kind) => void controls.playedFeedback.push(kind) },
    location: createFakeLocation(store),
    nfcReader: createFakeNfcReader(store, tag),
    pushGateway,
    qrScanner: createFakeQrScanner(store, qrCode),
    tokenStore: createFakeTokenStore(options.token),
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
    PdfView: FakePdfView,
    ...options.adapters,
  };

  return { adapters, controls, network };
}
