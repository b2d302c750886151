import type { ConfigContext } from 'expo/config';

/** Adds the settings that depend on the build environment to app.json. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
