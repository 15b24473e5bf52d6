import type { IconName } from '@/components/Icon';
import type { DeviceAdapters, Sensor } from '@/device';
import type { PunchKind, VerificationMethod } from '@/services/generated/api';
import type { Tone } from '@/theme';

export const METHOD_STYLES: Record<VerificationMethod, { icon: IconName; tone: Tone }> = {
  qr: { icon: 'qr-code-outline', tone: 'accent' },
  nfc: { icon: 'radio-outline', tone: 'success' },
  gps: { icon: 'navigate-outline', tone: 'info' },
  bluetooth: { icon: 'bluetooth-outline', tone: 'pink' },
};

export const PUNCH_ICONS: Record<PunchKind, IconName> = {
  in: 'log-in-outline',
  breakIn: 'cafe-outline',
  breakOut: 'play-outline',
  out: 'log-out-outline',
};

export function getSensor(device: DeviceAdapters, method: VerificationMethod): Sensor {
  const sensors = {
    gps: device.location,
    qr: device.qrScanner,
    nfc: device.nfcReader,
    bluetooth: device.beaconScanner,
  };
  return sensors[method];
}
