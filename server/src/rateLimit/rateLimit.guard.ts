import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { DeviceRequest } from '../devices/caller.ts';
import { RateLimiter } from './rateLimiter.ts';
import { RateLimit } from './rateLimits.ts';

@Injectable()
export class RateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const name =
      this.reflector.getAllAndOverride(RateLimit, [context.getHandler(), context.getClass()]) ?? 'general';
    const request = context.switchToHttp().getRequest<DeviceRequest>();
    await this.rateLimiter.countRequest(name, request.caller ?? { address: request.ip ?? '' });
    return true;
  }
}
