import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/primitives/Header';
import { IconButton } from '@/components/primitives/IconButton';
import { Screen } from '@/components/primitives/Screen';
import { useAccountBranches } from '@/hooks/useAccountBranches';
import { useAccounts } from '@/hooks/useAccounts';
import { useUndoBulkMark } from '@/hooks/useBulkMark';
import { useCommands } from '@/hooks/useCommands';
import { useManualSync } from '@/hooks/useManualSync';
import { useOpenList } from '@/hooks/useOpenList';
import { useSavedSearches } from '@/hooks/useSavedSearches';
import { useIsPulling } from '@/hooks/useSyncProgress';
import { useUnreadCounts } from '@/hooks/useUnreadCounts';
import { RowActionsProvider } from './RowActionsProvider';
import { SourceList } from './SourceList';
import { SourcesSkeleton } from './SourcesSkeleton';

function HeaderButtons(): ReactNode {
  const { t } = useTranslation('sources');
  const { startSync } = useManualSync();
  const isPulling = useIsPulling();
  const undoBulkMark = useUndoBulkMark();
  const openList = useOpenList();
  const openSearch = (): void => openList({ source: { kind: 'all' }, isSearching: true });
  useCommands({ search: openSearch, refresh: startSync, undo: () => undoBulkMark() });

  return (
    <>
      <IconButton icon="search" label={t('search')} onPress={openSearch} testID="button-search-all" />
      <IconButton
        icon="star-outline"
        label={t('starred')}
        onPress={() => openList({ source: { kind: 'all' }, filter: 'starred' })}
        testID="button-starred"
      />
      <IconButton
        icon={isPulling ? 'sync' : 'refresh'}
        color={isPulling ? 'accentText' : 'text'}
        label={t('refresh')}
        aria-busy={isPulling}
        onPress={() => startSync()}
        testID="button-refresh-sources"
      />
    </>
  );
}

function SourcesContent(): ReactNode {
  const branches = useAccountBranches();
  const counts = useUnreadCounts();
  const searches = useSavedSearches();
  if (!branches || !counts || !searches) return <SourcesSkeleton />;
  return <SourceList branches={branches} counts={counts} searches={searches} />;
}

export function SourcesScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  const hasAccounts = Boolean(useAccounts()?.length);
  return (
    <Screen
      testID="sources-screen"
      header={
        <Header variant="tab" title={t('tabs.index')}>
          {hasAccounts && <HeaderButtons />}
        </Header>
      }
    >
      <RowActionsProvider>
        <SourcesContent />
      </RowActionsProvider>
    </Screen>
  );
}
