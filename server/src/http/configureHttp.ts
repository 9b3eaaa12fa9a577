import { constants } from 'node:zlib';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import { xContentTypeOptions } from 'helmet';
import type { ServerOptions } from '../options.ts';
import { serveOpenApi } from './openApi.ts';
import { createWebAppRouter, setPageHeaders } from './webApp.ts';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_ARRAY_LENGTH = 10_000;
const PREFLIGHT_CACHE_SECONDS = 86_400;
/** Longer than the 60 s of common reverse proxies, which must be the side that closes an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

const compressResponse = compression({
  // The relay's feeds are text, although their content type is opaque.
  filter: (request, response) => request.path === '/relay' || compression.filter(request, response),
  // A small window keeps the encoder's memory low when many sync pages are in flight.
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 18 } },
  level: 3,
  chunkSize: 128 * 1024,
});

/** yup validates every element even of an array over its maximum length, which would block the event loop. */
function rejectLongArray(_key: string, value: unknown): unknown {
  if (Array.isArray(value) && value.length > MAX_ARRAY_LENGTH) {
    throw new SyntaxError(`An array has more than ${MAX_ARRAY_LENGTH} elements.`);
  }
  return value;
}

export function configureHttp(app: NestExpressApplication, options: ServerOptions): void {
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.set('trust proxy', options.trustedProxies ?? []);
  app.disable('x-powered-by');
  app.disable('etag');
  if (options.webRoot) app.use(createWebAppRouter(options.webRoot));
  app.use('/docs', setPageHeaders);
  // Headers are most of a no-change sync's bytes, so API responses carry only this one. Pages get the full set.
  app.use(xContentTypeOptions());
  if (options.allowedOrigins?.length) {
    app.enableCors({
      origin: options.allowedOrigins,
      methods: ['GET', 'POST'],
      allowedHeaders: ['Authorization', 'Content-Type'],
      exposedHeaders: ['Riffle-Relay', 'Retry-After'],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    });
  }
  app.use(compressResponse);
  app.useBodyParser('json', { limit: MAX_BODY_BYTES, reviver: rejectLongArray });
  serveOpenApi(app);
}
