import { isIP } from 'node:net';
import { SERVICE_IDS, SERVICES } from '@riffle/contract';
import ipaddr from 'ipaddr.js';
import { array, number, object, string, ValidationError, type ISchema } from 'yup';
import type { ServerOptions, ServiceOptions } from './options.ts';
import { parseAllowListEntry } from './outbound/allowList.ts';
import { RATE_LIMITS } from './rateLimit/rateLimits.ts';

type Environment = Record<string, string | undefined>;

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;
const REPEATED_PATTERN = /^(.{1,12})\1{2}/;
const SECRET_MESSAGE = `RIFFLE_SECRET must be at least ${MIN_SECRET_LENGTH} random characters. Create one with: openssl rand -base64 32`;
const DATABASE_MESSAGE =
  'DATABASE_URL must name a PostgreSQL database, as in postgresql://user:password@host/riffle';
const RATE_LIMIT_NAMES = Object.keys(RATE_LIMITS).join('|');
const RATE_LIMIT_ENTRY = new RegExp(`^(?:${RATE_LIMIT_NAMES})=[1-9]\\d{0,8}$`);

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS &&
    !REPEATED_PATTERN.test(secret)
  );
}

function buildListSchema(expectedForm: string, isValid: (entry: string) => boolean): ISchema<string[]> {
  const entrySchema = string()
    .required()
    .test('form', ({ path, value }) => `${path} must be ${expectedForm}, not "${value}"`, isValid);
  return array(entrySchema)
    .transform((text: string) => text.split(/[\s,]+/).filter(Boolean))
    .default([])
    .required();
}

const unsignedInteger = number()
  .typeError(({ path }) => `${path} must be a number`)
  .integer()
  .min(0);
const allowList = buildListSchema(
  'a host, host:port or CIDR range',
  (entry) => parseAllowListEntry(entry) !== null,
);

const environmentSchema = object({
  DATABASE_URL: string()
    .default('')
    .matches(/^postgres(?:ql)?:\/\//, DATABASE_MESSAGE),
  RIFFLE_SECRET: string().default('').test('strength', SECRET_MESSAGE, isStrongSecret),
  PORT: unsignedInteger.max(65_535).default(3000),
  RIFFLE_HOST: string(),
  RIFFLE_WEB_ROOT: string(),
  RIFFLE_WEBSITE_URL: string().matches(/^https:\/\/\S+$/, 'RIFFLE_WEBSITE_URL must be an https URL'),
  RIFFLE_ALLOWED_ORIGINS: buildListSchema(
    'an http or https origin',
    (entry) => /^https?:\/\/[^*]+$/i.test(entry) && URL.canParse(entry),
  ),
  RIFFLE_PRIVATE_SERVICE_HOSTS: allowList,
  RIFFLE_PRIVATE_CONTENT_HOSTS: allowList,
  RIFFLE_TRUSTED_PROXIES: buildListSchema(
    'an IP address or CIDR range',
    (entry) => isIP(entry) !== 0 || ipaddr.isValidCIDR(entry),
  ),
  RIFFLE_RATE_LIMITS: buildListSchema(`(${RATE_LIMIT_NAMES})=count`, (entry) => RATE_LIMIT_ENTRY.test(entry)),
  RIFFLE_MEDIA_CACHE_MB: unsignedInteger,
});

function readOAuthClients(environment: Environment): ServiceOptions['oauthClients'] {
  const clients: ServiceOptions['oauthClients'] = {};
  for (const id of SERVICE_IDS.filter((serviceId) => SERVICES[serviceId].oauth === 'operatorClient')) {
    const prefix = `RIFFLE_${id.toUpperCase()}_CLIENT`;
    const clientId = environment[`${prefix}_ID`];
    const clientSecret = environment[`${prefix}_SECRET`];
    if (clientId && clientSecret) clients[id] = { clientId, clientSecret };
    else if (clientId || clientSecret)
      throw new ValidationError(`${prefix}_ID and ${prefix}_SECRET must be set together`);
  }
  return clients;
}

/** An empty variable counts as unset. Throws a yup `ValidationError` whose `errors` name each invalid variable. */
export function readServerOptions(environment: Environment): ServerOptions {
  const trimmed = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const settings = environmentSchema.validateSync(trimmed, { abortEarly: false, stripUnknown: true });
  const allowLists = {
    service: settings.RIFFLE_PRIVATE_SERVICE_HOSTS,
    content: settings.RIFFLE_PRIVATE_CONTENT_HOSTS,
  };
  const rateLimits = settings.RIFFLE_RATE_LIMITS.map((entry) => entry.split('='));
  return {
    databaseUrl: settings.DATABASE_URL,
    secret: settings.RIFFLE_SECRET,
    port: settings.PORT,
    host: settings.RIFFLE_HOST,
    webRoot: settings.RIFFLE_WEB_ROOT,
    allowedOrigins: settings.RIFFLE_ALLOWED_ORIGINS.map((origin) => new URL(origin).origin),
    outboundPolicy: () => allowLists,
    trustedProxies: settings.RIFFLE_TRUSTED_PROXIES,
    rateLimits: Object.fromEntries(rateLimits.map(([name, limit]) => [name, Number(limit)])),
    mediaCacheBytes: settings.RIFFLE_MEDIA_CACHE_MB && settings.RIFFLE_MEDIA_CACHE_MB * 1024 * 1024,
    services: { oauthClients: readOAuthClients(trimmed), websiteUrl: settings.RIFFLE_WEBSITE_URL },
  };
}
