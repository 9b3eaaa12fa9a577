import dns from 'node:dns';
import { syncBuiltinESMExports } from 'node:module';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import type { DeviceClient } from '../../dev/server/deviceClient.ts';
import type { AllowLists } from '../src/index.ts';
import { createPrivateCertificate } from './support/certificates.ts';
import { FEED_XML, serveRedirect, serveResponse } from './support/documents.ts';
import { startLoopbackServer } from './support/loopbackServer.ts';
import { shareTestServer } from './support/testServer.ts';

let allowLists: AllowLists;
beforeEach(() => {
  allowLists = { service: [], content: ['127.0.0.1'] };
});
const shared = shareTestServer({ outboundPolicy: () => allowLists });
const withoutPolicy = shareTestServer({ outboundPolicy: undefined });
const withShortTimeout = shareTestServer({ outboundTimeoutMs: 200 });

const relayUrl = (url: string, device = shared.device) => device.post('/relay', { url });
const FETCHING_ROUTES = Object.entries({
  '/relay': relayUrl,
  '/discover': (url: string, device: DeviceClient) => device.get('/discover', { url }),
  '/extract': (url: string, device: DeviceClient) => device.get('/extract', { url }),
  '/media': async (url: string, device: DeviceClient) =>
    device.get(`/media/${(await device.post('/media', { urls: [url] })).body.ids[0]}`),
});

/** Answers lookups of `hostname` with `address`, or with "not found" if it is null. */
function mockDnsRecord(hostname: string, address: string | null) {
  const { lookup } = dns;
  const spy = vi.spyOn(dns, 'lookup').mockImplementation(((name, options, callback) => {
    if (name !== hostname) return lookup(name, options, callback);
    if (address) setImmediate(callback, null, [{ address, family: 4 }]);
    else setImmediate(callback, Object.assign(new Error(name), { code: 'ENOTFOUND' }));
  }) as typeof lookup);
  syncBuiltinESMExports();
  onTestFinished(() => {
    spy.mockRestore();
    syncBuiltinESMExports();
  });
}

describe.each(FETCHING_ROUTES)('%s', (_path, fetchUrl) => {
  test('refuses loopback by default, without contacting it', async () => {
    const site = await serveResponse(FEED_XML);
    expect(await fetchUrl(site.url, withoutPolicy.device)).toMatchObject({
      status: 403,
      body: { code: 'address_refused' },
    });
    expect(site.requests).toHaveLength(0);
  });

  test('refuses a redirect from a listed server to an unlisted one', async () => {
    const unlisted = await serveResponse(FEED_XML);
    const listed = await serveRedirect(unlisted.url);
    allowLists.content = [listed.host];
    expect((await fetchUrl(listed.url, shared.device)).body.code).toBe('address_refused');
    expect([listed.requests.length, unlisted.requests.length]).toEqual([1, 0]);
  });

  test('ignores the allow list for sync and mail servers', async () => {
    const site = await serveResponse(FEED_XML);
    allowLists = { service: [site.host], content: [] };
    expect((await fetchUrl(site.url, shared.device)).body.code).toBe('address_refused');
  });

  test('cuts off a response that trickles', async () => {
    const site = await startLoopbackServer((_request, response) => {
      const timer = setInterval(() => response.write(' '), 20);
      response.on('close', () => clearInterval(timer));
    });
    expect(await fetchUrl(site.url, withShortTimeout.device)).toMatchObject({
      status: 504,
      body: { code: 'timeout' },
    });
  });

  test('cuts off an endless response', async () => {
    const source = new Readable({ read: () => source.push(Buffer.alloc(65_536)) });
    const site = await startLoopbackServer((_request, response) => source.pipe(response));
    expect((await fetchUrl(site.url, shared.device)).body.code).toBe('response_too_large');
    await expect.poll(() => site.requests[0]!.socket.destroyed, { timeout: 30_000 }).toBe(true);
  });

  test('limits the decompressed size', async () => {
    const site = await serveResponse(gzipSync(Buffer.alloc(21 * 1024 * 1024)), {
      'content-encoding': 'gzip',
    });
    expect((await fetchUrl(site.url, shared.device)).body.code).toBe('response_too_large');
  });
});

describe('the guard', () => {
  test.each(['localhost', '127.1', '2130706433', '0x7f.0.0.1', '[::ffff:127.0.0.1]'])(
    'refuses loopback written as %s',
    async (hostname) => {
      const site = await serveResponse(FEED_XML);
      expect((await relayUrl(`http://${hostname}:${site.port}/`, withoutPolicy.device)).body.code).toBe(
        'address_refused',
      );
    },
  );

  test.each([
    ['other.example.com', 403],
    ['feeds.example.com:1', 403],
    ['127.0.0.2/31', 403],
    ['::1', 403],
    ['Feeds.Example.com', 200],
    ['127.0.0.1', 200],
    ['127.0.0.0/8', 200],
  ])('with %s listed, a name that resolves to loopback gets %i', async (entry, expectedStatus) => {
    const site = await serveResponse(FEED_XML);
    mockDnsRecord('feeds.example.com', '127.0.0.1');
    allowLists.content = [entry];
    expect((await relayUrl(`http://feeds.example.com:${site.port}/`)).status).toBe(expectedStatus);
  });

  test('does not reuse a socket that another policy opened', async () => {
    const site = await serveResponse(FEED_XML);
    expect((await relayUrl(site.url)).status).toBe(200);
    allowLists.content = [];
    expect((await relayUrl(site.url)).body.code).toBe('address_refused');
  });

  test('refuses a redirect to another scheme', async () => {
    const site = await serveRedirect('data:text/xml,<rss/>');
    expect((await relayUrl(site.url)).body.code).toBe('address_refused');
  });
});

describe('a failure names its cause', () => {
  test('an unknown host', async () => {
    mockDnsRecord('missing.example.com', null);
    expect((await relayUrl('http://missing.example.com/')).body.code).toBe('host_not_found');
  });

  test('a closed port', async () => {
    const site = await serveResponse('');
    await site.close();
    expect((await relayUrl(site.url)).body).toEqual({
      code: 'connection_failed',
      message: 'The server refused the connection.',
    });
  });

  test('a certificate from a private authority', async () => {
    const site = await startLoopbackServer(
      (_request, response) => response.end(FEED_XML),
      await createPrivateCertificate(),
    );
    expect((await relayUrl(site.url)).body).toEqual({
      code: 'certificate_untrusted',
      message: "The server's certificate is from a private or unknown authority.",
    });
  });

  test('https on a plain HTTP port', async () => {
    const site = await serveResponse(FEED_XML);
    expect((await relayUrl(`https://${site.host}`)).body.message).toContain('TLS handshake failed');
  });

  test('a truncated body', async () => {
    const site = await startLoopbackServer((_request, response) => {
      response.writeHead(200, { 'content-length': 10_000 }).write(FEED_XML, () => response.destroy());
    });
    expect((await relayUrl(site.url)).body.code).toBe('connection_failed');
  });

  test('corrupt compression', async () => {
    const site = await serveResponse(FEED_XML, { 'content-encoding': 'gzip' });
    expect((await relayUrl(site.url)).body.code).toBe('unexpected_response');
  });

  test('a redirect loop', async () => {
    const site = await serveRedirect('/');
    expect((await relayUrl(site.url)).body.message).toBe('The server redirected more than 10 times.');
  });
});
