import { DAY_MS, HOUR_MS } from './time';

export type SmartView = 'all' | 'mustRead' | 'highFrequency' | 'lowFrequency';

export type Source =
  | { kind: SmartView }
  | { kind: 'account' | 'folder' | 'feed'; id: number }
  | { kind: 'hotDomain'; domain: string };

export type ArticleFilter = 'unread' | 'all' | 'starred';
export type SortOrder = 'newest' | 'oldest';

export interface View {
  source: Source;
  /** Search text within the source; empty for none. */
  query: string;
  filter: ArticleFilter;
  order: SortOrder;
}

/**
 * A view as it stood when it was opened. It drives the list, next and previous, and every bulk mark, so
 * nothing that a later sync brings can move the list or be marked unseen. It is plain JSON.
 */
export interface Scope extends View {
  openedAt: number;
  feedIds: number[];
  maxArticleId: number;
  /** The library's revision at opening. Articles marked after it stay in the list. */
  revision: number;
  blockedDomains: string[];
}

/** An article's sort key. */
export interface ArticlePosition {
  id: number;
  publishedAt: number;
}

export type MarkSelection =
  | { kind: 'all' }
  | { kind: 'olderThan'; age: MarkAge; now: number }
  | { kind: 'above' | 'below'; position: ArticlePosition };

export const MARK_AGES = ['12h', '1d', '3d', '1w', '1m'] as const;
export type MarkAge = (typeof MARK_AGES)[number];

const AGE_MS: Record<MarkAge, number> = {
  '12h': 12 * HOUR_MS,
  '1d': DAY_MS,
  '3d': 3 * DAY_MS,
  '1w': 7 * DAY_MS,
  '1m': 30 * DAY_MS,
};

/** An article is older than `age` if it was published strictly before this time. */
export function getCutoffTime(age: MarkAge, now: number): number {
  return now - AGE_MS[age];
}
