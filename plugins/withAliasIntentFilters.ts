import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * An alternate Android icon is an activity alias that is enabled in place of the main activity. Without that
 * activity's intent filters, links, shares, OAuth redirects and widget taps would stop opening the app.
 */
const withAliasIntentFilters: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = manifestConfig.modResults;
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    for (const alias of AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)['activity-alias'] ?? []) {
      alias['intent-filter'] = mainActivity['intent-filter'];
    }
    return manifestConfig;
  });

export default withAliasIntentFilters;
