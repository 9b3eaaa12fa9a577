import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';
import { HANDOFF_ORIGIN } from './src/domain/inboundLinks';
import widgetStrings from './src/locales/en/widget.json';
import { WIDGET_NAME } from './src/services/widget/widgetName';
import { ALTERNATE_ICON_IDS, APP_ICON_COLORS, getNativeIconName, type AppIconId } from './src/theme/appIcons';
import { PALETTES } from './src/theme/palettes';

type AdaptiveIcon = NonNullable<ExpoConfig['android']>['adaptiveIcon'];

const APP_ID = 'app.riffle.reader';
/** The app, its widget and its share extension exchange data through this group. */
const APP_GROUP_ID = `group.${APP_ID}`;

/** `repositoryPath` is the relative path from the Expo root to the repository; it prefixes every file path. */
export function createAppConfig(repositoryPath: string): ExpoConfig {
  const getIconPath = (name: string): string => `${repositoryPath}/assets/icons/${name}.png`;
  const getAdaptiveIcon = (iconId: AppIconId): AdaptiveIcon => ({
    foregroundImage: getIconPath(`${iconId}-foreground`),
    monochromeImage: getIconPath('default-foreground'),
    backgroundColor: APP_ICON_COLORS[iconId].background,
  });

  return {
    name: 'Riffle',
    slug: 'riffle',
    version: packageJson.version,
    // The expo-sharing plugin accepts only one scheme here; `feed` is declared per platform.
    scheme: 'riffle',
    platforms: ['ios', 'android', 'web'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: getIconPath('default'),
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      scheme: 'feed',
      supportsTablet: true,
      icon: {
        light: getIconPath('default'),
        dark: getIconPath('default-dark'),
        tinted: getIconPath('default-tinted'),
      },
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [APP_GROUP_ID] },
      infoPlist: {
        // Feeds and self-hosted servers may use plain HTTP. iOS ignores this key beside any other NSAllows key.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
        NSLocalNetworkUsageDescription:
          'Riffle connects to feeds and servers that you host on your own network.',
      },
    },
    android: {
      package: APP_ID,
      versionCode: 1,
      scheme: 'feed',
      adaptiveIcon: getAdaptiveIcon('default'),
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
      ],
    },
    experiments: { reactCompiler: true },
    web: { bundler: 'metro', output: 'single', favicon: getIconPath('default-rounded') },
    plugins: [
      // Mods run in reverse order, so these two see what the plugins below have written.
      `${repositoryPath}/plugins/withAliasIntentFilters.ts`,
      `${repositoryPath}/plugins/withoutUnusedCapabilities.ts`,
      `${repositoryPath}/plugins/withHandoffLaunch.ts`,
      ['expo-router', { sitemap: false, headOrigin: HANDOFF_ORIGIN }],
      'expo-background-task',
      ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
      'expo-font',
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-sqlite',
      'expo-web-browser',
      [
        'expo-splash-screen',
        {
          image: getIconPath('splash-light'),
          imageWidth: 160,
          backgroundColor: PALETTES.light.colors.page,
          dark: { image: getIconPath('splash-dark'), backgroundColor: PALETTES.dark.colors.page },
        },
      ],
      [
        'expo-sharing',
        {
          ios: {
            enabled: true,
            appGroupId: APP_GROUP_ID,
            extensionBundleIdentifier: `${APP_ID}.share`,
            activationRule: { supportsWebUrlWithMaxCount: 1, supportsText: true },
          },
          android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        },
      ],
      [
        'expo-widgets',
        {
          bundleIdentifier: `${APP_ID}.widget`,
          groupIdentifier: APP_GROUP_ID,
          widgets: [
            {
              name: WIDGET_NAME,
              displayName: widgetStrings.title,
              description: widgetStrings.description,
              ios: { supportedFamilies: ['systemLarge'] },
            },
          ],
        },
      ],
      [
        'react-native-android-widget',
        {
          widgets: [
            {
              name: WIDGET_NAME,
              label: widgetStrings.title,
              description: widgetStrings.description,
              minWidth: '250dp',
              minHeight: '180dp',
              targetCellWidth: 4,
              targetCellHeight: 3,
              resizeMode: 'horizontal|vertical',
            },
          ],
        },
      ],
      // Listed last, so that its build setting does not reach the extension targets.
      [
        'expo-alternate-app-icons',
        ALTERNATE_ICON_IDS.map((iconId) => ({
          name: getNativeIconName(iconId),
          ios: getIconPath(iconId),
          android: getAdaptiveIcon(iconId),
        })),
      ],
    ],
  };
}

export default createAppConfig('.');
