import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { DeferredWhileCovered } from '@/components/navigation/DeferredWhileCovered';
import { TabBar } from '@/components/navigation/TabBar';
import { TabScene } from '@/components/navigation/TabScene';
import { useFeedAccounts } from '@/hooks/useAccounts';
import { useMustReadCount } from '@/hooks/useMustRead';
import { useSyncIssueCount } from '@/hooks/useQueue';

/** A component of its own, so that a changing count does not re-render the navigator. */
function ConnectedTabBar(props: BottomTabBarProps): ReactNode {
  const hasAccount = Boolean(useFeedAccounts()?.length);
  const mustReadCount = useMustReadCount() ?? 0;
  const issueCount = useSyncIssueCount();
  return <TabBar {...props} hasAccount={hasAccount} mustReadCount={mustReadCount} issueCount={issueCount} />;
}

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => (
        <DeferredWhileCovered>
          <ConnectedTabBar {...props} />
        </DeferredWhileCovered>
      )}
    />
  );
}
