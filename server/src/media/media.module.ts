import { Module } from '@nestjs/common';
import { MediaController } from './media.controller.ts';
import { MediaService } from './media.service.ts';
import { MediaIds } from './mediaIds.ts';
import { ThumbnailStore } from './thumbnailStore.ts';

@Module({ controllers: [MediaController], providers: [MediaService, MediaIds, ThumbnailStore] })
export class MediaModule {}
