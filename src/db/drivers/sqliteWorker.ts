// The browser's database worker. `scripts/preparePublic.ts` bundles it to `public/sqlite/worker.js`.
import initializeSqlite from '@sqlite.org/sqlite-wasm';

import { runWasmQuery, type WasmConnection } from './wasmQuery';
import { acquireWebLock } from './webLock';
import type { QueryMessage, ReplyMessage } from './workerMessages';

/** TypeScript's DOM library omits this method, which exists only in workers. */
type WorkerFileHandle = FileSystemFileHandle & { createSyncAccessHandle(): Promise<{ close(): void }> };

/** A worker can outlive its page, so it holds a lock of its own. */
const WORKER_LOCK_NAME = 'riffle-database';
const POOL_DIRECTORY = 'riffle-database';
const FILE_PROBE_ATTEMPTS = 100;
const FILE_PROBE_DELAY_MS = 50;

/** Rejects if another worker holds any file under `directory`. */
async function probeFiles(directory: FileSystemDirectoryHandle): Promise<void> {
  const probes: Promise<void>[] = [];
  for await (const entry of directory.values()) {
    if (entry instanceof FileSystemDirectoryHandle) probes.push(probeFiles(entry));
    else probes.push((entry as WorkerFileHandle).createSyncAccessHandle().then((handle) => handle.close()));
  }
  await Promise.all(probes);
}

/**
 * A closing worker can release its lock before its files, and SQLite deletes the pool's directory when it
 * fails to open one of them. So the pool is installed only once every file is free.
 */
async function waitForPoolFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(POOL_DIRECTORY, { create: true });
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await probeFiles(directory);
    } catch (error) {
      if (attempt === FILE_PROBE_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, FILE_PROBE_DELAY_MS));
    }
  }
}

const initialization = initializeSqlite();

async function openWasmDatabase(): Promise<WasmConnection> {
  const [sqlite] = await Promise.all([
    initialization,
    acquireWebLock(WORKER_LOCK_NAME).then(waitForPoolFiles),
  ]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY });
  const database = new pool.OpfsSAHPoolDb('/riffle.db');
  // This build has no shared memory, so write-ahead logging needs exclusive locking.
  database.exec('pragma locking_mode = exclusive');
  return { sqlite, database };
}

function sendReply(reply: ReplyMessage): void {
  self.postMessage(reply);
}

let connection: Promise<WasmConnection> | undefined;

self.onmessage = async ({ data: { sql, parameters } }: MessageEvent<QueryMessage>) => {
  // The page sends its first query only once it is the tab that runs the app.
  connection ??= openWasmDatabase();
  try {
    sendReply({ type: 'result', result: runWasmQuery(await connection, sql, parameters) });
  } catch (error) {
    sendReply({ type: 'error', message: String(error) });
  }
};
