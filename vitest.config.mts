import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  // The "source" condition resolves workspace packages to TypeScript, so tests need no build.
  ssr: { resolve: { conditions: ['source', 'node'] } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    execArgv: ['--import', new URL('./server/test/support/registerWorkerLoader.mjs', import.meta.url).href],
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{src,packages,extension,scripts,test}/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/{src,test}/**/*.test.ts'],
          exclude: ['**/*.live.test.ts'],
          // Each file has its own server and database, so the files can share one import of Nest.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'native', include: ['test/native/*.check.ts'], hookTimeout: 600_000 } },
      { extends: true, test: { name: 'live', include: ['server/test/**/*.live.test.ts'] } },
    ],
  },
});
