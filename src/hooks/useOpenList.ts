import { preloadList } from '@/services/listSession';
import { navigateToList, type ListTarget } from '@/services/listRoutes';
import { useRuntime } from './useRuntime';

/** After this, the screen opens without its rows, so that a slow query never delays the response to a tap. */
const PRELOAD_TIMEOUT_MS = 50;

/** Returns a function that reads a list's first page and then opens it, so that its first frame has rows. */
export function useOpenList(): (target: ListTarget, method?: 'push' | 'replace') => void {
  const runtime = useRuntime();
  return (target, method = 'push') => {
    // The list reports a failure when it mounts.
    const firstPage = Promise.allSettled([preloadList(runtime, target)]);
    const timeout = new Promise((resolve) => setTimeout(resolve, PRELOAD_TIMEOUT_MS));
    void Promise.race([firstPage, timeout]).then(() => navigateToList(target, method));
  };
}
