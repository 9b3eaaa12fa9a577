import { Module, type DynamicModule } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { DataSource } from 'typeorm';
import { CredentialStore } from './credentials/credentialStore.ts';
import { ENTITIES } from './database/entities.ts';
import { SERVER_OPTIONS, type ServerOptions } from './options.ts';
import { ContentFetcher } from './outbound/contentFetcher.ts';
import { OutboundClient } from './outbound/outboundClient.ts';
import { OutboundGuard } from './outbound/outboundGuard.ts';
import { ParserPool } from './parsing/parserPool.ts';
import { RateLimiter } from './rateLimit/rateLimiter.ts';

const SHARED_PROVIDERS = [
  CredentialStore,
  OutboundGuard,
  OutboundClient,
  ContentFetcher,
  ParserPool,
  RateLimiter,
];

/** Makes the options, the repositories and `SHARED_PROVIDERS` injectable everywhere. */
@Module({})
export class CoreModule {
  static register(options: ServerOptions, dataSource: DataSource): DynamicModule {
    return {
      module: CoreModule,
      global: true,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => dataSource.options,
          dataSourceFactory: async () => dataSource,
        }),
        TypeOrmModule.forFeature(ENTITIES),
      ],
      providers: [{ provide: SERVER_OPTIONS, useValue: options }, ...SHARED_PROVIDERS],
      exports: [TypeOrmModule, SERVER_OPTIONS, ...SHARED_PROVIDERS],
    };
  }
}
