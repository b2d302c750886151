import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

// The offline cache would fill Android's default of 6 MB, after which the outbox could not save.
const ASYNC_STORAGE_MEGABYTES = '100';

function withAsyncStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      ASYNC_STORAGE_MEGABYTES,
    );
    return gradleConfig;
  });
}

/** Adds to app.json the settings that need code or depend on the build environment. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return withAsyncStorageLimit({
    ...(config as ExpoConfig),
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  });
}
