import { useEffect, useState } from 'react';
import type { View } from '@/domain/scope';
import type { ListTarget } from '@/services/listRoutes';
import { clearPreloadedList, createListSession, findPreloadedList, getViewKey } from '@/services/listSession';
import type { ArticleListStore } from '@/stores/articleListStore';
import { saveViewPreferences, type ViewPreferences } from '@/stores/viewPreferencesStore';
import { useRuntime } from '../useRuntime';

export interface ArticleListModel {
  list: ArticleListStore;
  /** What the controls show. The store's scope follows once its first page has loaded. */
  view: View;
  setQuery(query: string): void;
  setPreferences(changes: Partial<ViewPreferences>): void;
  /** Takes a new snapshot of the view, and returns to its top. */
  reopenList(): void;
}

/** Opens the list for `target`. To show another target, remount the caller. */
export function useArticleList(target: ListTarget): ArticleListModel {
  const runtime = useRuntime();
  const [{ list, initialView, loadFirstPage }] = useState(
    () => findPreloadedList(target) ?? createListSession(runtime, target),
  );
  const [view, setView] = useState(initialView);

  useEffect(() => {
    clearPreloadedList();
    loadFirstPage().catch(runtime.reportError);
  }, [loadFirstPage, runtime]);

  function openView(nextView: View): void {
    list.getState().openView(nextView).catch(runtime.reportError);
  }

  function changeView(changes: Partial<View>): void {
    openView({ ...view, ...changes });
    setView({ ...view, ...changes });
  }

  return {
    list,
    view,
    setQuery: (query) => changeView({ query }),
    setPreferences(changes) {
      saveViewPreferences(getViewKey(target), changes);
      changeView(changes);
    },
    reopenList: () => openView(view),
  };
}
