import type { PremiumFeature } from './premium';
import type { ArticleFilter, ArticlePosition, SortOrder, Source } from './scope';

export const ARTICLE_FILTERS: readonly ArticleFilter[] = ['unread', 'all', 'starred'];

export const NEXT_FILTER: Record<ArticleFilter, ArticleFilter> = {
  unread: 'all',
  all: 'starred',
  starred: 'unread',
};

/** The premium feature behind each gated kind of source. */
export const SOURCE_FEATURES: Partial<Record<Source['kind'], PremiumFeature>> = {
  highFrequency: 'frequencyViews',
  lowFrequency: 'frequencyViews',
  hotDomain: 'hotLinks',
};

/** Whether `first` comes strictly before `second` in a list sorted by `order`. */
export function isListedBefore(first: ArticlePosition, second: ArticlePosition, order: SortOrder): boolean {
  const difference = first.publishedAt - second.publishedAt || first.id - second.id;
  return order === 'newest' ? difference > 0 : difference < 0;
}
