// The browser's database worker. `scripts/preparePublic.ts` bundles it to `public/sqlite/worker.js`.
import { loadSqlite } from './loadSqlite';
import { runWasmQuery, type WasmConnection } from './wasmQuery';
import type { QueryMessage, WorkerMessage } from './workerMessages';

/** TypeScript's DOM library omits this method, which exists only in workers. */
type WorkerFileHandle = FileSystemFileHandle & { createSyncAccessHandle(): Promise<{ close(): void }> };

const LOCK_NAME = 'riffle-database';
/** A reload releases the previous page's lock well within this time. */
const BLOCKED_NOTICE_DELAY_MS = 1000;
const POOL_DIRECTORY = 'riffle-database';
const FILE_PROBE_ATTEMPTS = 100;
const FILE_PROBE_DELAY_MS = 50;

function sendMessage(message: WorkerMessage): void {
  self.postMessage(message);
}

/** The storage backend allows one connection, so the lock is held until the worker ends. */
async function acquireDatabaseLock(): Promise<void> {
  const noticeTimer = setTimeout(() => sendMessage({ type: 'blocked' }), BLOCKED_NOTICE_DELAY_MS);
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
  clearTimeout(noticeTimer);
  sendMessage({ type: 'lockAcquired' });
}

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
 * A closing page can release its lock before its files, and SQLite deletes the pool's directory when it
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

async function openWasmDatabase(lock: Promise<void>): Promise<WasmConnection> {
  const [sqlite] = await Promise.all([loadSqlite(), lock.then(waitForPoolFiles)]);
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: POOL_DIRECTORY });
  const database = new pool.OpfsSAHPoolDb('/riffle.db');
  // This build has no shared memory, so write-ahead logging needs exclusive locking.
  database.exec('pragma locking_mode = exclusive');
  return { sqlite, database };
}

const lock = acquireDatabaseLock();
// The page sends no query without the lock, so this failure goes to its `onerror`.
lock.catch(reportError);
const connection = openWasmDatabase(lock);
// Each query reports this failure, but it can come before the first.
connection.catch(() => {});

self.onmessage = async ({ data: { sql, parameters } }: MessageEvent<QueryMessage>) => {
  try {
    sendMessage({ type: 'result', result: runWasmQuery(await connection, sql, parameters) });
  } catch (error) {
    sendMessage({ type: 'error', message: String(error) });
  }
};
