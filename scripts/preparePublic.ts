import { buildSync } from 'esbuild';
import { cpSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

// Usage: preparePublic.ts [expoRoot]. Fills the `public` directory that Metro serves for that Expo root.

const repositoryDirectory = path.resolve(__dirname, '..');
const publicDirectory = path.join(repositoryDirectory, 'public');
const outputDirectory = path.resolve(repositoryDirectory, process.argv[2] ?? '.', 'public');
const sqliteDirectory = path.join(publicDirectory, 'sqlite');

// Metro cannot bundle SQLite's WebAssembly loader, which finds sqlite3.wasm through import.meta.url.
rmSync(sqliteDirectory, { recursive: true, force: true });
buildSync({
  entryPoints: { worker: path.join(repositoryDirectory, 'src/db/drivers/sqliteWorker.ts') },
  outdir: sqliteDirectory,
  bundle: true,
  splitting: true,
  minify: true,
  format: 'esm',
});
cpSync(
  createRequire(__filename).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  path.join(sqliteDirectory, 'sqlite3.wasm'),
);

if (outputDirectory !== publicDirectory) {
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(publicDirectory, outputDirectory, { recursive: true });
}
