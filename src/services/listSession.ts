import type { View } from '@/domain/scope';
import { getSourceKey } from '@/domain/sourceKey';
import { createArticleListStore, type ArticleListStore } from '@/stores/articleListStore';
import { getViewPreferences } from '@/stores/viewPreferencesStore';
import type { ListTarget } from './listRoutes';
import { clearSuspendedList, findSuspendedList } from './restoration';
import type { Library } from './scopes';

/** One opening of a list. */
interface ListSession {
  list: ArticleListStore;
  initialView: View;
  /** Only the first call loads anything. */
  loadFirstPage(): Promise<void>;
}

/** The list that navigation is about to show. */
let preloaded: { target: ListTarget; session: ListSession } | null = null;

/** Returns the key under which the filter and order of `target` are remembered. */
export function getViewKey({ source, query = '' }: ListTarget): string {
  return query === '' ? getSourceKey(source) : `${getSourceKey(source)}?${query}`;
}

export function createListSession(library: Library, target: ListTarget): ListSession {
  const { source, query = '', filter } = target;
  const list = createArticleListStore(library);
  const suspended = findSuspendedList(source);
  const initialView: View = suspended?.scope ?? {
    source,
    query,
    ...getViewPreferences(getViewKey(target)),
    ...(filter && { filter }),
  };

  function openOrResume(): Promise<void> {
    if (!suspended) return list.getState().openView(initialView);
    clearSuspendedList();
    return list.getState().resumeScope(suspended.scope, suspended.position);
  }

  let firstPage: Promise<void> | undefined;
  return { list, initialView, loadFirstPage: () => (firstPage ??= openOrResume()) };
}

/** Starts the session that the next list of `target` adopts. */
export function preloadList(library: Library, target: ListTarget): Promise<void> {
  preloaded = { target, session: createListSession(library, target) };
  return preloaded.session.loadFirstPage();
}

export function findPreloadedList(target: ListTarget): ListSession | null {
  if (!preloaded) return null;
  const isSameList =
    getViewKey(preloaded.target) === getViewKey(target) && preloaded.target.filter === target.filter;
  return isSameList ? preloaded.session : null;
}

export function clearPreloadedList(): void {
  preloaded = null;
}
