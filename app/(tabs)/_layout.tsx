import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { TabScene } from '@/components/navigation/TabScene';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} hasAccount={false} mustReadCount={0} issueCount={0} />}
    />
  );
}
