import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HotLink } from '@/domain/hotLinks';
import { useCommands } from '@/hooks/useCommands';
import { useGate } from '@/hooks/useGate';
import { useHotLinkRanking } from '@/hooks/useHotLinkRanking';
import { useOpenList } from '@/hooks/useOpenList';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsPulling } from '@/hooks/useSyncProgress';
import { setDomainBlocked } from '@/services/blockList';
import { openInBrowser } from '@/services/browser';
import { SPACE } from '@/theme';
import { LockedScreen } from '../premium/LockedScreen';
import { ReadOnlyNotice } from '../premium/ReadOnlyNotice';
import { Button } from '../primitives/Button';
import { EmptyState } from '../primitives/EmptyState';
import { Header } from '../primitives/Header';
import { IconButton } from '../primitives/IconButton';
import { MenuSheet, type MenuAction } from '../primitives/MenuSheet';
import { Screen, useBottomClearance } from '../primitives/Screen';
import { RowsSkeleton } from '../skeletons/RowsSkeleton';
import { formatPageAddress, HotLinkRow } from './HotLinkRow';

function Ranking(): ReactNode {
  const { t } = useTranslation(['hotLinks', 'list']);
  const { engine } = useRuntime();
  const gate = useGate('hotLinks');
  const links = useHotLinkRanking();
  const isPulling = useIsPulling();
  const paddingBottom = useBottomClearance();
  const [menuLink, setMenuLink] = useState<HotLink | null>(null);
  const openList = useOpenList();
  const openDomainArticles = ({ domain }: HotLink): void =>
    openList({ source: { kind: 'hotDomain', domain }, filter: 'unread' });
  const syncAccounts = (): void => void engine.syncAllAccounts('manual');
  useCommands({ refresh: syncAccounts });

  const listMenuActions = (link: HotLink): MenuAction[] => [
    { label: t('showArticles'), icon: 'newspaper-outline', onPress: () => openDomainArticles(link) },
    { label: t('openTopPage'), icon: 'compass-outline', onPress: () => void openInBrowser(link.topUrl) },
    {
      label: t('block'),
      icon: 'ban',
      isDestructive: true,
      isLocked: !gate.canEdit,
      onPress: () => gate.requireEdit(() => setDomainBlocked(link.domain, true)),
    },
  ];

  return (
    <Screen
      testID="hot-links-screen"
      header={
        <Header title={t('title')} subtitle={t('subtitle')}>
          <IconButton icon="ban" label={t('blocked.title')} onPress={() => router.push('/blocked-sites')} />
        </Header>
      }
    >
      {!gate.canEdit && (
        <View style={styles.inset}>
          <ReadOnlyNotice feature="hotLinks" />
        </View>
      )}
      {links ? (
        <FlashList
          data={links}
          keyExtractor={(link) => link.domain}
          renderItem={({ item, index }) => (
            <HotLinkRow link={item} rank={index + 1} onOpen={openDomainArticles} onOpenMenu={setMenuLink} />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ flexGrow: 1, paddingBottom }}
          ListEmptyComponent={
            <EmptyState icon="flame-outline" title={t('empty.title')} message={t('empty.message')}>
              <Button label={t('list:refresh')} loading={isPulling} onPress={syncAccounts} />
            </EmptyState>
          }
        />
      ) : (
        <View style={styles.inset}>
          <RowsSkeleton />
        </View>
      )}
      <MenuSheet
        visible={menuLink !== null}
        onClose={() => setMenuLink(null)}
        title={menuLink?.domain ?? ''}
        subtitle={menuLink ? t('topPage', { address: formatPageAddress(menuLink.topUrl) }) : undefined}
        actions={menuLink ? listMenuActions(menuLink) : []}
      />
    </Screen>
  );
}

export function HotLinksScreen(): ReactNode {
  return useGate('hotLinks').canView ? <Ranking /> : <LockedScreen feature="hotLinks" />;
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
});
