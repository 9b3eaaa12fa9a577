import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

/** `repositoryPath` is the relative path from the Expo root to the repository; it prefixes every file path. */
export function createAppConfig(repositoryPath: string): ExpoConfig {
  return {
    name: 'Riffle',
    slug: 'riffle',
    version: packageJson.version,
    scheme: 'riffle',
    platforms: ['ios', 'android', 'web'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: 'app.riffle.reader', supportsTablet: true },
    android: { package: 'app.riffle.reader' },
    web: { bundler: 'metro', output: 'single' },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-font',
      'expo-secure-store',
      'expo-sqlite',
      'expo-web-browser',
    ],
  };
}

export default createAppConfig('.');
