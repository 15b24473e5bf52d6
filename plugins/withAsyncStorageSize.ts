import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises Android's 6 MB limit on AsyncStorage, which holds the outbox and the query cache. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMb: number }> = (config, { sizeMb }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
