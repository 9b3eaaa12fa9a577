import type { LogLevel } from '@nestjs/common';
import type { ServiceId } from '@riffle/contract';
import type { OutboundPolicy } from './outbound/allowList.ts';
import type { RateLimitName } from './rateLimit/rateLimits.ts';

/** The injection token of `ServerOptions`. */
export const SERVER_OPTIONS = Symbol('SERVER_OPTIONS');

export interface OAuthClient {
  clientId: string;
  clientSecret: string;
}

export interface ServiceOptions {
  oauthClients?: Partial<Record<ServiceId, OAuthClient>>;
  /** Replaces the base URL of a hosted service. */
  baseUrls?: Partial<Record<ServiceId, string>>;
  /** The public HTTPS page that Readeck's consent screen shows as the app's website. */
  websiteUrl?: string;
}

export interface ServerOptions {
  databaseUrl: string;
  /** The input of every derived key. All instances on one database need the same value. */
  secret: string;
  /** 0 selects an ephemeral port. */
  port: number;
  /** Defaults to all interfaces. */
  host?: string;
  /** The origins that CORS admits. A browser build served from `webRoot` needs no entry. */
  allowedOrigins?: (string | RegExp)[];
  /** The directory of the browser build. Without it, only the API is served. */
  webRoot?: string;
  /** Defaults to refusing every private address. */
  outboundPolicy?: OutboundPolicy;
  /** An upper bound on the timeout of every outbound request. */
  outboundTimeoutMs?: number;
  /** The deadline of parsing one document, including its wait for a worker. */
  parseTimeoutMs?: number;
  /** Replaces the `limit` of the named entries of `RATE_LIMITS`. */
  rateLimits?: Partial<Record<RateLimitName, number>>;
  /** The addresses or CIDR ranges of reverse proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string[];
  /** The total size of stored thumbnails above which the least recently used are evicted. */
  mediaCacheBytes?: number;
  services?: ServiceOptions;
  logLevels?: LogLevel[];
}
