import { Module } from '@nestjs/common';
import { DiscoverController } from './discover.controller.ts';
import { RelayController } from './relay.controller.ts';
import { RelayService } from './relay.service.ts';

@Module({ controllers: [DiscoverController, RelayController], providers: [RelayService] })
export class FeedsModule {}
