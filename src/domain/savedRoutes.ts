export interface SavedRoute {
  pathname: string;
  params?: Record<string, string>;
}

export const SOURCES_PATH = '/';
export const LIST_PATH = '/list';

const MUST_READ_PATH = '/must-read';
const TAB_PATHS = [SOURCES_PATH, MUST_READ_PATH, '/accounts', '/settings'];
/** Routes that start an action (reset, subscribe, sign-in, purchase) are absent, so that no launch repeats one. */
const RESTORABLE_PATH =
  /^\/(list|article\/\d+|history|hot-links|blocked-sites|sync-issues|must-read-feeds|actions|settings\/[a-z-]+)$/;

const READER_ROUTE = /^\/article\/\d+$/;

/** A swipe changes the reader's article, so all of its paths count as one screen. */
function isSameScreen(first: SavedRoute, second: SavedRoute): boolean {
  return first.pathname === second.pathname || (isReaderRoute(first) && isReaderRoute(second));
}

export function isReaderRoute({ pathname }: SavedRoute): boolean {
  return READER_ROUTE.test(pathname);
}

/** Keeps only the parameters that identify a list. */
export function toSavedRoute(
  pathname: string,
  params: Partial<Record<string, string | string[]>>,
): SavedRoute {
  if (pathname !== LIST_PATH) return { pathname };
  const names = ['source', 'query', 'filter'].filter((name) => params[name] !== undefined);
  return { pathname, params: Object.fromEntries(names.map((name) => [name, String(params[name])])) };
}

/** Returns the stack to restore after a visit to `route`: a tab, then the screens above it. */
export function recordRoute(routes: readonly SavedRoute[], route: SavedRoute): SavedRoute[] {
  if (TAB_PATHS.includes(route.pathname)) return [route];
  const stack = routes.length > 0 ? [...routes] : [{ pathname: SOURCES_PATH }];
  if (!RESTORABLE_PATH.test(route.pathname)) return stack;
  const index = stack.findIndex((saved) => isSameScreen(saved, route));
  return [...(index === -1 ? stack : stack.slice(0, index)), route];
}

export function hasListRoute(routes: readonly SavedRoute[]): boolean {
  return routes.some(({ pathname }) => pathname === LIST_PATH || pathname === MUST_READ_PATH);
}
