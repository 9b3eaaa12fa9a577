import type { SavedRoute } from '@/domain/savedRoutes';
import type { ArticlePosition, Scope } from '@/domain/scope';
import { createPersistedStore } from './createPersistedStore';

export interface UiState {
  /** A tab, then the screens above it. Empty on a fresh install. */
  routes: SavedRoute[];
  /** The scope of the topmost list, which the reader's next and previous follow. */
  scope: Scope | null;
  /** That list's first visible row; `null` at the top. */
  listPosition: ArticlePosition | null;
  reading: { articleId: number; scrollOffset: number } | null;
}

const SCROLL_WRITE_INTERVAL_MS = 150;

export const useUiStore = createPersistedStore<UiState>({ name: 'ui', version: 1 }, () => ({
  routes: [],
  scope: null,
  listPosition: null,
  reading: null,
}));

let pendingChanges: Partial<UiState> = {};
let writeTimeout: ReturnType<typeof setTimeout> | undefined;

/** Writes `changes` now, along with any scroll position that is waiting. */
export function saveUiState(changes: Partial<UiState> = {}): void {
  const allChanges = { ...pendingChanges, ...changes };
  clearTimeout(writeTimeout);
  writeTimeout = undefined;
  pendingChanges = {};
  useUiStore.setState(allChanges);
}

function saveThrottled(changes: Partial<UiState>): void {
  pendingChanges = { ...pendingChanges, ...changes };
  writeTimeout ??= setTimeout(saveUiState, SCROLL_WRITE_INTERVAL_MS);
}

export function saveListPosition(listPosition: ArticlePosition | null): void {
  saveThrottled({ listPosition });
}

export function saveReadingPosition(articleId: number, scrollOffset: number): void {
  const changes = { reading: { articleId, scrollOffset } };
  if (useUiStore.getState().reading?.articleId === articleId) saveThrottled(changes);
  else saveUiState(changes);
}

/** Returns 0 unless `articleId` is the article being read. */
export function getReadingOffset(articleId: number): number {
  const reading = pendingChanges.reading ?? useUiStore.getState().reading;
  return reading?.articleId === articleId ? reading.scrollOffset : 0;
}

export function getReadingArticleId(): number | undefined {
  return useUiStore.getState().reading?.articleId;
}
