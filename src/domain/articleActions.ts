import type { ArticleState } from './articles';

export type ArticleAction =
  | 'open'
  | 'preview'
  | 'openMenu'
  | 'toggleRead'
  | 'toggleStar'
  | 'markAbove'
  | 'markBelow'
  | 'toggleMustRead'
  | 'share'
  | 'openInBrowser';

export function getReadToggle({ isRead }: Pick<ArticleState, 'isRead'>): 'read' | 'unread' {
  return isRead ? 'unread' : 'read';
}

export function getStarToggle({ isStarred }: Pick<ArticleState, 'isStarred'>): 'star' | 'unstar' {
  return isStarred ? 'unstar' : 'star';
}
