export interface SavedRoute {
  pathname: string;
  params?: Record<string, string>;
}

export const SOURCES_PATH = '/';
export const LIST_PATH = '/list';
/** Stands for every reader route. The article is saved apart, because a swipe changes it. */
export const READER_PATH = '/article';

const MUST_READ_PATH = '/must-read';
const TAB_PATHS = [SOURCES_PATH, MUST_READ_PATH, '/accounts', '/settings'];
/** Routes that start an action (reset, subscribe, sign-in, purchase) are absent, so that no launch repeats one. */
const RESTORABLE_PATH = /^\/(list|article|history|hot-links|blocked-sites|sync-issues|settings\/[a-z-]+)$/;

/** Returns the stack to restore after a visit to `route`: a tab, then the screens above it. */
export function recordRoute(routes: readonly SavedRoute[], route: SavedRoute): SavedRoute[] {
  if (TAB_PATHS.includes(route.pathname)) return [route];
  const stack = routes.length > 0 ? [...routes] : [{ pathname: SOURCES_PATH }];
  if (!RESTORABLE_PATH.test(route.pathname)) return stack;
  const index = stack.findIndex(({ pathname }) => pathname === route.pathname);
  return [...(index === -1 ? stack : stack.slice(0, index)), route];
}

export function hasListRoute(routes: readonly SavedRoute[]): boolean {
  return routes.some(({ pathname }) => pathname === LIST_PATH || pathname === MUST_READ_PATH);
}

export function hasReaderRoute(routes: readonly SavedRoute[]): boolean {
  return routes.some(({ pathname }) => pathname === READER_PATH);
}
