import { Controller, Get } from '@nestjs/common';
import type { HealthResponse } from '@riffle/contract';
import { healthResponseSchema } from '@riffle/contract/schemas';
import { DataSource } from 'typeorm';
import { Public } from '../devices/device.guard.ts';
import { Endpoint } from '../http/openApi.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @Public()
  @Endpoint('Check that this instance can query its database', healthResponseSchema)
  async checkHealth(): Promise<HealthResponse> {
    await this.dataSource.query('SELECT 1');
    return { status: 'ok' };
  }
}
