import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { DeviceError } from '../../errors';
import type { Sensor } from '../../sensors';
import { assertAvailable } from '../access';
import { location, requestPreciseLocation } from '../location';
import { waitForRadioAvailability } from './radio';

interface BluetoothAccess extends Sensor {
  requestAccess(signal: AbortSignal): Promise<void>;
}

/** Set once the system will not prompt again. Neither platform reveals that without prompting. */
const PROMPT_USED_KEY = 'shiftmark.device.isBluetoothPromptUsed';
const ANDROID_12_API_LEVEL = 31;

const iosAccess: BluetoothAccess = {
  async getAvailability() {
    return (await AsyncStorage.getItem(PROMPT_USED_KEY)) ? waitForRadioAvailability() : 'available';
  },
  openSettings: () => Linking.openSettings(),
  async requestAccess(signal) {
    const availability = await waitForRadioAvailability(signal);
    await AsyncStorage.setItem(PROMPT_USED_KEY, 'true');
    assertAvailable(availability);
  },
};

function needsScanPermissions(): boolean {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL;
}

async function isScanPermissionBlocked(): Promise<boolean> {
  if (!(await AsyncStorage.getItem(PROMPT_USED_KEY))) return false;
  return !(await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_SCAN));
}

async function requestScanPermissions(): Promise<void> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  const results = Object.values(
    await PermissionsAndroid.requestMultiple([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]),
  );
  if (results.includes('never_ask_again')) await AsyncStorage.setItem(PROMPT_USED_KEY, 'true');
  if (results.some((result) => result !== 'granted')) throw new DeviceError('denied');
}

/** Android reports beacon frames only with precise location, and its radio ignores permissions. */
const androidAccess: BluetoothAccess = {
  async getAvailability() {
    const radioAvailability = await waitForRadioAvailability();
    if (radioAvailability !== 'available') return radioAvailability;
    return (await isScanPermissionBlocked()) ? 'denied' : location.getAvailability();
  },
  async openSettings() {
    if ((await waitForRadioAvailability()) === 'disabled') {
      return Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS');
    }
    return (await isScanPermissionBlocked()) ? Linking.openSettings() : location.openSettings();
  },
  async requestAccess(signal) {
    assertAvailable(await waitForRadioAvailability(signal));
    if (needsScanPermissions()) await requestScanPermissions();
    await requestPreciseLocation();
  },
};

export const bluetoothAccess = Platform.OS === 'ios' ? iosAccess : androidAccess;
