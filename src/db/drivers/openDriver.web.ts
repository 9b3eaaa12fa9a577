import type { DriverOptions, SqlDriver, SqlResult } from '../driver';
import type { QueryMessage, WorkerMessage } from './workerMessages';

const WORKER_PATH = '/sqlite/worker.js';

interface PendingQuery {
  resolve: (result: SqlResult) => void;
  reject: (error: Error) => void;
}

export function openDriver({ onBlocked }: DriverOptions): Promise<SqlDriver> {
  const worker = new Worker(WORKER_PATH, { type: 'module' });
  const pendingQueries: PendingQuery[] = [];
  const driver: SqlDriver = {
    query: (sql, parameters) =>
      new Promise((resolve, reject) => {
        worker.postMessage({ sql, parameters } satisfies QueryMessage);
        pendingQueries.push({ resolve, reject });
      }),
  };

  return new Promise((resolveOpen, rejectOpen) => {
    worker.onerror = () => rejectOpen(new Error(`The database worker ${WORKER_PATH} failed to start.`));
    worker.onmessage = ({ data: message }: MessageEvent<WorkerMessage>) => {
      switch (message.type) {
        case 'blocked':
          return onBlocked();
        case 'opened':
          // Without this, the browser may evict the library, and its queue, when the disk runs low.
          void navigator.storage.persist();
          return resolveOpen(driver);
        case 'result':
          return pendingQueries.shift()?.resolve(message.result);
        case 'error':
          return (pendingQueries.shift()?.reject ?? rejectOpen)(new Error(message.message));
      }
    };
  });
}
