import { cpSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

// Usage: preparePublic.ts [expoRoot]. Fills the `public` directory that Metro serves for that Expo root.

const repositoryDirectory = path.resolve(__dirname, '..');
const publicDirectory = path.join(repositoryDirectory, 'public');
const outputDirectory = path.resolve(repositoryDirectory, process.argv[2] ?? '.', 'public');
const sqliteDirectory = path.dirname(
  createRequire(__filename).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
);

for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
  cpSync(path.join(sqliteDirectory, fileName), path.join(publicDirectory, 'sqlite', fileName));
}

if (outputDirectory !== publicDirectory) {
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(publicDirectory, outputDirectory, { recursive: true });
}
