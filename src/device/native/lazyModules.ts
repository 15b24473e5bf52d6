/* eslint-disable @typescript-eslint/no-require-imports -- A static import would throw at launch in a build that lacks the native module. */
import type * as Crashlytics from '@react-native-firebase/crashlytics';
import type * as Ble from 'react-native-ble-plx';
import type * as Nfc from 'react-native-nfc-manager';

export type BleModule = typeof Ble;
export type NfcModule = typeof Nfc;

export function loadBle(): BleModule {
  return require('react-native-ble-plx');
}

export function loadCrashlytics(): typeof Crashlytics {
  return require('@react-native-firebase/crashlytics');
}

export function loadNfc(): NfcModule {
  return require('react-native-nfc-manager');
}
