import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccountChips } from '@/components/accounts/AccountChips';
import { Card } from '@/components/primitives/Card';
import { Notice } from '@/components/primitives/Notice';
import { RowGroup } from '@/components/primitives/RowGroup';
import { ActionRow } from '@/components/primitives/Rows';
import type { Account } from '@/domain/accounts';
import type { Tree } from '@/domain/tree';
import { useImportOpml } from '@/hooks/useOpml';
import { useQueueEntries } from '@/hooks/useQueue';
import { getAccountName } from '@/locales/accountName';
import { describeError } from '@/locales/describeError';
import { useImportStore } from '@/stores/importStore';
import { SPACE } from '@/theme';
import { ImportReport } from './ImportReport';
import { ProgressLine } from './ProgressLine';

interface ImportSectionProps {
  accounts: readonly Account[];
  defaultAccount: Account;
  tree: Tree;
}

function ImportStatus({ accounts, tree }: Omit<ImportSectionProps, 'defaultAccount'>): ReactNode {
  const { t } = useTranslation('opml');
  const state = useImportStore();
  const queue = useQueueEntries();

  if (state.status === 'idle') return null;
  if (state.status === 'failed')
    return <Notice tone="danger" title={t('import.failed')} message={describeError(state.error)} />;
  if (state.status === 'running') {
    return (
      <Card>
        <ProgressLine label={t('import.progress', { ...state.progress })} progress={state.progress} />
      </Card>
    );
  }
  const account = accounts.find(({ id }) => id === state.result.accountId);
  if (!account || !queue) return null;
  return (
    <ImportReport
      result={state.result}
      account={account}
      accountName={getAccountName(account, accounts)}
      feeds={tree.feeds}
      queue={queue}
    />
  );
}

export function ImportSection({ accounts, defaultAccount, tree }: ImportSectionProps): ReactNode {
  const { t } = useTranslation('opml');
  const [selectedId, setSelectedId] = useState(defaultAccount.id);
  const isRunning = useImportStore((state) => state.status === 'running');
  const importOpml = useImportOpml();
  const account = accounts.find(({ id }) => id === selectedId) ?? defaultAccount;

  return (
    <>
      <RowGroup title={t('import.heading')} footer={t('import.footer')}>
        {accounts.length > 1 && (
          <View style={styles.accounts}>
            <AccountChips
              label={t('import.account')}
              accounts={accounts}
              selectedId={account.id}
              onSelect={setSelectedId}
            />
          </View>
        )}
        <ActionRow
          icon="document-attach"
          label={t('import.action')}
          hint={t('import.hint', { account: getAccountName(account, accounts) })}
          disabled={isRunning}
          onPress={() => importOpml(account.id)}
          testID="button-import"
        />
      </RowGroup>
      <ImportStatus accounts={accounts} tree={tree} />
    </>
  );
}

const styles = StyleSheet.create({
  accounts: { padding: SPACE.md, paddingBottom: SPACE.sm },
});
