import { AppState } from 'react-native';
import { listAccounts } from '@/db/accounts';
import { getArticleSummary } from '@/db/articleLists';
import type { Database } from '@/db/schema';
import { hasSource } from '@/db/sourceExistence';
import {
  hasListRoute,
  isReaderRoute,
  LIST_PATH,
  recordRoute,
  SOURCES_PATH,
  type SavedRoute,
} from '@/domain/savedRoutes';
import type { ArticlePosition, Scope, Source } from '@/domain/scope';
import { getSourceKey } from '@/domain/sourceKey';
import { saveUiState, useUiStore } from '@/stores/uiStore';
import { parseListParams } from './listRoutes';

export interface SuspendedList {
  scope: Scope;
  position: ArticlePosition | null;
}

/** The list that was open when the app last quit, until that list mounts again. */
let suspendedList: SuspendedList | null = null;

async function canRestoreRoute(db: Database, route: SavedRoute): Promise<boolean> {
  if (route.pathname === LIST_PATH) {
    const target = parseListParams(route.params ?? {});
    return target !== null && hasSource(db, target.source);
  }
  if (isReaderRoute(route)) {
    const { reading } = useUiStore.getState();
    return reading !== null && (await getArticleSummary(db, reading.articleId)) !== null;
  }
  return true;
}

/** Returns the saved routes up to the first whose source or article the library no longer holds. */
export async function listRestorableRoutes(db: Database): Promise<SavedRoute[]> {
  const { routes } = useUiStore.getState();
  const isOnSources = routes.every(({ pathname }) => pathname === SOURCES_PATH);
  if (isOnSources && (await listAccounts(db)).length === 0) return [{ pathname: '/accounts' }];
  const results = await Promise.all(routes.map((route) => canRestoreRoute(db, route)));
  return results.includes(false) ? routes.slice(0, results.indexOf(false)) : routes;
}

/** Saves `routes`, and drops the state of screens that are no longer among them. */
export function saveRoutes(routes: SavedRoute[]): void {
  if (routes.some(isReaderRoute) || hasListRoute(routes)) return saveUiState({ routes });
  saveUiState({ routes, scope: null, listPosition: null, reading: null });
  suspendedList = null;
}

/** Call it once, before the routes mount. */
export function prepareRestoration(): void {
  const { routes, scope, listPosition } = useUiStore.getState();
  // A list left at its top has no position to lose, so it opens with the latest articles.
  const hasPosition = listPosition !== null || routes.some(isReaderRoute);
  suspendedList = scope && (hasPosition || scope.query !== '') ? { scope, position: listPosition } : null;
  // The app switcher makes the app inactive before it can be force-quit.
  AppState.addEventListener('change', () => saveUiState());
}

export function saveVisitedRoute(route: SavedRoute): void {
  saveRoutes(recordRoute(useUiStore.getState().routes, route));
}

/** Forgets the saved screens, for a launch by an inbound link. */
export function discardSavedRoutes(): void {
  const isScopeSuspended = useUiStore.getState().scope === suspendedList?.scope;
  saveUiState({ routes: [], ...(isScopeSuspended && { scope: null, listPosition: null }) });
  suspendedList = null;
}

export function findSuspendedList(source: Source): SuspendedList | null {
  return suspendedList && getSourceKey(suspendedList.scope.source) === getSourceKey(source)
    ? suspendedList
    : null;
}

export function clearSuspendedList(): void {
  suspendedList = null;
}
