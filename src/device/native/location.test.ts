import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 51.5, longitude: -0.12, accuracy: 8 }, timestamp: 1000 };

function setPermission(permission) {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  setPermission({ granted: true, canAskAgain: true, ios: { accuracy: 'full' } });
});

test.each([
  ['available', { granted: false, canAskAgain: true, android: { accuracy: 'none' } }],
  ['denied', { granted: false, canAskAgain: false }],
  ['denied', { granted: true, canAskAgain: true, android: { accuracy: 'coarse' } }],
  ['denied', { granted: true, canAskAgain: true, ios: { accuracy: 'reduced' } }],
])('availability is %s for the permission %j', async (expected, permission) => {
  setPermission(permission);
  expect(await location.getAvailability()).toBe(expected);
});

test('a fix carries its accuracy, time and mocked flag', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ ...POSITION, mocked: true });
  expect(await location.getCurrentFix()).toEqual({
    lat: 51.5,
    lng: -0.12,
    accuracyM: 8,
    isMocked: true,
    timestampMs: 1000,
  });
});

test('a permission that is granted is not requested again', async () => {
  Location.requestForegroundPermissionsAsync.mockClear();
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  await location.getCurrentFix();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a permission that the prompt grants gives a fix', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  expect(await location.getCurrentFix()).toMatchObject({ lat: 51.5, lng: -0.12 });
});

test('a fix is refused while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await expect(location.getCurrentFix()).rejects.toMatchObject({ reason: 'disabled' });
});

test('a fix is refused with approximate access', async () => {
  setPermission({ granted: true, android: { accuracy: 'coarse' } });
  await expect(location.getCurrentFix()).rejects.toMatchObject({ reason: 'denied' });
});

test('a fix times out after 20 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const outcome = location.getCurrentFix().catch((error) => error.reason);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toBe('timeout');
});

test('a library error becomes the cause of a failure', async () => {
  const cause = new Error('Current location is unavailable');
  Location.getCurrentPositionAsync.mockRejectedValue(cause);
  await expect(location.getCurrentFix()).rejects.toMatchObject({ reason: 'failed', cause });
});

test('stopping a watch removes its subscription', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  const stopWatch = await location.watchFixes(jest.fn());
  stopWatch();
  expect(remove).toHaveBeenCalledTimes(1);
});
