import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useFeedAccounts } from '@/hooks/useAccounts';
import { usePendingLinksStore } from '@/stores/pendingLinksStore';

/** Opens each pending subscribe link in turn, once an account can take it and no screen covers the tabs. */
export function PendingLinkOpener(): null {
  const isOnTab = useSegments()[0] === '(tabs)';
  const hasFeedAccount = Boolean(useFeedAccounts()?.length);
  const url = usePendingLinksStore((state) => state.urls[0]);

  useEffect(() => {
    if (isOnTab && hasFeedAccount && url) router.navigate({ pathname: '/subscribe', params: { url } });
  }, [isOnTab, hasFeedAccount, url]);

  return null;
}
