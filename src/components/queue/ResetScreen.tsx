import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/primitives/Button';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Header } from '@/components/primitives/Header';
import { ScrollScreen } from '@/components/primitives/Screen';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import type { Account } from '@/domain/accounts';
import { useAccounts } from '@/hooks/useAccounts';
import { useQueueEntries } from '@/hooks/useQueue';
import { useRecheckAccounts } from '@/hooks/useQueueActions';
import { QueueOverview } from './QueueOverview';
import { ReceiptList } from './ReceiptList';
import { ResetConfirmSheet, type ResetRequest } from './ResetConfirmSheet';

function EmptyQueue({ accounts }: { accounts: readonly Account[] }): ReactNode {
  const { t } = useTranslation(['queue', 'accounts']);
  const recheck = useRecheckAccounts();
  const syncedCount = accounts.filter((account) => account.service !== 'local').length;
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t('reset.emptyTitle')}
      message={t(syncedCount > 0 ? 'reset.emptyMessage' : 'reset.emptyNoAccount')}
    >
      {syncedCount > 0 ? (
        <Button
          label={t('reset.recheck', { count: syncedCount })}
          variant="secondary"
          loading={recheck.isPending}
          onPress={() => recheck.mutate()}
          testID="button-recheck"
        />
      ) : (
        <Button
          label={t('accounts:openAccounts')}
          variant="secondary"
          onPress={() => router.dismissTo('/accounts')}
        />
      )}
    </EmptyState>
  );
}

export function ResetScreen(): ReactNode {
  const { t } = useTranslation('queue');
  const accounts = useAccounts();
  const entries = useQueueEntries();
  const [request, setRequest] = useState<ResetRequest | null>(null);

  function renderQueue(): ReactNode {
    if (!accounts || !entries) return <RowsSkeleton rowCount={2} />;
    if (entries.length === 0) return <EmptyQueue accounts={accounts} />;
    return <QueueOverview accounts={accounts} entries={entries} onReset={setRequest} />;
  }

  return (
    <ScrollScreen testID="reset-screen" header={<Header title={t('reset.title')} />}>
      {renderQueue()}
      <ReceiptList />
      <ResetConfirmSheet request={request} onClose={() => setRequest(null)} />
    </ScrollScreen>
  );
}
