import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { WIDGET_NAME } from '@/services/widget/widgetName';
import { ALTERNATE_ICON_IDS, getNativeIconName } from '@/theme/appIcons';
import { createScratchDirectory, REPOSITORY_DIRECTORY, runExpo } from './expoCli';

const projectDirectory = createScratchDirectory();
const alternateIconNames = ALTERNATE_ICON_IDS.map(getNativeIconName);

const resolvePath = (filePath: string) => path.join(projectDirectory, filePath);
const hasFile = (filePath: string) => existsSync(resolvePath(filePath));
const readText = (filePath: string) => readFileSync(resolvePath(filePath), 'utf8');
const readPlist = (filePath: string) => plist.parse(readText(`ios/${filePath}`));

beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts'])
    cpSync(path.join(REPOSITORY_DIRECTORY, name), resolvePath(name));
  for (const name of ['node_modules', 'assets', 'plugins', 'src']) {
    symlinkSync(path.join(REPOSITORY_DIRECTORY, name), resolvePath(name));
  }
  await runExpo(['prebuild', '--no-install'], projectDirectory);
});

describe('the iOS project', () => {
  const ASSET_CATALOG = 'ios/Riffle/Images.xcassets';
  const readAppInfo = () => readPlist('Riffle/Info.plist');
  const readXcodeProject = () => readText('ios/Riffle.xcodeproj/project.pbxproj');

  test.each(['ExpoWidgetsTarget', 'expo-sharing-extension'])('embeds %s', (target) => {
    expect(readXcodeProject()).toMatch(new RegExp(`${target}\\.appex in (Embed|Copy)`));
  });

  test.each(['Riffle', 'ExpoWidgetsTarget', 'expo-sharing-extension'])(
    'entitles %s to the app group and nothing else',
    (target) => {
      expect(readPlist(`${target}/${target}.entitlements`)).toEqual({
        'com.apple.security.application-groups': ['group.app.riffle.reader'],
      });
    },
  );

  test('declares the widget under the name that the app updates', () => {
    expect(readText('ios/ExpoWidgetsTarget/index.swift')).toContain(`${WIDGET_NAME}()`);
  });

  test('forwards shared links and text to the riffle scheme', () => {
    const info = readPlist('expo-sharing-extension/Info.plist');

    expect(info.MainTargetUrlScheme).toBe('riffle');
    expect(info.NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      NSExtensionActivationSupportsText: true,
    });
  });

  test('opens riffle and feed links', () => {
    expect(readAppInfo().CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: expect.arrayContaining(['riffle', 'feed']),
    });
  });

  test('declares the Handoff activity type', () => {
    expect(readAppInfo().NSUserActivityTypes).toContain('$(PRODUCT_BUNDLE_IDENTIFIER).expo.index_route');
  });

  test('opens a continued Handoff activity as a link', () => {
    expect(readText('ios/Riffle/AppDelegate.swift')).toMatch(
      /continue userActivity: NSUserActivity,[^}]*self\.application\(application, open: url/,
    );
  });

  test('permits the background task', () => {
    expect(readAppInfo()).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('allows plain HTTP, with no key that overrides it', () => {
    expect(readAppInfo().NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });

  test('asks only for local network access', () => {
    const usageKeys = Object.keys(readAppInfo()).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('has a store icon without an alpha channel', async () => {
    const iconPath = resolvePath(`${ASSET_CATALOG}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`);

    expect(await sharp(iconPath).metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });

  test.each(alternateIconNames)('compiles the alternate icon %s', (name) => {
    expect(hasFile(`${ASSET_CATALOG}/${name}.appiconset/${name.toLowerCase()}.png`)).toBe(true);
    expect(readXcodeProject()).toMatch(
      new RegExp(`ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES = [^;]*${name}`),
    );
  });

  test.each(['image.png', 'dark_image.png'])('has the splash image %s', (name) => {
    expect(hasFile(`${ASSET_CATALOG}/SplashScreenLogo.imageset/${name}`)).toBe(true);
  });
});

describe('the Android project', () => {
  const MAIN_DIRECTORY = 'android/app/src/main';
  const launcherNames = ['', ...alternateIconNames].map((name) => `.MainActivity${name}`);
  let manifest: AndroidConfig.Manifest.AndroidManifest;
  let application: AndroidConfig.Manifest.ManifestApplication;

  beforeAll(async () => {
    const manifestPath = resolvePath(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  });

  function listIntentData(launcherName: string, action: string) {
    const launchers = [...application.activity!, ...application['activity-alias']!];
    const launcher = launchers.find((activity) => activity.$?.['android:name'] === launcherName)!;
    return launcher['intent-filter']!.filter(
      (filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`,
    ).flatMap((filter) => filter.data!.map((data) => data.$));
  }

  test('declares the widget under the name that the app updates', () => {
    expect(application.receiver?.map((receiver) => receiver.$['android:name'])).toEqual([
      `.widget.${WIDGET_NAME}`,
    ]);
  });

  test.each(launcherNames)('opens riffle and feed links while %s is the launcher', (name) => {
    expect(listIntentData(name, 'VIEW')).toEqual(
      expect.arrayContaining([{ 'android:scheme': 'riffle' }, { 'android:scheme': 'feed' }]),
    );
  });

  test.each(launcherNames)('receives shared text while %s is the launcher', (name) => {
    expect(listIntentData(name, 'SEND')).toEqual([{ 'android:mimeType': 'text/plain' }]);
  });

  test('allows plain HTTP', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('requests only the network and vibration permissions', () => {
    const requested = manifest.manifest['uses-permission']!.filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(requested.map(({ $ }) => $['android:name'])).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    `java/app/riffle/reader/widget/${WIDGET_NAME}.java`,
    `res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`,
    'res/drawable-xxhdpi/splashscreen_logo.png',
    'res/drawable-night-xxhdpi/splashscreen_logo.png',
  ])('has %s', (filePath) => {
    expect(hasFile(`${MAIN_DIRECTORY}/${filePath}`)).toBe(true);
  });

  test.each(['ic_launcher', ...ALTERNATE_ICON_IDS.map((iconId) => `ic_launcher_${iconId}`)])(
    'has the adaptive icon %s, with a monochrome layer',
    (name) => {
      expect(readText(`${MAIN_DIRECTORY}/res/mipmap-anydpi-v26/${name}.xml`)).toContain('<monochrome');
    },
  );
});
