import type { DriverOptions, SqlDriver, SqlResult } from '../driver';
import type { QueryMessage, WorkerMessage } from './workerMessages';

const WORKER_PATH = '/sqlite/worker.js';

interface PendingQuery {
  resolve: (result: SqlResult) => void;
  reject: (error: Error) => void;
}

/** Resolves once this tab holds the database's lock. The worker is then still starting; queries wait for it. */
export async function openDriver({ onBlocked }: DriverOptions): Promise<SqlDriver> {
  if (!isSecureContext) throw new Error('Browser storage needs an https:// or localhost address.');
  const worker = new Worker(WORKER_PATH, { type: 'module' });
  const pendingQueries: PendingQuery[] = [];

  await new Promise<void>((resolveLock, rejectLock) => {
    worker.onerror = () => rejectLock(new Error(`The database worker ${WORKER_PATH} failed to start.`));
    worker.onmessage = ({ data: message }: MessageEvent<WorkerMessage>) => {
      switch (message.type) {
        case 'blocked':
          return onBlocked();
        case 'lockAcquired':
          return resolveLock();
        case 'result':
          return pendingQueries.shift()?.resolve(message.result);
        case 'error':
          return pendingQueries.shift()?.reject(new Error(message.message));
      }
    };
  });
  // Without this, the browser may evict the library, and its queue, when the disk runs low.
  void navigator.storage.persist();

  return {
    query: (sql, parameters) =>
      new Promise((resolve, reject) => {
        worker.postMessage({ sql, parameters } satisfies QueryMessage);
        pendingQueries.push({ resolve, reject });
      }),
  };
}
