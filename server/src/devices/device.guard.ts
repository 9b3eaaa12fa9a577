import {
  applyDecorators,
  Injectable,
  SetMetadata,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiSecurity } from '@nestjs/swagger';
import { ApiError } from '../http/apiError.ts';
import type { DeviceRequest } from './caller.ts';
import { DevicesService } from './devices.service.ts';

const IS_PUBLIC = Symbol('IS_PUBLIC');

/** Exempts a route from the bearer token. */
export function Public(): MethodDecorator {
  return applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));
}

@Injectable()
export class DeviceGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly devices: DevicesService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get(IS_PUBLIC, context.getHandler())) return true;
    const request = context.switchToHttp().getRequest<DeviceRequest>();
    const address = request.ip ?? '';
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const deviceId = token && (await this.devices.findDeviceId(token, address));
    if (!deviceId) throw new ApiError('device_unknown', 'The bearer token is missing or unknown.');
    request.caller = { deviceId, address };
    return true;
  }
}
