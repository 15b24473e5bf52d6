import type { PermissionResponse } from 'expo';

import { DeviceError, type Availability } from '../errors';

export function toAvailability({ granted, canAskAgain }: PermissionResponse): Availability {
  return granted || canAskAgain ? 'available' : 'denied';
}

export function assertAvailable(availability: Availability): void {
  if (availability !== 'available') throw new DeviceError(availability);
}

/**
 * Rejects with `denied` unless the permission `isSufficient`. It checks before it requests, because
 * on Android a request pauses the activity even without a prompt, and the app then refetches.
 */
export async function requirePermission<Permission extends PermissionResponse>(
  getPermission: () => Promise<Permission>,
  requestPermission: () => Promise<Permission>,
  isSufficient = (permission: Permission): boolean => permission.granted,
): Promise<void> {
  if (isSufficient(await getPermission())) return;
  if (!isSufficient(await requestPermission())) throw new DeviceError('denied');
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
