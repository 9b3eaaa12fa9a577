import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { createSampleFeed, type SampleFeed } from './articles.ts';
import { SAMPLE_SITES } from './catalog.ts';
import { FEED_FORMATS, type PublishedItem } from './feeds.ts';
import { renderIndexPage, renderPageWithoutFeed } from './pages.ts';
import { createSiteRouter } from './siteRouter.ts';

export type { SampleArticle, SampleFeed } from './articles.ts';
export type { PublishedItem } from './feeds.ts';

export interface SampleSitesOptions {
  /** Defaults to an ephemeral port. */
  port?: number;
  /** The IPv4 address to listen on. Defaults to loopback. */
  host?: string;
}

export interface FixedResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

export interface SampleSites {
  /** The origin, without a trailing slash. */
  url: string;
  /** The main feed of each sample site. */
  feeds: SampleFeed[];
  /** Serves an RSS feed at `path`, replacing any earlier response there, and returns its URL. */
  publishFeed(path: string, feed: { title: string; items: PublishedItem[] }): string;
  /** Serves `response` at `path`, replacing any earlier response there, and returns its URL. */
  setResponse(path: string, response: FixedResponse): string;
  close(): Promise<void>;
}

const LOOPBACK_ADDRESS = '127.0.0.1';

function createApp(fixedResponses: Map<string, FixedResponse>, now: number): express.Express {
  const app = express();
  app.use((request, response, next) => {
    // `fetch` adds "no-cache" to conditional requests, and Express would then never answer 304.
    delete request.headers['cache-control'];
    const fixed = fixedResponses.get(request.url) ?? fixedResponses.get(request.path);
    if (!fixed) return next();
    // `setHeader` with a Buffer body keeps Express from rewriting the charset.
    for (const [name, value] of Object.entries(fixed.headers ?? {})) response.setHeader(name, value);
    response.status(fixed.status ?? 200).send(Buffer.from(fixed.body ?? ''));
  });
  app.get('/', (_request, response) => response.send(renderIndexPage()));
  app.get('/no-feed', (_request, response) => response.send(renderPageWithoutFeed()));
  for (const site of SAMPLE_SITES) app.use(`/${site.slug}`, createSiteRouter(site, now));
  return app;
}

/** Starts a web server with the fictional sites of `catalog.ts`. */
export async function startSampleSites({
  port = 0,
  host = LOOPBACK_ADDRESS,
}: SampleSitesOptions = {}): Promise<SampleSites> {
  const now = Date.now();
  const fixedResponses = new Map<string, FixedResponse>();
  const modifiedTimes = new Map<string, number>();
  const server = createServer(createApp(fixedResponses, now)).listen(port, host);
  await once(server, 'listening');
  const url = `http://${host === '0.0.0.0' ? LOOPBACK_ADDRESS : host}:${(server.address() as AddressInfo).port}`;

  const setResponse: SampleSites['setResponse'] = (path, response) => {
    const { href, pathname, search } = new URL(path, url);
    fixedResponses.set(pathname + search, response);
    return href;
  };

  return {
    url,
    feeds: SAMPLE_SITES.map((site) => createSampleFeed(site, url, now)),
    setResponse,
    publishFeed(path, { title, items }) {
      // Last-Modified has a resolution of one second, and each version needs a later value.
      const modifiedAt = Math.max(Date.now(), (modifiedTimes.get(path) ?? 0) + 1000);
      modifiedTimes.set(path, modifiedAt);
      const { contentType, render } = FEED_FORMATS.rss;
      return setResponse(path, {
        headers: { 'Content-Type': contentType, 'Last-Modified': new Date(modifiedAt).toUTCString() },
        body: render({ title, feedUrl: new URL(path, url).href, siteUrl: `${url}/`, articles: items }),
      });
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
