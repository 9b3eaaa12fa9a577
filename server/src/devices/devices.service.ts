import { hash, randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LRUCache } from 'lru-cache';
import type { Repository } from 'typeorm';
import { Device } from '../database/entities.ts';

const TOKEN_BYTES = 32;

@Injectable()
export class DevicesService {
  /** A burst of requests from one device costs one query. An unknown token is not cached. */
  private readonly idsByTokenHash = new LRUCache<string, string>({
    max: 10_000,
    ttl: 10_000,
    ignoreFetchAbort: true,
    fetchMethod: async (tokenHash) => (await this.devices.findOneBy({ tokenHash }))?.id,
  });

  constructor(@InjectRepository(Device) private readonly devices: Repository<Device>) {}

  /** Returns the new device's bearer token, of which only the hash is stored. */
  async registerDevice(): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await this.devices.insert({ id: randomUUID(), tokenHash: hash('sha256', token) });
    return token;
  }

  findDeviceId(token: string): Promise<string | undefined> {
    return this.idsByTokenHash.fetch(hash('sha256', token));
  }
}
