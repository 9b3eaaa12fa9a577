// Vitest does not transform the files of a worker thread, so tsx loads the extraction worker's TypeScript.
import { isMainThread } from 'node:worker_threads';

if (!isMainThread) (await import('tsx/esm/api')).register();
