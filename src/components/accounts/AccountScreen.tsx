import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Header } from '@/components/primitives/Header';
import { Notice } from '@/components/primitives/Notice';
import { ProgressBar } from '@/components/primitives/ProgressBar';
import { RowGroup } from '@/components/primitives/RowGroup';
import { LinkRow, ValueRow } from '@/components/primitives/Rows';
import { ScrollScreen } from '@/components/primitives/Screen';
import { isReadLaterService, type Account } from '@/domain/accounts';
import { useAccounts } from '@/hooks/useAccounts';
import { describeProgress, useAccountQueue, useAccountStatus } from '@/hooks/useAccountStatus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCommands } from '@/hooks/useCommands';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRuntime } from '@/hooks/useRuntime';
import { useSyncProgress } from '@/hooks/useSyncProgress';
import { useTree } from '@/hooks/useTree';
import { getServiceName } from '@/locales/accountName';
import { describeSummary } from '@/locales/describeChanges';
import { describeFailure } from '@/locales/describeError';
import { formatAge, formatNumber } from '@/locales/format';
import { openSignInAgain } from '@/services/accountRoutes';
import { SPACE } from '@/theme';
import { AccountHeading, describeIdentity } from './AccountHeading';
import { AccountStatus } from './AccountStatus';
import { SignInAgainButton } from './SignInAgainButton';
import { RemoveAccountButton } from './RemoveAccountButton';

function SyncCard({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('accounts');
  const { engine } = useRuntime();
  const progress = useSyncProgress(account.id);
  const { state } = useAccountStatus(account);
  const syncAccount = (): void => void engine.syncAccount(account.id, 'manual');
  useCommands({ refresh: syncAccount });
  useAnnouncement(state === 'synced' ? t('details.synced') : undefined);

  return (
    <Card style={styles.card}>
      <AccountHeading service={account.service} subtitle={describeIdentity(account)} />
      <AccountStatus account={account} />
      {progress?.phase === 'fetching' && (
        <ProgressBar
          label={describeProgress(progress)}
          fraction={progress.fetchedCount / progress.feedCount}
        />
      )}
      {account.lastFailure && !progress && (
        <Notice tone="warning" message={describeFailure(account.lastFailure)} />
      )}
      <SignInAgainButton account={account} />
      <Button
        label={t('details.syncNow')}
        icon="sync"
        variant={state === 'authFailed' ? 'neutral' : 'secondary'}
        size="small"
        loading={progress !== undefined}
        disabled={state === 'paused'}
        onPress={syncAccount}
        testID="button-sync-now"
      />
    </Card>
  );
}

function AccountRows({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('accounts');
  const now = useCurrentTime();
  const queue = useAccountQueue(account.id);
  const feeds = useTree()?.feeds.filter((feed) => feed.accountId === account.id);
  const isSynced = account.service !== 'local';
  const hasFeeds = !isReadLaterService(account.service);
  const hasPendingChanges = queue.itemCount > 0;

  return (
    <RowGroup
      footer={isSynced ? t('details.credit', { service: getServiceName(account.service) }) : undefined}
    >
      <ValueRow
        icon="time"
        label={t('details.lastSync')}
        value={account.lastSyncAt === null ? t('details.never') : formatAge(account.lastSyncAt, 'long', now)}
      />
      {hasFeeds && (
        <ValueRow icon="logo-rss" label={t('details.feeds')} value={feeds && formatNumber(feeds.length)} />
      )}
      {isSynced && (
        <LinkRow
          icon="cloud-upload"
          label={t('details.waiting')}
          hint={hasPendingChanges ? describeSummary(queue, now) : undefined}
          value={hasPendingChanges ? formatNumber(queue.itemCount) : t('details.none')}
          onPress={() => router.navigate('/debug/reset-pending')}
        />
      )}
      {hasFeeds && (
        <LinkRow
          icon="swap-vertical"
          label={t('opml')}
          onPress={() => router.navigate({ pathname: '/opml', params: { accountId: account.id } })}
        />
      )}
      {isSynced && account.status !== 'authFailed' && (
        <LinkRow icon="key" label={t('signInAgain')} onPress={() => openSignInAgain(account)} />
      )}
    </RowGroup>
  );
}

export function AccountScreen({ accountId }: { accountId: number }): ReactNode {
  const { t } = useTranslation('accounts');
  const accounts = useAccounts();
  const account = accounts?.find(({ id }) => id === accountId);

  return (
    <ScrollScreen testID="account-screen" header={<Header title={t('details.title')} />}>
      {account && (
        <>
          <SyncCard account={account} />
          <AccountRows account={account} />
          <RemoveAccountButton account={account} />
        </>
      )}
      {accounts && !account && (
        <EmptyState
          icon="person-circle"
          title={t('details.missingTitle')}
          message={t('details.missingMessage')}
          action={{ label: t('openAccounts'), onPress: () => router.dismissTo('/accounts') }}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
});
