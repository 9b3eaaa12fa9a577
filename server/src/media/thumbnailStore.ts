import { hash } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { Repository } from 'typeorm';
import { Thumbnail } from '../database/entities.ts';
import { SERVER_OPTIONS, type ServerOptions } from '../options.ts';

const DEFAULT_CAPACITY_BYTES = 512 * 1024 * 1024;
/** Eviction reads the whole table, so it runs once this share of the capacity has been written. */
const EVICTION_STEP = 0.01;
/** `used_at` is rewritten at most this often, so that most reads write nothing. */
const TOUCH_INTERVAL_MS = 60 * 60 * 1000;

const EVICT_SQL = `
  DELETE FROM thumbnails WHERE key IN (
    SELECT key FROM (
      SELECT key, sum(octet_length(image)) OVER (ORDER BY used_at DESC, key) AS running_bytes FROM thumbnails
    ) ranked WHERE running_bytes > $1
  )`;

/** A least-recently-used cache of images in PostgreSQL, by media id. */
@Injectable()
export class ThumbnailStore {
  private readonly capacityBytes: number;
  private bytesUntilEviction = 0;

  constructor(
    @InjectRepository(Thumbnail) private readonly thumbnails: Repository<Thumbnail>,
    @Inject(SERVER_OPTIONS) options: ServerOptions,
  ) {
    this.capacityBytes = options.mediaCacheBytes ?? DEFAULT_CAPACITY_BYTES;
  }

  async readImage(id: string): Promise<Buffer | null> {
    const key = hash('sha256', id);
    const thumbnail = await this.thumbnails.findOneBy({ key });
    if (!thumbnail) return null;
    if (Date.now() - thumbnail.usedAt.getTime() > TOUCH_INTERVAL_MS)
      await this.thumbnails.update({ key }, { usedAt: new Date() });
    return thumbnail.image;
  }

  async writeImage(id: string, image: Buffer): Promise<void> {
    await this.thumbnails.upsert({ key: hash('sha256', id), image, usedAt: new Date() }, ['key']);
    this.bytesUntilEviction -= image.length;
    if (this.bytesUntilEviction > 0) return;
    this.bytesUntilEviction = this.capacityBytes * EVICTION_STEP;
    await this.thumbnails.query(EVICT_SQL, [this.capacityBytes]);
  }
}
