import { Module } from '@nestjs/common';
import { DiscoverController } from './discover.controller.ts';
import { RelayController } from './relay.controller.ts';

@Module({ controllers: [DiscoverController, RelayController] })
export class FeedsModule {}
