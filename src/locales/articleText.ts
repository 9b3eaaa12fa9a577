import type { TOptions } from 'i18next';
import type { ArticleSummary } from '@/domain/articles';
import { formatAge } from './format';
import { i18n } from './index';

/** The i18next options that word "read" as "archive" in a read-later list. */
export function getWordingContext(isReadLater: boolean): Pick<TOptions, 'context'> {
  return isReadLater ? { context: 'readLater' } : {};
}

/** An untitled post is headed by its opening words. */
export function getHeadline({ title, excerpt }: Pick<ArticleSummary, 'title' | 'excerpt'>): string {
  return title || excerpt || i18n.t('list:row.untitled');
}

/** What a screen reader says for a list row. */
export function describeArticle(article: ArticleSummary, isReadLater: boolean, now: number): string {
  return [
    getHeadline(article),
    i18n.t(article.isRead ? 'list:row.read' : 'list:row.unread', getWordingContext(isReadLater)),
    article.isStarred && i18n.t('list:row.starred'),
    article.isMustRead && i18n.t('list:row.mustRead'),
    article.feedTitle,
    formatAge(article.publishedAt, 'long', now),
  ]
    .filter(Boolean)
    .join(', ');
}
