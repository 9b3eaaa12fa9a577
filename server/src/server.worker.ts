import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parentPort } from 'node:worker_threads';
import { ValidationError } from 'yup';
import { DatabaseConnectionError } from './database/openDatabase.ts';
import { readServerOptions } from './environment.ts';
import { getErrorCode } from './http/errorDetails.ts';
import { startServer } from './startServer.ts';

const DEFAULT_WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** A failure that the operator can fix is printed without its stack. */
function describeStartupFailure(error: unknown): unknown {
  if (ValidationError.isError(error)) return error.errors.join('\n');
  if (error instanceof DatabaseConnectionError) return error.message;
  if (getErrorCode(error) === 'EADDRINUSE') return 'The port is already in use. Set PORT to a free one.';
  return error;
}

try {
  const { webRoot = DEFAULT_WEB_ROOT, ...options } = readServerOptions(process.env);
  const hasWebBuild = existsSync(join(webRoot, 'index.html'));
  const server = await startServer({ ...options, webRoot: hasWebBuild ? webRoot : undefined });
  parentPort?.once('message', () => void server.close());
  if (!hasWebBuild) console.warn(`No browser build in ${webRoot}; serving the API only.`);
  console.log(`Riffle is listening on ${server.url}`);
} catch (error) {
  console.error(describeStartupFailure(error));
  process.exitCode = 1;
}
