import { Module } from '@nestjs/common';
import { SessionModule } from '../session/session.module.ts';
import { SyncController } from './sync.controller.ts';

@Module({ imports: [SessionModule], controllers: [SyncController] })
export class SyncModule {}
