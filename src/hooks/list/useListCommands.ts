import type { ArticleAction } from '@/domain/articleActions';
import { NEXT_FILTER } from '@/domain/listView';
import type { Source } from '@/domain/scope';
import { i18n } from '@/locales';
import { announceMessage } from '@/services/announce';
import { showErrorToast } from '@/services/errorToast';
import { goBack } from '@/services/navigation';
import { useAdjacentSources } from '../useAdjacentSources';
import { useBulkMark, useUndoBulkMark } from '../useBulkMark';
import { useCommands } from '../useCommands';
import { useOpenList } from '../useOpenList';
import type { ListViewport } from './listViewport';
import type { RunArticleAction } from './useArticleActions';
import type { ArticleListModel } from './useArticleList';

interface ListCommandOptions {
  model: ArticleListModel;
  viewport: ListViewport;
  isInTab: boolean;
  runAction: RunArticleAction;
}

/** Binds the keys that move the cursor, act on its article, and change or leave the view. */
export function useListCommands({ model, viewport, isInTab, runAction }: ListCommandOptions): void {
  const { list, view, setPreferences } = model;
  const adjacentSources = useAdjacentSources(view.source);
  const markRead = useBulkMark(list);
  const undoMark = useUndoBulkMark();
  const openList = useOpenList();

  function findCursorIndex(): number {
    const { articles, cursor } = list.getState();
    return articles.findIndex(({ id }) => id === cursor?.articleId);
  }

  function moveCursor(step: 1 | -1): void {
    const { articles } = list.getState();
    const cursorIndex = findCursorIndex();
    const index =
      cursorIndex === -1
        ? viewport.getFirstVisibleIndex()
        : Math.min(Math.max(cursorIndex + step, 0), articles.length - 1);
    const article = articles[index];
    if (!article) return;
    list.setState({ cursor: { articleId: article.id, isVisible: true, needsFocus: true } });
    viewport.revealRow(index);
  }

  function scrollByPage(direction: 1 | -1): void {
    list.setState({ cursor: null });
    viewport.scrollByPage(direction);
  }

  const bindAction = (action: ArticleAction) => (): void => {
    const article = list.getState().articles[findCursorIndex()];
    if (article) runAction(action, article);
  };

  function openSource(source: Source | null): void {
    if (source) openList({ source }, isInTab ? 'push' : 'replace');
  }

  useCommands({
    next: () => moveCursor(1),
    moveDown: () => moveCursor(1),
    previous: () => moveCursor(-1),
    moveUp: () => moveCursor(-1),
    moveRight: bindAction('open'),
    moveLeft: isInTab ? undefined : goBack,
    pageDown: () => scrollByPage(1),
    pageUp: () => scrollByPage(-1),
    nextSource: () => void adjacentSources.findNext().then(openSource, showErrorToast),
    previousSource: () => void adjacentSources.findPrevious().then(openSource, showErrorToast),
    open: bindAction('open'),
    preview: bindAction('preview'),
    openMenu: bindAction('openMenu'),
    toggleStar: bindAction('toggleStar'),
    toggleMustRead: bindAction('toggleMustRead'),
    share: bindAction('share'),
    openInBrowser: bindAction('openInBrowser'),
    toggleRead: bindAction('toggleRead'),
    markAbove: bindAction('markAbove'),
    markBelow: bindAction('markBelow'),
    markAllRead() {
      const { scope } = list.getState();
      if (scope) markRead(scope, { kind: 'all' });
    },
    undo: () => undoMark(),
    cycleFilter() {
      const filter = NEXT_FILTER[view.filter];
      setPreferences({ filter });
      announceMessage(i18n.t(`list:filter.${filter}`));
    },
    toggleOrder() {
      const order = view.order === 'newest' ? 'oldest' : 'newest';
      setPreferences({ order });
      announceMessage(i18n.t(`list:order.${order}`));
    },
  });
}
