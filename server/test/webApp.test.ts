import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { shareTestServer } from './support/testServer.ts';

const INDEX_HTML = '<!doctype html><title>Riffle</title>';
const BUNDLE_NAME = 'index-0123456789abcdef0123456789abcdef.js';
const FILES = {
  'index.html': INDEX_HTML,
  [BUNDLE_NAME]: 'void 0;'.repeat(1000),
  'worker.js': '',
  '.env': 'private',
};

const webRoot = mkdtempSync(join(tmpdir(), 'riffle-web-'));
for (const [name, content] of Object.entries(FILES)) writeFileSync(join(webRoot, name), content);
afterAll(() => rmSync(webRoot, { recursive: true }));
const shared = shareTestServer({ webRoot });

const loadPage = (path: string) => fetch(shared.server.url + path, { headers: { accept: 'text/html' } });

test.each([
  '/',
  '/settings',
  '/sync-issues',
  '/subscribe?url=example.com',
  '/article/1',
  '/hot-links/example.com',
  '/debug/reset-pending',
  '/oauth',
])('%s serves the app', async (path) => {
  expect(await (await loadPage(path)).text()).toBe(INDEX_HTML);
});

test('an API path never serves the app', async () => {
  expect(await (await loadPage('/health')).json()).toEqual({ status: 'ok' });
  expect((await loadPage('/sync/unknown')).status).toBe(404);
});

test.each(['/missing.js', '/.env'])('%s is not found', async (path) => {
  expect((await shared.device.get(path)).status).toBe(404);
});

test('a hashed bundle is compressed and immutable', async () => {
  expect(Object.fromEntries((await shared.device.get(`/${BUNDLE_NAME}`)).headers)).toMatchObject({
    'cache-control': 'public, max-age=31536000, immutable',
    'content-encoding': 'gzip',
  });
});

test.each(['/', '/settings', '/worker.js'])('%s is revalidated on each use', async (path) => {
  expect((await loadPage(path)).headers.get('cache-control')).toBe('no-cache');
});

test('the page runs only its own scripts and cannot be framed', async () => {
  const directives = (await loadPage('/')).headers.get('content-security-policy')!.split(';');
  expect(directives).toEqual(
    expect.arrayContaining(["script-src 'self' 'wasm-unsafe-eval'", "frame-ancestors 'none'"]),
  );
});

test('the OAuth return page can reach its opener', async () => {
  expect((await loadPage('/oauth')).headers.has('cross-origin-opener-policy')).toBe(false);
});
