import type { ArticlePosition } from './scope';

/** The part of a list row that changes while the list is open. */
export interface ArticleState {
  id: number;
  isRead: boolean;
  isStarred: boolean;
  isMustRead: boolean;
}

export interface ArticleSummary extends ArticleState, ArticlePosition {
  accountId: number;
  feedId: number;
  feedTitle: string;
  /** Empty for an untitled post. */
  title: string;
  excerpt: string;
  url: string | null;
  author: string | null;
  imageUrl: string | null;
}
