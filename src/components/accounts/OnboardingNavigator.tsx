import { router, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAccounts, useFeedAccounts } from '@/hooks/useAccounts';
import { usePendingLinksStore } from '@/stores/pendingLinksStore';

/** Opens Accounts on a launch with no account, and each pending subscribe link once an account can take it. */
export function OnboardingNavigator(): null {
  const pathname = usePathname();
  const isOnTab = useSegments()[0] === '(tabs)';
  const accountCount = useAccounts()?.length;
  const hasFeedAccount = Boolean(useFeedAccounts()?.length);
  const pendingUrl = usePendingLinksStore((state) => state.urls[0]);
  const isLaunchHandledRef = useRef(false);

  useEffect(() => {
    if (accountCount === undefined || isLaunchHandledRef.current) return;
    isLaunchHandledRef.current = true;
    if (accountCount === 0 && pathname === '/') router.replace('/accounts');
  }, [accountCount, pathname]);

  useEffect(() => {
    if (isOnTab && hasFeedAccount && pendingUrl)
      router.navigate({ pathname: '/subscribe', params: { url: pendingUrl } });
  }, [isOnTab, hasFeedAccount, pendingUrl]);

  return null;
}
