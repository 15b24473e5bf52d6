import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

/**
 * A dependency of react-native-ble-plx flags the scan permission with `neverForLocation`, which
 * makes Android hide iBeacon and Eddystone frames. This removes the flag in the manifest merge.
 */
const withBeaconFrames: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== SCAN_PERMISSION,
    );
    const attributes = {
      'android:name': SCAN_PERMISSION,
      'tools:remove': 'android:usesPermissionFlags',
      'tools:targetApi': '31',
    };
    manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
    return modConfig;
  });

export default withBeaconFrames;
