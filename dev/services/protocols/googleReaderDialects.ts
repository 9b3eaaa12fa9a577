import { getArrivalTime, type Account, type Feed } from '../account.ts';
import { encodeEntities, Reply, toSeconds, type IdFormat, type Protocol } from '../protocol.ts';
import { DAY_MS, hashNumber } from '../seed.ts';

export interface Dialect extends Pick<Protocol, 'ids' | 'defaultFolderName' | 'refuse'> {
  apiPath: string;
  maxIdsPerPage: number;
  maxItemsPerPage: number;
  hasOneFolderPerFeed: boolean;
  encodeTitle: (title: string) => string;
  hasOpaqueItemIds?: boolean;
  hasTypedTags?: boolean;
  hasOnlyFolderTags?: boolean;
  /** The continuation is inclusive, and the first row of each later page is discarded unseen. */
  dropsFirstRow?: boolean;
  /** Marking an older article unread is answered with `OK`, and ignored. */
  unreadHorizonMs?: number;
  /** Replaces `-` in the stream ids of replies, and is reported by `user-info`. */
  formatUserId?: (userId: number) => string;
}

const FULL_WIDTH_OFFSET = 0xfee0;
const INOREADER_FIRST_ID = 36_000_000_000;
const INOREADER_ID_STEP = 4099;

function formatUrlFeedId(feed: Feed): string {
  return `feed/${feed.feedUrl}`;
}

function formatHex(value: number, length: number): string {
  return value.toString(16).padStart(length, '0');
}

function findIdByArrival(arrivedAtUsec: string, { articles }: Account): number {
  let low = 0;
  let high = articles.length - 1;
  while (low <= high) {
    const middle = (low + high) >>> 1;
    const difference = (articles[middle]?.arrivedAtUsec ?? 0) - Number(arrivedAtUsec);
    if (difference === 0) return middle + 1;
    if (difference < 0) low = middle + 1;
    else high = middle - 1;
  }
  return 0;
}

/** BSON object ids: seconds, the crawler process, and a counter. */
const OBJECT_IDS: IdFormat = {
  formatArticleId: (article) =>
    formatHex(toSeconds(getArrivalTime(article)), 8) +
    formatHex(hashNumber(1 + (article.feed.id % 8)), 10) +
    formatHex(article.id, 6),
  parseArticleId: (id) => parseInt(id.slice(-6), 16),
  formatFeedId: (feed) => `feed/00157a17b192950b${formatHex(feed.id, 8)}`,
};

export const FRESHRSS: Dialect = {
  apiPath: '/api/greader.php',
  ids: {
    formatArticleId: (article) => String(article.arrivedAtUsec),
    parseArticleId: findIdByArrival,
    formatFeedId: (feed) => `feed/${feed.id}`,
  },
  defaultFolderName: 'Uncategorized',
  maxIdsPerPage: Infinity,
  maxItemsPerPage: Infinity,
  hasOneFolderPerFeed: true,
  hasTypedTags: true,
  dropsFirstRow: true,
  encodeTitle: (title) =>
    title.replace(/[&<>]/g, (character) => String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET)),
  refuse: (reason) =>
    reason === 'api_disabled' ? new Reply(503, 'Service Unavailable!') : new Reply(401, 'Unauthorized!'),
};

export const INOREADER: Dialect = {
  apiPath: '',
  ids: {
    formatArticleId: ({ id }) =>
      String(INOREADER_FIRST_ID + id * INOREADER_ID_STEP + (hashNumber(id) % INOREADER_ID_STEP)),
    parseArticleId: (id) => Math.floor((Number(id) - INOREADER_FIRST_ID) / INOREADER_ID_STEP),
    formatFeedId: formatUrlFeedId,
  },
  maxIdsPerPage: 1000,
  maxItemsPerPage: 100,
  hasOneFolderPerFeed: false,
  hasTypedTags: true,
  encodeTitle: encodeEntities,
  unreadHorizonMs: 30 * DAY_MS,
  formatUserId: (userId) => String(1_005_000_000 + userId),
  refuse: (_reason, { form }) =>
    form.has('grant_type') ? new Reply(400, { error: 'invalid_grant' }) : new Reply(401, 'Unauthorized'),
};

export const THE_OLD_READER: Dialect = {
  apiPath: '',
  ids: OBJECT_IDS,
  maxIdsPerPage: 10_000,
  maxItemsPerPage: 1000,
  hasOneFolderPerFeed: true,
  hasOpaqueItemIds: true,
  hasOnlyFolderTags: true,
  encodeTitle: encodeEntities,
  refuse: (_reason, { form }) =>
    form.has('Email')
      ? new Reply(403, 'Error=BadAuthentication')
      : new Reply(401, { errors: ['Unauthorized'] }),
};

export const BAZQUX: Dialect = {
  apiPath: '',
  ids: {
    formatArticleId: ({ id, feed }) =>
      String(BigInt.asIntN(64, (BigInt(hashNumber(feed.id)) << 32n) + BigInt(id))),
    parseArticleId: (id) => Number(BigInt.asUintN(32, BigInt(id))),
    formatFeedId: formatUrlFeedId,
  },
  maxIdsPerPage: 50_000,
  maxItemsPerPage: 1000,
  hasOneFolderPerFeed: false,
  encodeTitle: encodeEntities,
  formatUserId: () => '01234567890123456789',
  refuse: (reason, { form }) =>
    form.has('Email')
      ? new Reply(
          403,
          'Error=BadAuthentication',
          reason === 'plan_expired' ? { 'X-BQ-LoginErrorReason': 'YearSubscriptionExpired' } : {},
        )
      : new Reply(401, 'Unauthorized'),
};
