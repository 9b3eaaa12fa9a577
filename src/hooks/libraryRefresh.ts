import type { Query } from '@tanstack/react-query';
import type { Topic } from '@/sync/environment';
import { createSerialRunner } from '@/sync/serialRunner';
import { queryClient } from './queryClient';

/** A sync writes many times a second; the screen follows at this rate. */
const MIN_REFRESH_INTERVAL_MS = 300;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

const topicListeners: { topics: readonly Topic[]; listener: () => void }[] = [];

/** Calls `listener` after each write to any of `topics`, for the lifetime of the process. */
export function addTopicListener(topics: readonly Topic[], listener: () => void): void {
  topicListeners.push({ topics, listener });
}

/** Runs the library queries that depend on any of `topics` again. */
export async function refreshLibrary(topics: readonly Topic[]): Promise<void> {
  const isChanged = (topic: Topic): boolean => topics.includes(topic);
  const predicate = (query: Query): boolean => query.meta?.topics.some(isChanged) ?? false;
  // Invalidation alone does not restart a first fetch, which may have read the library before the write.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
  for (const entry of topicListeners) if (entry.topics.some(isChanged)) entry.listener();
}

const runThrottledRefresh = createSerialRunner<readonly Topic[]>(
  async (topics) => {
    await refreshLibrary(topics);
    await new Promise((resolve) => setTimeout(resolve, MIN_REFRESH_INTERVAL_MS));
  },
  (first, second) => [...new Set([...first, ...second])],
);

export function scheduleLibraryRefresh(topics: readonly Topic[]): void {
  void runThrottledRefresh(topics);
}
