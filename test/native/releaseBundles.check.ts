import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { createScratchDirectory, REPOSITORY_DIRECTORY, runExpo } from './expoCli';

const nativeDirectory = path.join(REPOSITORY_DIRECTORY, 'dist/native');
const webDirectory = createScratchDirectory();

/** Returns the repository path of each module in the platform's bundles. */
function listModules(platform: string): string[] {
  const directory = path.join(
    platform === 'web' ? webDirectory : nativeDirectory,
    '_expo/static/js',
    platform,
  );
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

beforeAll(async () => {
  if (!existsSync(nativeDirectory))
    throw new Error('dist/native is missing. Run `npm run build:native` first.');
  await runExpo(
    ['export', '--platform', 'web', '--source-maps', '--output-dir', webDirectory],
    REPOSITORY_DIRECTORY,
  );
});

test.each(['ios', 'android', 'web'])('the %s release holds no development or test code', (platform) => {
  const modules = listModules(platform);

  expect(modules).toContain('/bootstrap/startApp.tsx');
  expect(modules.filter((name) => /^\/(dev|test|e2e|bench|server)\/|\.test\.tsx?$/.test(name))).toEqual([]);
});

test.each(['ios', 'android'])('the %s release holds its widget and the background task', (platform) => {
  expect(listModules(platform)).toEqual(
    expect.arrayContaining([
      `/src/services/widget/widgetHost.${platform}.tsx`,
      '/bootstrap/systemIntegration.ts',
    ]),
  );
});

test.each(['ios', 'android'])('the %s release holds no browser implementation', (platform) => {
  const browserModule = /^\/(src|app|bootstrap)\/.*\.web\.|sqlite-wasm/;

  expect(listModules(platform).filter((name) => browserModule.test(name))).toEqual([]);
});
