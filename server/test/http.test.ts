import { Logger } from '@nestjs/common';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { shareTestServer, startServerForTest } from './support/testServer.ts';

const APP_ORIGIN = 'https://app.example.com';
const shared = shareTestServer({ allowedOrigins: [APP_ORIGIN] });

async function postText(path: string, body?: string) {
  const headers = { authorization: `Bearer ${shared.device.token}`, 'content-type': 'application/json' };
  const response = await fetch(shared.server.url + path, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

describe('errors', () => {
  test.each([
    ['no body', undefined],
    ['malformed JSON', '{"url":'],
    ['an array', '[]'],
    ['null', 'null'],
    ['a wrong type', '{"url":{"toString":1}}'],
    ['another scheme', '{"url":"ftp://example.invalid/feed"}'],
    ['a line break in a header value', '{"url":"http://example.invalid/","etag":"a\\r\\nb: c"}'],
    ['a key of Object.prototype', '{"constructor":1,"__proto__":{"url":1}}'],
    ['deep nesting', `{"url":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
    ['an overlong array', `{"url":[${'1,'.repeat(100_000)}1]}`],
  ])('%s is an invalid request', async (_name, body) => {
    expect(await postText('/relay', body)).toEqual({
      status: 400,
      body: { code: 'invalid_request', message: expect.any(String) },
    });
  });

  test('a body over 1 MB is too large', async () => {
    const reply = await shared.device.post('/relay', { url: 'x'.repeat(1024 * 1024) });
    expect(reply).toMatchObject({ status: 413, body: { code: 'request_too_large' } });
  });

  test('a validation message names the field without quoting its value', async () => {
    expect((await shared.device.post('/media', { urls: 'private-value' })).body.message).toBe(
      'urls: wrong type',
    );
  });

  test('a malformed path is an invalid request', async () => {
    expect((await shared.device.get('/media/%E0%A4%A')).body.code).toBe('invalid_request');
  });

  test('an unknown route is not found', async () => {
    expect(await shared.device.get('/unknown')).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  test('an unexpected failure is logged and answered without its message or query', async () => {
    const logError = vi.spyOn(Logger.prototype, 'error').mockReturnValue();
    onTestFinished(() => logError.mockRestore());
    const { server, device } = await startServerForTest();
    await server.query('ALTER TABLE devices ADD CONSTRAINT confidential_value CHECK (false) NOT VALID');

    const reply = await device.post('/devices?url=confidential_value');

    expect(reply).toMatchObject({ status: 500, body: { code: 'internal_error' } });
    expect(logError.mock.calls).toEqual([
      [expect.stringContaining('POST /devices failed: QueryFailedError 23514')],
    ]);
    expect(JSON.stringify([reply.body, logError.mock.calls])).not.toContain('confidential_value');
  });
});

describe('headers', () => {
  const sendPreflight = (origin: string) =>
    fetch(`${shared.server.url}/relay`, {
      method: 'OPTIONS',
      headers: { origin, 'access-control-request-method': 'POST' },
    });

  test("CORS admits the app's origin, with a cacheable preflight", async () => {
    expect(Object.fromEntries((await sendPreflight(APP_ORIGIN)).headers)).toMatchObject({
      'access-control-allow-origin': APP_ORIGIN,
      'access-control-expose-headers': 'Riffle-Relay,Retry-After',
      'access-control-max-age': '86400',
    });
  });

  test('CORS admits no other origin', async () => {
    expect(
      (await sendPreflight('https://other.example.com')).headers.has('access-control-allow-origin'),
    ).toBe(false);
  });

  test('the headers of an API response take under 300 bytes', async () => {
    const { headers } = await shared.device.get('/health');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect([...headers].flat().join(': ').length).toBeLessThan(300);
  });

  test('a large response is compressed', async () => {
    const { headers } = await shared.device.post('/media', {
      urls: Array(100).fill('https://example.com/a.png'),
    });
    expect(headers.get('content-encoding')).toBe('gzip');
  });
});

describe('OpenAPI', () => {
  test('the page has a content security policy', async () => {
    const reply = await shared.device.get('/docs');
    expect(reply.body.toString()).toContain('Riffle API');
    expect(reply.headers.get('content-security-policy')).toContain("default-src 'self'");
  });

  test('the document describes bodies, queries and responses', async () => {
    const { paths } = (await shared.device.get('/docs-json')).body;
    expect(paths['/mail/test'].post.requestBody.content['application/json'].schema.properties).toMatchObject({
      port: { type: 'number', minimum: 1, maximum: 65_535 },
      security: { enum: ['tls', 'starttls', 'none'] },
    });
    expect(paths['/extract'].get.parameters).toMatchObject([{ name: 'url', in: 'query', required: true }]);
    expect(paths['/extract'].get.responses[200].content['application/json'].schema.required).toEqual([
      'title',
      'text',
      'html',
    ]);
  });
});
