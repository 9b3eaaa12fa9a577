import type { DiscoveredFeed } from '@riffle/contract';
import { getUrlKey } from '@riffle/feeds/urls';
import { useMemo, useState } from 'react';
import { groupBy } from '@/domain/collections';
import type { Failure } from '@/domain/failures';
import type { Feed } from '@/domain/tree';
import { useFeedDiscovery } from '@/hooks/useFeedDiscovery';
import { useTree } from '@/hooks/useTree';
import { i18n } from '@/locales';
import { describeError } from '@/locales/describeError';

export interface FeedCandidate {
  feed: DiscoveredFeed;
  title: string;
  /** The subscriptions to this feed, in every account. */
  subscriptions: Feed[];
  isSubscribed: boolean;
}

export interface FeedSearch {
  address: string;
  setAddress(address: string): void;
  submitAddress(): void;
  isSearching: boolean;
  errorMessage: string | undefined;
  connectionFailure: Failure | null;
  candidates: FeedCandidate[];
  selectedCandidate: FeedCandidate | undefined;
  selectFeed(feedUrl: string): void;
}

/** Holds the address, the feeds found there, and the choice among them. `initialAddress` is searched at once. */
export function useFeedSearch(initialAddress: string, accountId: number): FeedSearch {
  const [address, setAddress] = useState(initialAddress);
  const [submittedAddress, setSubmittedAddress] = useState(initialAddress || null);
  const [selectedUrl, selectFeed] = useState<string | null>(null);
  const isSubmitted = submittedAddress === address;
  const searchedAddress = isSubmitted ? address.trim() : '';
  const { data, error, isFetching, refetch } = useFeedDiscovery(searchedAddress);
  const feeds = useTree()?.feeds;
  const feedsByUrlKey = useMemo(() => groupBy(feeds ?? [], (feed) => getUrlKey(feed.feedUrl)), [feeds]);

  const candidates = (feeds && data ? data.feeds : []).map((feed) => {
    const urlKey = getUrlKey(feed.feedUrl);
    const subscriptions = feedsByUrlKey.get(urlKey) ?? [];
    const isSubscribed = subscriptions.some((subscription) => subscription.accountId === accountId);
    return { feed, title: feed.title || urlKey, subscriptions, isSubscribed };
  });

  function getErrorMessage(): string | undefined {
    if (isSubmitted && !searchedAddress) return i18n.t('subscribe:addressRequired');
    return error && !isFetching ? describeError(error) : undefined;
  }

  return {
    address,
    setAddress,
    submitAddress: () => (searchedAddress ? void refetch() : setSubmittedAddress(address)),
    isSearching: isFetching,
    errorMessage: getErrorMessage(),
    connectionFailure: data?.connectionFailure ?? null,
    candidates,
    selectedCandidate: candidates.find(({ feed }) => feed.feedUrl === selectedUrl) ?? candidates[0],
    selectFeed,
  };
}
