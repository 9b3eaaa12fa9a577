import { createPersistedStore } from './createPersistedStore';

/** The URLs of subscribe links that arrived while no account could hold a feed, oldest first. */
export const usePendingLinksStore = createPersistedStore<{ urls: string[] }>(
  { name: 'pendingLinks', version: 1 },
  () => ({ urls: [] }),
);

export function addPendingLink(url: string): void {
  usePendingLinksStore.setState(({ urls }) => ({ urls: [...new Set([...urls, url])] }));
}

export function removePendingLinks(removedUrls: readonly string[]): void {
  usePendingLinksStore.setState(({ urls }) => ({ urls: urls.filter((url) => !removedUrls.includes(url)) }));
}
