import { MAX_NEXT_FEEDS } from '@riffle/contract';
import type { ContentApi, FeedClient } from '@/api/backendApi';

/** Browsers forbid reading another site's response, so the backend fetches for them. */
export function createFeedClient(api: ContentApi): FeedClient {
  return {
    fetchFeed: (request) => api.relayFeed(request),
    maxNextFeeds: MAX_NEXT_FEEDS,
    findFeeds: async (typedUrl) => (await api.discoverFeeds(typedUrl)).feeds,
  };
}
