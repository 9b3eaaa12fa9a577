import { createHmac } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { SERVICES } from '@riffle/contract';
import type { Repository } from 'typeorm';
import { deriveKey } from '../credentials/encryption.ts';
import { RateCounter } from '../database/entities.ts';
import { ApiError } from '../http/apiError.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';
import { SharedLimitError } from '../sync/serviceErrors.ts';
import type { ServiceLocation } from './serviceGateway.ts';

/** Pauses every account of a server, on all backend instances, after it reports a limit that they share. */
@Injectable()
export class SharedBackOff {
  private readonly hmacKey: Buffer;

  constructor(
    @InjectRepository(RateCounter) private readonly counters: Repository<RateCounter>,
    @Inject(SERVER_OPTIONS) options: ServerOptions,
  ) {
    this.hmacKey = deriveKey(options.secret, 'service back-off');
  }

  async runUnlessPaused<Result>(
    { service, serverUrl }: ServiceLocation,
    action: () => Promise<Result>,
  ): Promise<Result> {
    // The keyed hash keeps server addresses out of the database.
    const key = createHmac('sha256', this.hmacKey).update(`${service} ${serverUrl}`).digest('base64url');
    const pause = await this.counters.findOneBy({ key });
    const retryAfterSeconds = Math.ceil(((pause?.expiresAt.getTime() ?? 0) - Date.now()) / 1000);
    if (retryAfterSeconds > 0) {
      throw new ApiError('rate_limited', `${SERVICES[service].name} is limiting this backend's requests.`, {
        retryAfterSeconds,
      });
    }
    try {
      return await action();
    } catch (error) {
      if (error instanceof SharedLimitError) {
        const expiresAt = new Date(Date.now() + (error.body.retryAfterSeconds ?? 0) * 1000);
        await this.counters.upsert({ key, reservedCount: '0', expiresAt }, ['key']);
      }
      throw error;
    }
  }
}
