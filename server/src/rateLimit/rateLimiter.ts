import { createHmac } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import { DataSource } from 'typeorm';
import { deriveKey } from '../credentials/encryption.ts';
import { ApiError } from '../http/apiError.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';
import { RATE_LIMITS, type RateLimitName } from './rateLimits.ts';

const LEASES_PER_WINDOW = 100;

const RESERVE_SQL = `
  INSERT INTO rate_counters AS counter (key, reserved_count, expires_at)
  VALUES ($1, $2, now() + make_interval(secs => $3))
  ON CONFLICT (key) DO UPDATE SET
    reserved_count = excluded.reserved_count + CASE WHEN counter.expires_at > now() THEN counter.reserved_count ELSE 0 END,
    expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
  RETURNING reserved_count::float8 AS "reservedCount", extract(epoch FROM expires_at - now())::float8 AS "secondsLeft"`;

/** The part of a window's limit that this instance has reserved. */
interface Lease {
  remainingCount: number;
  /** The window has nothing left to reserve. */
  isLast: boolean;
  expiresAt: number;
  renewal?: Promise<void>;
}

/** One IPv6 subscriber controls a whole /64, so its addresses count as one. */
function getSubscriberPrefix(address: string): string {
  return ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8).join('.') : 'unknown';
}

/**
 * Fixed-window counters, shared by all instances through PostgreSQL. An instance reserves a hundredth of the
 * limit at a time and spends it from memory, so a burst needs few queries and a refused flood needs none.
 */
@Injectable()
export class RateLimiter {
  private readonly leases = new LRUCache<string, Lease>({
    max: 20_000,
    memoMethod: () => ({ remainingCount: 0, isLast: false, expiresAt: 0 }),
  });
  private readonly hmacKey: Buffer;

  constructor(
    private readonly dataSource: DataSource,
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
  ) {
    this.hmacKey = deriveKey(options.secret, 'rate counters');
  }

  /** Throws `rate_limited` once `caller` has reached the limit `name` in the current window. */
  async countRequest(name: RateLimitName, caller: { address: string; deviceId?: string }): Promise<void> {
    const { windowSeconds, per } = RATE_LIMITS[name];
    const limit = this.options.rateLimits?.[name] ?? RATE_LIMITS[name].limit;
    const subject =
      per === 'device' && caller.deviceId ? caller.deviceId : getSubscriberPrefix(caller.address);
    const key = `${name}:${subject}`;
    const lease = this.leases.memo(key);
    while (lease.remainingCount === 0 || lease.expiresAt <= Date.now()) {
      const retryAfterSeconds = Math.ceil((lease.expiresAt - Date.now()) / 1000);
      if (lease.isLast && retryAfterSeconds > 0) {
        throw new ApiError('rate_limited', `More than ${limit} requests in ${windowSeconds} seconds.`, {
          retryAfterSeconds,
        });
      }
      lease.renewal ??= this.renewLease(lease, key, limit, windowSeconds).finally(() => {
        lease.renewal = undefined;
      });
      await lease.renewal;
    }
    lease.remainingCount -= 1;
  }

  private async renewLease(lease: Lease, key: string, limit: number, windowSeconds: number): Promise<void> {
    const leaseSize = Math.ceil(limit / LEASES_PER_WINDOW);
    // The keyed hash keeps client addresses out of the database.
    const storedKey = createHmac('sha256', this.hmacKey).update(key).digest('base64url');
    const [{ reservedCount, secondsLeft }] = await this.dataSource.query<
      [{ reservedCount: number; secondsLeft: number }]
    >(RESERVE_SQL, [storedKey, leaseSize, windowSeconds]);
    const excessCount = Math.max(reservedCount - limit, 0);
    lease.remainingCount = Math.max(leaseSize - excessCount, 0);
    lease.isLast = reservedCount >= limit;
    lease.expiresAt = Date.now() + secondsLeft * 1000;
  }
}
