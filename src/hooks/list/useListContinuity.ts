import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { getArticleSummary } from '@/db/articleLists';
import { openViewScope } from '@/services/scopes';
import { saveUiState, useUiStore } from '@/stores/uiStore';
import { useRuntime } from '../useRuntime';
import type { ListViewport } from './listViewport';
import type { ArticleListModel } from './useArticleList';

/** Shares the list's scope with the reader, and brings the list up to date when it comes back to the front. */
export function useListContinuity(
  { list, view, reopenList }: ArticleListModel,
  viewport: ListViewport,
  isInTab: boolean,
): void {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const scope = useStore(list, (state) => state.scope);
  const wasCovered = useRef(false);

  useLayoutEffect(() => viewport.resetPosition(), [scope, viewport]);

  async function revealArticle(articleId: number): Promise<void> {
    const article = await getArticleSummary(runtime.db, articleId);
    if (!article) return;
    await list.getState().loadThrough(article);
    // The list lays out newly loaded rows in the next frame.
    await new Promise(requestAnimationFrame);
    const { articles, cursor } = list.getState();
    const index = articles.findIndex(({ id }) => id === articleId);
    if (index === -1) return;
    viewport.revealRow(index);
    list.setState({ cursor: { articleId, isVisible: cursor?.isVisible ?? false, needsFocus: true } });
  }

  /** A tab stays mounted, so entering it counts as opening it, unless that would lose a scroll position. */
  async function reenterTab(): Promise<void> {
    const { feedIds } = await openViewScope(runtime, view);
    if (viewport.isAtTop() || feedIds.join() !== scope?.feedIds.join()) reopenList();
  }

  const resumeList = useEffectEvent(async () => {
    const { reading, scope: readerScope } = useUiStore.getState();
    saveUiState({ reading: null });
    if (reading && readerScope === scope) await revealArticle(reading.articleId);
    else if (isInTab) await reenterTab();
  });

  useEffect(() => {
    if (isFocused && wasCovered.current) resumeList().catch(runtime.reportError);
    wasCovered.current = !isFocused;
  }, [isFocused, runtime]);

  // This follows the effect above, which needs the scope that the reader used.
  useEffect(() => {
    if (isFocused && scope) saveUiState({ scope, listPosition: viewport.getPosition() });
  }, [isFocused, scope, viewport]);
}
