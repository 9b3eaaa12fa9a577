import { ApiError } from '../../../http/apiError.ts';
import type { Adapter } from '../../adapter.ts';

/** How one service differs from the others that implement the Google Reader API. */
export interface Dialect extends Pick<
  Adapter,
  'hostedUrl' | 'pathSuffixPattern' | 'oauth' | 'hasExpiringLogin' | 'hasSmallQuota' | 'classifyFailure'
> {
  /** The path between the server's base URL and `/reader/api/0`. */
  apiPath: string;
  /** `int64` ids are decimal in id lists and hexadecimal in items. */
  itemIdFormat: 'int64' | 'opaque';
  /** Which labels of `tag/list` are folders. With `none`, a folder is known only by its feeds. */
  folderTags: 'typed' | 'all' | 'none';
  /** Where `stream/contents` takes the stream id. */
  streamIdIn: 'path' | 'query';
  maxIdsPerPage: number;
  maxItemsPerPage: number;
  maxIdsPerMark: number;
  hasOneFolderPerFeed?: boolean;
  isSortedByArrival?: boolean;
  /** Read items are listed as a stream of their own, not by the `it` filter. */
  hasReadStream?: boolean;
  /** The continuation is an item id, and the server discards the first row of the page that it starts. */
  dropsFirstRow?: boolean;
  /** The user can hide a feed from the reading list, or from every list including the subscriptions. */
  hasHiddenFeeds?: boolean;
  /** Marking an old item unread is acknowledged, but has no effect. */
  ignoresOldUnreadMarks?: boolean;
  /** `user-info` reports the same id for every user. */
  hasConstantUserId?: boolean;
  /** Titles have full-width look-alikes in place of `&`, `<` and `>`. */
  hasFullWidthEscapes?: boolean;
}

export const FRESHRSS: Dialect = {
  pathSuffixPattern: /\/(?:api(?:\/(?:greader|fever|index)\.php.*)?|i(?:\/index\.php)?|index\.php)$/,
  apiPath: '/api/greader.php',
  itemIdFormat: 'int64',
  folderTags: 'typed',
  // Apache can reject an encoded slash in a path.
  streamIdIn: 'query',
  maxIdsPerPage: 100_000,
  maxItemsPerPage: 1000,
  // On SQLite, marking 1,000 items takes several seconds.
  maxIdsPerMark: 200,
  hasOneFolderPerFeed: true,
  isSortedByArrival: true,
  dropsFirstRow: true,
  hasHiddenFeeds: true,
  hasFullWidthEscapes: true,
  // The exact body tells FreshRSS's own answer from that of a proxy in front of it.
  classifyFailure: ({ status, body }) =>
    status === 503 && body.toString() === 'Service Unavailable!'
      ? new ApiError('api_disabled', 'API access is switched off on this FreshRSS server.')
      : undefined,
};

export const INOREADER: Dialect = {
  hostedUrl: 'https://www.inoreader.com',
  oauth: { authorizationPath: '/oauth2/auth', tokenPath: '/oauth2/token', scopes: ['read', 'write'] },
  apiPath: '',
  itemIdFormat: 'int64',
  folderTags: 'typed',
  streamIdIn: 'path',
  maxIdsPerPage: 1000,
  maxItemsPerPage: 100,
  maxIdsPerMark: 200,
  hasSmallQuota: true,
  ignoresOldUnreadMarks: true,
  isSortedByArrival: true,
  classifyFailure: ({ status }) =>
    status === 429 ? { isShared: true, resetHeader: 'x-reader-limits-reset-after' } : undefined,
};

export const THE_OLD_READER: Dialect = {
  hostedUrl: 'https://theoldreader.com',
  apiPath: '',
  itemIdFormat: 'opaque',
  folderTags: 'all',
  streamIdIn: 'query',
  maxIdsPerPage: 10_000,
  maxItemsPerPage: 1000,
  maxIdsPerMark: 200,
  hasExpiringLogin: true,
  hasReadStream: true,
  hasOneFolderPerFeed: true,
};

export const BAZQUX: Dialect = {
  hostedUrl: 'https://bazqux.com',
  apiPath: '',
  itemIdFormat: 'int64',
  folderTags: 'none',
  streamIdIn: 'query',
  maxIdsPerPage: 50_000,
  maxItemsPerPage: 1000,
  maxIdsPerMark: 1000,
  hasExpiringLogin: true,
  hasReadStream: true,
  hasConstantUserId: true,
  classifyFailure: ({ headers }) =>
    String(headers['x-bq-loginerrorreason']).endsWith('Expired')
      ? new ApiError('plan_expired', 'The BazQux subscription or trial has expired.')
      : undefined,
};
