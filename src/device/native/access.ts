import type { PermissionResponse } from 'expo';

import { DeviceError, type Availability } from '../errors';

export function toAvailability({ granted, canAskAgain }: PermissionResponse): Availability {
  return granted || canAskAgain ? 'available' : 'denied';
}

export function assertAvailable(availability: Availability): void {
  if (availability !== 'available') throw new DeviceError(availability);
}

export function assertGranted({ granted }: PermissionResponse): void {
  if (!granted) throw new DeviceError('denied');
}

/** Rejects with a `DeviceError`: the operation's own, or `failed` with the library's as its cause. */
export async function runDeviceOperation<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof DeviceError ? error : new DeviceError('failed', { cause: error });
  }
}
