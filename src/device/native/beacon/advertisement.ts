import type { Device } from 'react-native-ble-plx';

type Advertisement = Pick<Device, 'serviceUUIDs' | 'serviceData' | 'manufacturerData'>;

const EDDYSTONE_SERVICE_UUID = '0000feaa-0000-1000-8000-00805f9b34fb';
/** Frame type 0 and the transmit power, then the namespace and the instance. */
const EDDYSTONE_UID_FRAME = /^00..(.{32})/;
/** Apple's company id, the iBeacon type and the length, then the proximity UUID. */
const IBEACON_FRAME = /^4c000215(.{32})/;

function decodeBase64ToHex(base64: string): string {
  return Array.from(atob(base64), (byte) => byte.charCodeAt(0).toString(16).padStart(2, '0')).join(
    '',
  );
}

function extractUuid(base64: string | null | undefined, frame: RegExp): string | undefined {
  const hex = frame.exec(decodeBase64ToHex(base64 ?? ''))?.[1];
  return hex?.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** The service, Eddystone-UID and iBeacon UUIDs of one scan result. iOS hides iBeacon frames. */
export function listAdvertisedUuids(advertisement: Advertisement): string[] {
  return [
    ...(advertisement.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
    extractUuid(advertisement.serviceData?.[EDDYSTONE_SERVICE_UUID], EDDYSTONE_UID_FRAME),
    extractUuid(advertisement.manufacturerData, IBEACON_FRAME),
  ].filter((uuid) => uuid !== undefined);
}
