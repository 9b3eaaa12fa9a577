import type { ServiceId } from '@riffle/contract';
import type { Adapter } from '../adapter.ts';
import { feedbinAdapter } from './feedbin/adapter.ts';
import { feedlyAdapter } from './feedly/adapter.ts';
import { createGoogleReaderAdapter } from './googleReader/adapter.ts';
import { BAZQUX, FRESHRSS, INOREADER, THE_OLD_READER } from './googleReader/dialects.ts';
import { instapaperAdapter } from './instapaper/adapter.ts';
import { minifluxAdapter } from './miniflux/adapter.ts';
import { newsblurAdapter } from './newsblur/adapter.ts';
import { nextcloudAdapter } from './nextcloud/adapter.ts';
import { readeckAdapter } from './readeck/adapter.ts';
import { ttrssAdapter } from './ttrss/adapter.ts';
import { wallabagAdapter } from './wallabag/adapter.ts';

export const ADAPTERS: Record<ServiceId, Adapter> = {
  feedbin: feedbinAdapter,
  feedly: feedlyAdapter,
  inoreader: createGoogleReaderAdapter(INOREADER),
  newsblur: newsblurAdapter,
  theoldreader: createGoogleReaderAdapter(THE_OLD_READER),
  bazqux: createGoogleReaderAdapter(BAZQUX),
  freshrss: createGoogleReaderAdapter(FRESHRSS),
  miniflux: minifluxAdapter,
  ttrss: ttrssAdapter,
  nextcloud: nextcloudAdapter,
  instapaper: instapaperAdapter,
  wallabag: wallabagAdapter,
  readeck: readeckAdapter,
};
