import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';
import { isReaderRoute, SOURCES_PATH, toSavedRoute, type SavedRoute } from '@/domain/savedRoutes';
import { useRuntime } from '@/hooks/useRuntime';
import { resumeArticle } from '@/services/articleRoutes';
import {
  discardSavedRoutes,
  listRestorableRoutes,
  saveRoutes,
  saveVisitedRoute,
} from '@/services/restoration';
import { useUiStore } from '@/stores/uiStore';

function openSavedRoutes(launchRoute: SavedRoute, routes: SavedRoute[]): void {
  saveRoutes(routes);
  const [tab, ...screens] = routes;
  const { reading } = useUiStore.getState();
  if (launchRoute.pathname !== SOURCES_PATH) router.dismissAll();
  if (tab && tab.pathname !== SOURCES_PATH) router.navigate(tab.pathname);
  for (const route of screens) {
    if (reading && isReaderRoute(route)) resumeArticle(reading.articleId);
    else router.push(route);
  }
}

function handleLaunch(launchRoute: SavedRoute, routes: SavedRoute[]): void {
  if (launchRoute.pathname === SOURCES_PATH) return openSavedRoutes(launchRoute, routes);
  // A browser reloads on the top screen's own URL, with only Sources beneath it.
  if (JSON.stringify(launchRoute) === JSON.stringify(routes.at(-1))) {
    const lacksScreens = routes.slice(0, -1).some(({ pathname }) => pathname !== SOURCES_PATH);
    if (lacksScreens) openSavedRoutes(launchRoute, routes);
    return;
  }
  discardSavedRoutes();
  saveVisitedRoute(launchRoute);
}

/** Reopens the saved screens at launch, unless a link names another, and then saves each route visited. */
export function StateRestoration(): null {
  const pathname = usePathname();
  const params = useGlobalSearchParams();
  const route = useMemo(() => toSavedRoute(pathname, params), [pathname, params]);
  const { db, reportError } = useRuntime();
  const hasLaunched = useRef(false);

  useEffect(() => {
    if (hasLaunched.current) return saveVisitedRoute(route);
    let isCurrent = true;
    // On Android the router reports the launch link one render after it mounts.
    const nextTask = new Promise((resolve) => setTimeout(resolve));
    Promise.all([listRestorableRoutes(db), nextTask]).then(([routes]) => {
      if (!isCurrent) return;
      hasLaunched.current = true;
      handleLaunch(route, routes);
    }, reportError);
    return () => {
      isCurrent = false;
    };
  }, [db, reportError, route]);

  return null;
}
