import type { OutgoingHttpHeaders } from 'node:http';
import sharp from 'sharp';
import { startLoopbackServer } from './loopbackServer.ts';

export const FEED_XML =
  '<?xml version="1.0"?><rss version="2.0"><channel><title>River Notes</title><link>https://example.com/</link><item><title>First</title></item></channel></rss>';

export const PARAGRAPH =
  'A riffle is a shallow stretch of a stream, where the water runs quickly over stones. '.repeat(8).trim();

export function buildPage(articleHtml = '') {
  return `<!doctype html><title>Shallow Water</title><nav><a href="/">Site menu</a></nav>
    <article><p>${PARAGRAPH}<p>${PARAGRAPH}</p>${articleHtml}</article><footer>Site footer</footer>`;
}

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Starts a loopback server that gives every request the same response. */
export function serveResponse(body: string | Buffer, headers: OutgoingHttpHeaders = {}, status = 200) {
  return startLoopbackServer((_request, response) => response.writeHead(status, headers).end(body));
}

export function serveRedirect(location: string, status = 302) {
  return serveResponse('', { location }, status);
}
