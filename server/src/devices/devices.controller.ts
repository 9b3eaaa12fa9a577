import { Controller, Post } from '@nestjs/common';
import type { DeviceResponse } from '@riffle/contract';
import { deviceResponseSchema } from '@riffle/contract/schemas';
import { Endpoint } from '../http/openApi.ts';
import { RateLimit } from '../rateLimit/rateLimits.ts';
import { Public } from './device.guard.ts';
import { DevicesService } from './devices.service.ts';

@Controller('devices')
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Post()
  @Public()
  @RateLimit('register')
  @Endpoint('Register a device and return its bearer token', deviceResponseSchema)
  async registerDevice(): Promise<DeviceResponse> {
    return { token: await this.devices.registerDevice() };
  }
}
