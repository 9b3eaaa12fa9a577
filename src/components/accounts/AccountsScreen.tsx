import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '@/components/primitives/Header';
import { IconButton } from '@/components/primitives/IconButton';
import { RowGroup } from '@/components/primitives/RowGroup';
import { LinkRow } from '@/components/primitives/Rows';
import { ScrollScreen } from '@/components/primitives/Screen';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import { PendingLinksNotice } from '@/components/subscribe/PendingLinksNotice';
import type { Account } from '@/domain/accounts';
import { useAccounts } from '@/hooks/useAccounts';
import { useCommands } from '@/hooks/useCommands';
import { useSyncIssueCount } from '@/hooks/useQueue';
import { useRuntime } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import { AccountCard } from './AccountCard';
import { Welcome } from './Welcome';

function AccountList({ accounts }: { accounts: readonly Account[] }): ReactNode {
  const { t } = useTranslation(['accounts', 'queue']);
  const issueCount = useSyncIssueCount();
  return (
    <>
      <View style={styles.cards}>
        {accounts.map((account) => (
          <AccountCard key={account.id} account={account} />
        ))}
      </View>
      <RowGroup>
        {issueCount > 0 && (
          <LinkRow
            icon="warning"
            tone="danger"
            label={t('queue:issues.title')}
            badge={issueCount}
            onPress={() => router.navigate('/sync-issues')}
          />
        )}
        <LinkRow
          icon="person-add"
          label={t('add')}
          onPress={() => router.navigate('/account/add')}
          testID="button-add-account"
        />
        <LinkRow
          icon="swap-vertical"
          label={t('opml')}
          hint={t('opmlHint')}
          onPress={() => router.navigate('/opml')}
        />
      </RowGroup>
    </>
  );
}

export function AccountsScreen(): ReactNode {
  const { t } = useTranslation(['accounts', 'navigation']);
  const { engine } = useRuntime();
  const accounts = useAccounts();
  const hasAccount = Boolean(accounts?.length);
  const syncAllAccounts = (): void => void engine.syncAllAccounts('manual');
  useCommands({ refresh: syncAllAccounts });

  return (
    <ScrollScreen
      testID="accounts-screen"
      header={
        <Header variant="tab" title={t('navigation:tabs.accounts')}>
          {hasAccount && (
            <IconButton icon="sync" label={t('syncAll')} onPress={syncAllAccounts} testID="button-sync-all" />
          )}
        </Header>
      }
    >
      <PendingLinksNotice />
      {!accounts && <RowsSkeleton rowCount={2} />}
      {accounts && (hasAccount ? <AccountList accounts={accounts} /> : <Welcome />)}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm },
});
