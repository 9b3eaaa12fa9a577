import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Header } from '@/components/primitives/Header';
import { RowGroup } from '@/components/primitives/RowGroup';
import { ActionRow } from '@/components/primitives/Rows';
import { ScrollScreen } from '@/components/primitives/Screen';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import type { Account } from '@/domain/accounts';
import type { Tree } from '@/domain/tree';
import { useFeedAccounts } from '@/hooks/useAccounts';
import { exportOpml } from '@/hooks/useOpml';
import { useTree } from '@/hooks/useTree';
import { getAccountName } from '@/locales/accountName';
import { ImportSection } from './ImportSection';

function ExportRow({
  label,
  tree,
  accounts,
}: {
  label: string;
  tree: Tree;
  accounts: readonly Account[];
}): ReactNode {
  const { t } = useTranslation('opml');
  const count = tree.feeds.filter((feed) => accounts.some(({ id }) => id === feed.accountId)).length;
  return (
    <ActionRow
      icon="share"
      label={label}
      hint={t('export.feedCount', { count })}
      disabled={count === 0}
      onPress={() => exportOpml(tree, accounts)}
    />
  );
}

/** `accountId` preselects the import's target. */
export function OpmlScreen({ accountId }: { accountId?: number }): ReactNode {
  const { t } = useTranslation(['opml', 'accounts']);
  const accounts = useFeedAccounts();
  const tree = useTree();

  function renderContent(): ReactNode {
    if (!accounts || !tree) return <RowsSkeleton rowCount={2} />;
    const defaultAccount = accounts.find(({ id }) => id === accountId) ?? accounts[0];
    if (!defaultAccount) {
      const action = { label: t('accounts:add'), onPress: () => router.navigate('/account/add') };
      return (
        <EmptyState
          icon="swap-vertical"
          title={t('noAccountTitle')}
          message={t('noAccountMessage')}
          action={action}
        />
      );
    }
    return (
      <>
        <ImportSection accounts={accounts} defaultAccount={defaultAccount} tree={tree} />
        <RowGroup title={t('export.heading')} footer={t('export.footer')}>
          {accounts.length > 1 && <ExportRow label={t('export.all')} tree={tree} accounts={accounts} />}
          {accounts.map((account) => (
            <ExportRow
              key={account.id}
              label={t('export.account', { account: getAccountName(account, accounts) })}
              tree={tree}
              accounts={[account]}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <ScrollScreen testID="opml-screen" header={<Header title={t('title')} />}>
      {renderContent()}
    </ScrollScreen>
  );
}
