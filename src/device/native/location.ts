import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { DeviceError } from '../errors';
import type { LocationFix, LocationSensor } from '../sensors';
import { requirePermission, runDeviceOperation, toAvailability } from './access';
import { runScan } from './scan';

const FIX_TIMEOUT_MS = 20_000;
/** Android's default at high accuracy is 50 m, which is too coarse for a walked track. */
const TRACK_STEP_M = 5;

/** Approximate access is reported as granted, but cannot verify a position. */
function isApproximate({ android, ios, granted }: Location.LocationPermissionResponse): boolean {
  return granted && (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced');
}

function toFix({ coords, mocked, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    isMocked: mocked ?? false,
    timestampMs: timestamp,
  };
}

export async function requestPreciseLocation(): Promise<void> {
  if (!(await Location.hasServicesEnabledAsync())) throw new DeviceError('disabled');
  await requirePermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
    (permission) => permission.granted && !isApproximate(permission),
  );
}

export const location: LocationSensor = {
  async getAvailability() {
    if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
    const permission = await Location.getForegroundPermissionsAsync();
    return isApproximate(permission) ? 'denied' : toAvailability(permission);
  },
  async openSettings() {
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    }
    return Linking.openSettings();
  },
  getCurrentFix: () =>
    runDeviceOperation(async () => {
      await requestPreciseLocation();
      const position = await runScan<Location.LocationObject>(
        (resolve, reject) => {
          Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(
            resolve,
            reject,
          );
        },
        { timeoutMs: FIX_TIMEOUT_MS },
      );
      return toFix(position);
    }),
  watchFixes: (onFix) =>
    runDeviceOperation(async () => {
      await requestPreciseLocation();
      const subscription = await Location.watchPositionAsync(
        { accuracy: Location.Accuracy.High, distanceInterval: TRACK_STEP_M },
        (position) => onFix(toFix(position)),
      );
      return () => subscription.remove();
    }),
};
