import type { DriverOptions, SqlDriver, SqlResult } from '../driver';
import { acquireWebLock } from './webLock';
import type { QueryMessage, ReplyMessage } from './workerMessages';

const WORKER_PATH = '/sqlite/worker.js';
/** The storage backend allows one connection, so one tab at a time runs the app. */
const TAB_LOCK_NAME = 'riffle-tab';
/** A reload releases the previous page's lock well within this time. */
const BLOCKED_NOTICE_DELAY_MS = 1000;

interface PendingQuery {
  resolve: (result: SqlResult) => void;
  reject: (error: Error) => void;
}

function createWorkerDriver(): SqlDriver {
  const worker = new Worker(WORKER_PATH, { type: 'module' });
  const pendingQueries: PendingQuery[] = [];
  let workerError: Error | undefined;

  worker.onerror = () => {
    workerError = new Error(`The database worker ${WORKER_PATH} failed to start.`);
    for (const query of pendingQueries.splice(0)) query.reject(workerError);
  };
  worker.onmessage = ({ data: reply }: MessageEvent<ReplyMessage>) => {
    const query = pendingQueries.shift();
    if (reply.type === 'result') query?.resolve(reply.result);
    else query?.reject(new Error(reply.message));
  };

  return {
    query: (sql, parameters) =>
      new Promise((resolve, reject) => {
        if (workerError) return reject(workerError);
        worker.postMessage({ sql, parameters } satisfies QueryMessage);
        pendingQueries.push({ resolve, reject });
      }),
  };
}

/** Resolves once this tab holds the lock. The worker may still be starting; queries wait for it. */
export async function openDriver({ onBlocked }: DriverOptions): Promise<SqlDriver> {
  if (!isSecureContext) throw new Error('Browser storage needs an https:// or localhost address.');
  const driver = createWorkerDriver();
  const noticeTimer = setTimeout(onBlocked, BLOCKED_NOTICE_DELAY_MS);
  await acquireWebLock(TAB_LOCK_NAME).finally(() => clearTimeout(noticeTimer));
  // Without this, the browser may evict the library, and its queue, when the disk runs low.
  void navigator.storage.persist();
  return driver;
}
