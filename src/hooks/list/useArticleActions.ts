import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { getReadToggle, getStarToggle, type ArticleAction } from '@/domain/articleActions';
import type { ArticleSummary } from '@/domain/articles';
import type { MarkKind } from '@/domain/changes';
import { i18n } from '@/locales';
import { getWordingContext } from '@/locales/articleText';
import { announceMessage } from '@/services/announce';
import { openArticle } from '@/services/articleRoutes';
import { openInBrowser } from '@/services/browser';
import { playHaptic } from '@/services/haptics';
import type { ArticleListStore } from '@/stores/articleListStore';
import { useBulkMark } from '../useBulkMark';
import { useMarkArticles } from '../useMarkArticles';
import { useSetMustRead } from '../useSetMustRead';

export type RunArticleAction = (action: ArticleAction, article: ArticleSummary) => void;

export interface ArticleActions {
  /** Keeps its identity, so that rows need not render again. */
  runAction: RunArticleAction;
  /** The last sheet opened for an article. `kind` is `null` once it has closed. */
  sheet: { kind: 'preview' | 'openMenu' | 'share' | null; article: ArticleSummary } | null;
  closeSheet(): void;
}

export function useArticleActions(list: ArticleListStore, isReadLater: boolean): ArticleActions {
  const [sheet, setSheet] = useState<ArticleActions['sheet']>(null);
  const markArticles = useMarkArticles();
  const markRead = useBulkMark(list);
  const setMustRead = useSetMustRead();

  function markArticle(articleId: number, kind: MarkKind): void {
    if (kind === 'unread') list.setState((state) => ({ keptUnreadIds: [...state.keptUnreadIds, articleId] }));
    markArticles({ articleIds: [articleId], kind });
    announceMessage(i18n.t(`list:result.${kind}`, getWordingContext(isReadLater)));
  }

  const runAction: RunArticleAction = (action, article) => {
    const { id, publishedAt, feedId, feedTitle, url } = article;
    const { scope } = list.getState();
    switch (action) {
      case 'open':
        Keyboard.dismiss();
        return openArticle(id);
      case 'preview':
        playHaptic('impact');
        return setSheet({ kind: action, article });
      case 'openMenu':
      case 'share':
        return setSheet({ kind: action, article });
      case 'toggleRead':
        return markArticle(id, getReadToggle(article));
      case 'toggleStar':
        return markArticle(id, getStarToggle(article));
      case 'markAbove':
      case 'markBelow':
        if (scope)
          markRead(scope, {
            kind: action === 'markAbove' ? 'above' : 'below',
            position: { id, publishedAt },
          });
        return;
      case 'toggleMustRead':
        return setMustRead({ kind: 'feed', id: feedId, name: feedTitle, isMustRead: !article.isMustRead });
      case 'openInBrowser':
        if (url) void openInBrowser(url);
    }
  };

  const latestRunAction = useRef(runAction);
  useLayoutEffect(() => {
    latestRunAction.current = runAction;
  });

  return {
    runAction: useCallback((action, article) => latestRunAction.current(action, article), []),
    sheet,
    closeSheet: () => setSheet((current) => current && { ...current, kind: null }),
  };
}
