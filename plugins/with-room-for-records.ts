import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const DATABASE_MEGABYTES = 256;

/** Android's AsyncStorage stops at 6 MB unless told otherwise. This is a ceiling; no space is reserved. */
export const withRoomForRecords: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MEGABYTES),
    );
    return mod;
  });
