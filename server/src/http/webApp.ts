import { resolve } from 'node:path';
import compression from 'compression';
import express, { Router, type Request, type RequestHandler } from 'express';
import helmet from 'helmet';

const API_PATH =
  /^\/(?:devices|health|services|session|sync|discover|relay|extract|media|mail|docs|docs-json)(?:\/|$)/;
/** Expo puts a content hash in the name of each bundle and asset. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}(?:@[\d.]+x)?\.\w+$/;
const ANY_SITE = ["'self'", 'http:', 'https:'];

export const setPageHeaders: RequestHandler = helmet({
  // An article's srcdoc frame inherits this policy, and the backend's address is a setting of the app.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: [...ANY_SITE, 'data:', 'blob:'],
      connectSrc: [...ANY_SITE, 'data:', 'blob:'],
      mediaSrc: ANY_SITE,
      frameSrc: ANY_SITE,
      baseUri: ANY_SITE,
      objectSrc: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // Any opener policy cuts off an OAuth popup when it returns from the provider's origin.
  crossOriginOpenerPolicy: false,
  // Embedded video players refuse a request without a referrer.
  referrerPolicy: { policy: 'strict-origin' },
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

/** A missing script or image must get a 404, not the page; a route can hold a dot too, as in `/hot-links/example.com`. */
function isPageRequest({ method, path, headers }: Request): boolean {
  if (method !== 'GET' && method !== 'HEAD') return false;
  return !path.includes('.') || (headers.accept ?? '').includes('text/html');
}

/** Serves the browser build in `webRoot`, with `index.html` for each of the app's own routes. */
export function createWebAppRouter(webRoot: string): Router {
  const root = resolve(webRoot);
  const router = Router();
  router.use((request, _response, next) => (API_PATH.test(request.path) ? next('router') : next()));
  router.use(setPageHeaders, compression());
  router.use(
    express.static(root, {
      redirect: false,
      setHeaders: (response, path) => {
        response.setHeader(
          'Cache-Control',
          HASHED_FILE_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    }),
  );
  router.use((request, response, next) => {
    if (isPageRequest(request))
      response.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
    else next();
  });
  return router;
}
