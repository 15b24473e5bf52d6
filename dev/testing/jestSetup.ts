import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  // The library's mock defers the call, which would update state outside act().
  scheduleOnRN: (callback: (...args: unknown[]) => void, ...args: unknown[]) => callback(...args),
}));

// FlashList's own jestSetup.js also substitutes a RecyclerView that 2.0.2 does not export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 64 }),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto/build/Crypto.types'),
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string, options = { encoding: 'hex' }) =>
      createHash(algorithm).update(text).digest(options.encoding),
  };
});

// The app loads its fonts before the first screen, so icons never wait for theirs.
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' },
  ],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));
