import { hash, randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LRUCache } from 'lru-cache';
import type { Repository } from 'typeorm';
import { Device } from '../database/entities.ts';
import { RateLimiter } from '../rateLimit/rateLimiter.ts';

const TOKEN_BYTES = 32;
/** `seen_at` is rewritten at most this often, so that most requests write nothing. */
const TOUCH_INTERVAL_MS = 86_400_000;

@Injectable()
export class DevicesService {
  /** A burst of requests from one device costs one query. An unknown token is not cached. */
  private readonly idsByTokenHash = new LRUCache<string, string, { address: string }>({
    max: 10_000,
    ttl: 10_000,
    ignoreFetchAbort: true,
    fetchMethod: async (tokenHash, _staleId, { context: caller }) => {
      await this.rateLimiter.countRequest('tokenLookup', caller);
      return this.touchDevice(tokenHash);
    },
  });

  constructor(
    @InjectRepository(Device) private readonly devices: Repository<Device>,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Returns the new device's bearer token, of which only the hash is stored. */
  async registerDevice(): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await this.devices.insert({ id: randomUUID(), tokenHash: hash('sha256', token), seenAt: new Date() });
    return token;
  }

  findDeviceId(token: string, address: string): Promise<string | undefined> {
    return this.idsByTokenHash.fetch(hash('sha256', token), { context: { address } });
  }

  private async touchDevice(tokenHash: string): Promise<string | undefined> {
    const device = await this.devices.findOneBy({ tokenHash });
    if (device && Date.now() - device.seenAt.getTime() > TOUCH_INTERVAL_MS)
      await this.devices.update(device.id, { seenAt: new Date() });
    return device?.id;
  }
}
