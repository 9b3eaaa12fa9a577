import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, useTheme } from '@/theme';
import { AddFeedButton } from './AddFeedButton';
import { TabButton, type TabBadge } from './TabButton';

const TABS = [
  { name: 'index', icon: 'albums', testID: 'tab-sources' },
  { name: 'must-read', icon: 'flash', testID: 'tab-must-read' },
  { name: 'accounts', icon: 'person-circle', testID: 'tab-accounts' },
  { name: 'settings', icon: 'settings', testID: 'tab-settings' },
] as const;

type TabName = (typeof TABS)[number]['name'];

interface TabBarProps extends BottomTabBarProps {
  hasAccount: boolean;
  mustReadCount: number;
  issueCount: number;
}

export function TabBar({
  state,
  navigation,
  insets,
  hasAccount,
  mustReadCount,
  issueCount,
}: TabBarProps): ReactNode {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const badges: Partial<Record<TabName, TabBadge>> = {
    'must-read': { count: mustReadCount, label: t('unreadBadge', { count: mustReadCount }), tone: 'accent' },
    settings: { count: issueCount, label: t('issuesBadge', { count: issueCount }), tone: 'danger' },
  };

  const selectTab = (name: TabName): void => {
    // `useScrollToTop` listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon, testID }, index) => (
          <Fragment key={name}>
            {index === TABS.length / 2 && <View style={styles.centerSlot} />}
            <TabButton
              title={t(`tabs.${name}`)}
              icon={icon}
              badge={badges[name]}
              isActive={state.routes[state.index]?.name === name}
              onPress={() => selectTab(name)}
              testID={testID}
            />
          </Fragment>
        ))}
      </View>
      <AddFeedButton hasAccount={hasAccount} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: SIZE.sheetWidth },
  centerSlot: { flex: 1 },
});
