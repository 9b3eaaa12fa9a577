import { Module } from '@nestjs/common';
import { ExtractController } from './extract.controller.ts';

@Module({ controllers: [ExtractController] })
export class ExtractModule {}
