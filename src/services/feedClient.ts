import { fetch } from 'expo/fetch';
import type { ContentApi, FeedClient } from '@/api/backendApi';
import { createDirectFeedClient } from '@/api/directFeedClient';

/** Unlike React Native's, Expo's `fetch` streams bodies and can leave redirects to the caller. */
export function createFeedClient(_api: ContentApi): FeedClient {
  return createDirectFeedClient(fetch);
}
