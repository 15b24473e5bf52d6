/** `disabled` means switched off system-wide; `denied` means refused to this app. */
export type Availability = 'available' | 'denied' | 'disabled' | 'unsupported';

export type DeviceFailure = Exclude<Availability, 'available'> | 'timeout' | 'cancelled' | 'failed';

/** The error with which the location, camera, NFC, beacon and picker adapters reject. */
export class DeviceError extends Error {
  constructor(
    readonly reason: DeviceFailure,
    options?: ErrorOptions,
  ) {
    super(`Device operation ended with reason=${reason}`, options);
    this.name = 'DeviceError';
  }
}
