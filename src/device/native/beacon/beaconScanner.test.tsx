import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { beaconScanner } from './beaconScanner';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  BleManager: jest.fn(),
}));
jest.mock('../location', () => ({
  location: { getAvailability: async () => 'available' },
  requestPreciseLocation: async () => {},
}));

const UUID = 'f7826da6-4fa2-4e98-8024-bc5b71e0893e';
const OTHER_UUID = '0000180f-0000-1000-8000-00805f9b34fb';

let manager;

function setRadioStates(...states) {
  manager.onStateChange = (listener) => {
    states.forEach(listener);
    return { remove: jest.fn() };
  };
}

function setScanPermission(result) {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(result === 'granted');
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));
}

function findBeacon(isExpected = async (uuid) => uuid === UUID) {
  return beaconScanner
    .findBeacon(isExpected, new AbortController().signal)
    .catch((error) => error.reason);
}

async function emitScanResult(error, uuid) {
  await jest.advanceTimersByTimeAsync(0);
  manager.startDeviceScan.mock.lastCall[2](error, uuid ? { serviceUUIDs: [uuid] } : null);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  manager = {
    startDeviceScan: jest.fn().mockResolvedValue(),
    stopDeviceScan: jest.fn().mockResolvedValue(),
  };
  BleManager.mockReset().mockImplementation(() => manager);
  setRadioStates('Unknown', 'PoweredOn');
  setScanPermission('granted');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

test('the scan skips other beacons and stops at the expected one', async () => {
  const outcome = findBeacon();
  await emitScanResult(null, OTHER_UUID);
  await emitScanResult(null, UUID);
  expect(await outcome).toBe(UUID);
  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test('a repeated advertisement is checked once', async () => {
  const isExpected = jest.fn().mockResolvedValue(false);
  findBeacon(isExpected);
  await emitScanResult(null, OTHER_UUID);
  await emitScanResult(null, OTHER_UUID);
  expect(isExpected).toHaveBeenCalledTimes(1);
});

test('the scan stops with a timeout after 10 seconds', async () => {
  const outcome = findBeacon();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await outcome).toBe('timeout');
  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

test('an error that reaches the listener fails the scan', async () => {
  const outcome = findBeacon();
  await emitScanResult(new Error('Cannot start scanning operation'));
  expect(await outcome).toBe('failed');
});

test('a radio that is switched off is disabled', async () => {
  setRadioStates('PoweredOff');
  expect(await findBeacon()).toBe('disabled');
});

if (Platform.OS === 'ios') {
  test('checking availability does not construct the manager, which would prompt', async () => {
    expect(await beaconScanner.getAvailability()).toBe('available');
    expect(BleManager).not.toHaveBeenCalled();
  });

  test('availability is denied after the user has refused', async () => {
    setRadioStates('Unauthorized');
    await findBeacon();
    expect(await beaconScanner.getAvailability()).toBe('denied');
  });
}

if (Platform.OS === 'android') {
  test.each([
    ['denied', 'available'],
    ['never_ask_again', 'denied'],
  ])('the permission result %s leaves the availability %s', async (result, expected) => {
    setScanPermission(result);
    expect(await findBeacon()).toBe('denied');
    expect(await beaconScanner.getAvailability()).toBe(expected);
  });
}
