import { useCallback, useEffect, useState } from 'react';
import type { View } from '@/domain/scope';
import { getSourceKey } from '@/domain/sourceKey';
import type { ListTarget } from '@/services/openList';
import { clearSuspendedList, findSuspendedList } from '@/services/restoration';
import { createArticleListStore, type ArticleListStore } from '@/stores/articleListStore';
import { getViewPreferences, saveViewPreferences, type ViewPreferences } from '@/stores/viewPreferencesStore';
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
export function useArticleList({ source, query = '', filter }: ListTarget): ArticleListModel {
  const runtime = useRuntime();
  const viewKey = query === '' ? getSourceKey(source) : `${getSourceKey(source)}?${query}`;

  const [{ list, suspended, initialView }] = useState(() => {
    const suspended = findSuspendedList(source);
    const view: View = suspended?.scope ?? {
      source,
      query,
      ...getViewPreferences(viewKey),
      ...(filter && { filter }),
    };
    return { list: createArticleListStore(runtime), suspended, initialView: view };
  });
  const [view, setView] = useState(initialView);

  const openView = useCallback(
    (nextView: View) => void list.getState().openView(nextView).catch(runtime.reportError),
    [list, runtime],
  );

  useEffect(() => {
    if (!suspended) return openView(initialView);
    clearSuspendedList();
    list.getState().resumeScope(suspended.scope, suspended.position).catch(runtime.reportError);
  }, [initialView, list, openView, runtime, suspended]);

  function changeView(changes: Partial<View>): void {
    openView({ ...view, ...changes });
    setView({ ...view, ...changes });
  }

  return {
    list,
    view,
    setQuery: (nextQuery) => changeView({ query: nextQuery }),
    setPreferences(changes) {
      saveViewPreferences(viewKey, changes);
      changeView(changes);
    },
    reopenList: useCallback(() => openView(view), [openView, view]),
  };
}
