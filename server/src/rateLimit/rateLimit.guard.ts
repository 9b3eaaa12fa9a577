import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import ipaddr from 'ipaddr.js';
import type { DeviceRequest } from '../devices/caller.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';
import { RateLimiter } from './rateLimiter.ts';
import { RATE_LIMITS, RateLimit } from './rateLimits.ts';

/** One IPv6 subscriber controls a whole /64, so its addresses count as one. */
function getSubscriberPrefix(address: string): string {
  return ipaddr.isValid(address) ? ipaddr.process(address).toByteArray().slice(0, 8).join('.') : 'unknown';
}

@Injectable()
export class RateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly rateLimiter: RateLimiter,
    @Inject(SERVER_OPTIONS) private readonly options: ServerOptions,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const name =
      this.reflector.getAllAndOverride(RateLimit, [context.getHandler(), context.getClass()]) ?? 'general';
    const { limit, windowSeconds, per } = RATE_LIMITS[name];
    const request = context.switchToHttp().getRequest<DeviceRequest>();
    const subject =
      per === 'device' && request.caller ? request.caller.deviceId : getSubscriberPrefix(request.ip ?? '');
    await this.rateLimiter.countRequest(
      `${name}:${subject}`,
      this.options.rateLimits?.[name] ?? limit,
      windowSeconds,
    );
    return true;
  }
}
