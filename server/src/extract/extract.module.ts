import { Module } from '@nestjs/common';
import { ExtractController } from './extract.controller.ts';
import { ExtractorPool } from './extractorPool.ts';

@Module({ controllers: [ExtractController], providers: [ExtractorPool] })
export class ExtractModule {}
