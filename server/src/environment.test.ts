import { expect, test } from 'vitest';
import { readServerOptions } from './environment.ts';

const REQUIRED = { DATABASE_URL: 'postgresql:///riffle', RIFFLE_SECRET: 'f3a91c07be5d48226e0b7a1d9c4f8e35' };

test('by default no private host, other origin or proxy is trusted', () => {
  const options = readServerOptions({ ...REQUIRED, PORT: '', RIFFLE_TRUSTED_PROXIES: ' ' });
  expect(options).toMatchObject({ port: 3000, allowedOrigins: [], trustedProxies: [] });
  expect(options.outboundPolicy?.('127.0.0.1')).toEqual({ service: [], content: [] });
});

test('each variable sets its option', () => {
  const options = readServerOptions({
    ...REQUIRED,
    PORT: '8080',
    RIFFLE_ALLOWED_ORIGINS: 'https://App.example.com/',
    RIFFLE_PRIVATE_SERVICE_HOSTS: 'rss.home.arpa:8080, 192.0.2.0/24,',
    RIFFLE_PRIVATE_CONTENT_HOSTS: '[::1]:80',
    RIFFLE_TRUSTED_PROXIES: '127.0.0.1',
    RIFFLE_RATE_LIMITS: 'mail=5,register=10',
    RIFFLE_MEDIA_CACHE_MB: '2',
    RIFFLE_FEEDLY_CLIENT_ID: 'id',
    RIFFLE_FEEDLY_CLIENT_SECRET: 'secret',
  });
  expect(options).toMatchObject({
    port: 8080,
    allowedOrigins: ['https://app.example.com'],
    trustedProxies: ['127.0.0.1'],
    rateLimits: { mail: 5, register: 10 },
    mediaCacheBytes: 2 * 1024 * 1024,
    services: { oauthClients: { feedly: { clientId: 'id', clientSecret: 'secret' } } },
  });
  expect(options.outboundPolicy?.('127.0.0.1')).toEqual({
    service: ['rss.home.arpa:8080', '192.0.2.0/24'],
    content: ['[::1]:80'],
  });
});

test.each([
  ['RIFFLE_SECRET', undefined],
  ['RIFFLE_SECRET', 'f3a91c07be5d4822'],
  ['RIFFLE_SECRET', 'a'.repeat(64)],
  ['RIFFLE_SECRET', '0123456789'.repeat(4)],
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/riffle'],
  ['PORT', 'http'],
  ['RIFFLE_ALLOWED_ORIGINS', '*'],
  ['RIFFLE_PRIVATE_SERVICE_HOSTS', 'http://rss.home.arpa/api'],
  ['RIFFLE_PRIVATE_CONTENT_HOSTS', '192.0.2.0/40'],
  ['RIFFLE_TRUSTED_PROXIES', 'true'],
  ['RIFFLE_RATE_LIMITS', 'unknown=1'],
  ['RIFFLE_FEEDLY_CLIENT_ID', 'id'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readServerOptions({ ...REQUIRED, [name]: value })).toThrow(name);
});
