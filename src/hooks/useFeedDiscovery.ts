import type { DiscoveredFeed } from '@riffle/contract';
import { normalizeInputUrl } from '@riffle/feeds/urls';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isConnectionFailure, OFFLINE_FAILURE, toFailure, type Failure } from '@/domain/failures';
import { useNetworkStore } from '@/stores/networkStore';
import { useRuntime, type Runtime } from './useRuntime';

export interface Discovery {
  feeds: DiscoveredFeed[];
  /** Set if the address could not be checked. `feeds` then holds the address as typed. */
  connectionFailure: Failure | null;
}

async function discoverOrDefer({ findFeeds, isOnline }: Runtime, address: string): Promise<Discovery> {
  const typedFeed = { feedUrl: normalizeInputUrl(address), title: '', siteUrl: null };
  if (!isOnline()) return { feeds: [typedFeed], connectionFailure: OFFLINE_FAILURE };
  try {
    return { feeds: await findFeeds(address), connectionFailure: null };
  } catch (error) {
    const failure = toFailure(error);
    if (!isConnectionFailure(failure)) throw error;
    return { feeds: [typedFeed], connectionFailure: failure };
  }
}

/** Finds the feeds at `address`; again when the network state changes. It is idle while `address` is empty. */
export function useFeedDiscovery(address: string): UseQueryResult<Discovery> {
  const runtime = useRuntime();
  const isOnline = useNetworkStore((state) => state.isOnline);
  return useQuery({
    queryKey: ['discovery', address, isOnline],
    queryFn: address ? () => discoverOrDefer(runtime, address) : skipToken,
    gcTime: 0,
  });
}
