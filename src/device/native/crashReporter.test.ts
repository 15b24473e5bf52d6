import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { crashReporter, startCrashReporting } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  getCrashlytics.mockReset().mockReturnValue('crashlytics');
  recordError.mockReset();
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  Constants.expoConfig.extra = { hasFirebase: true };
});

test('a thrown string is reported as an Error', () => {
  crashReporter.recordError('out of memory');
  expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('out of memory'));
});

test('a build without Firebase never calls it', () => {
  Constants.expoConfig.extra = { hasFirebase: false };
  startCrashReporting();
  crashReporter.recordError(new Error('render failed'));
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a report is dropped when Crashlytics throws', () => {
  getCrashlytics.mockImplementation(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });
  expect(() => crashReporter.recordError(new Error('render failed'))).not.toThrow();
});

test('Crashlytics is constructed at launch, before any error is recorded', () => {
  startCrashReporting();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test('an unhandled promise rejection is reported', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  startCrashReporting();
  const [{ onUnhandled }] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new Error('save failed'));

  expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('save failed'));
});
