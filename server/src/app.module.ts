import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import type { DataSource } from 'typeorm';
import { CoreModule } from './core.module.ts';
import { ExpirySweeper } from './database/expirySweeper.ts';
import { DeviceGuard } from './devices/device.guard.ts';
import { DevicesModule } from './devices/devices.module.ts';
import { ExtractModule } from './extract/extract.module.ts';
import { FeedsModule } from './feeds/feeds.module.ts';
import { HealthController } from './health/health.controller.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { ValidationPipe } from './http/validation.pipe.ts';
import { MailModule } from './mail/mail.module.ts';
import { MediaModule } from './media/media.module.ts';
import type { ServerOptions } from './options.ts';
import { RateLimitGuard } from './rateLimit/rateLimit.guard.ts';
import { SessionModule } from './session/session.module.ts';
import { SyncModule } from './sync/sync.module.ts';

@Module({
  imports: [DevicesModule, SessionModule, SyncModule, FeedsModule, ExtractModule, MediaModule, MailModule],
  controllers: [HealthController],
  providers: [
    ExpirySweeper,
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useClass: ValidationPipe },
    // Guards run in this order; a per-device rate limit needs the authenticated device.
    { provide: APP_GUARD, useClass: DeviceGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
})
export class AppModule {
  static register(options: ServerOptions, dataSource: DataSource): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(options, dataSource)] };
  }
}
