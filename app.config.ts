// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { firebaseFiles, hasFirebase } from './plugins/firebaseFiles';
import { brandColors, darkColors, lightColors } from './src/theme/colors';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const appId = process.env.APP_ID || 'com.shiftmark.app';
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;

const permissionTexts = {
  bluetooth: 'Shiftmark looks for your workplace’s Bluetooth beacon when you clock in or out.',
  camera: 'Shiftmark uses the camera to scan clock-in QR codes and to take photos that you attach.',
  location:
    'Shiftmark uses your location to confirm where you clock in and to record your patrol route.',
  nfc: 'Shiftmark reads NFC tags to confirm clock-ins and patrol checkpoints.',
  photos: 'Shiftmark lets you attach photos to medical visits and inspections.',
};

const sensorPlugins: Plugins = [
  [
    'expo-camera',
    {
      cameraPermission: permissionTexts.camera,
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: permissionTexts.camera,
      photosPermission: permissionTexts.photos,
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: permissionTexts.location,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'react-native-nfc-manager',
    {
      nfcPermission: permissionTexts.nfc,
      // The NDEF entitlement fails App Store validation.
      includeNdefEntitlement: false,
      // The NDEF application ids. iOS reports an ISO 7816 tag only if it has a listed id.
      selectIdentifiers: ['D2760000850100', 'D2760000850101'],
    },
  ],
  ['react-native-ble-plx', { bluetoothAlwaysPermission: permissionTexts.bluetooth }],
  './plugins/withBeaconFrames.ts',
];

const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'Shiftmark',
  slug: 'shiftmark',
  scheme: 'shiftmark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: hasFirebase ? firebaseFiles.ios : undefined,
  },
  android: {
    package: appId,
    // Cached records and unsent punches belong to one phone.
    allowBackup: false,
    // Expo's template asks to draw over other apps, which only its development overlay does.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: brandColors.primary,
    },
    googleServicesFile: hasFirebase ? firebaseFiles.android : undefined,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: lightColors.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: darkColors.background },
      },
    ],
    'expo-font',
    // The text is English, so a phone set to Arabic or Hebrew must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    ['./plugins/withAsyncStorageSize.ts', { sizeMb: 100 }],
    ...sensorPlugins,
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: { hasFirebase, hasGoogleMapsKey: googleMapsKey !== undefined },
};

export default config;
