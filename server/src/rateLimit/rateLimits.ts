import { Reflector } from '@nestjs/core';

interface RateLimitRule {
  /** The number of requests allowed in one window. */
  limit: number;
  windowSeconds: number;
  /** Device tokens are free, so whatever can be abused with few requests is counted per address. */
  per: 'address' | 'device';
}

export const RATE_LIMITS = {
  register: { limit: 240, windowSeconds: 3600, per: 'address' },
  /** A known token is looked up six times a minute by each instance; an unknown one, on every request. */
  tokenLookup: { limit: 6000, windowSeconds: 60, per: 'address' },
  signIn: { limit: 60, windowSeconds: 300, per: 'address' },
  mail: { limit: 60, windowSeconds: 3600, per: 'address' },
  page: { limit: 300, windowSeconds: 60, per: 'device' },
  /** Ten complete refreshes of 2,000 feeds. */
  relay: { limit: 20_000, windowSeconds: 60, per: 'device' },
  thumbnail: { limit: 6000, windowSeconds: 60, per: 'address' },
  /** Every other route, sync included. A first sync of 500,000 articles is 5,000 pages of 100. */
  general: { limit: 6000, windowSeconds: 60, per: 'device' },
} satisfies Record<string, RateLimitRule>;

export type RateLimitName = keyof typeof RATE_LIMITS;

/** Counts a route, or every route of a controller, against the named limit instead of `general`. */
export const RateLimit = Reflector.createDecorator<RateLimitName>();
