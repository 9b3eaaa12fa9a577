import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupTitle, RowGroup } from '@/components/primitives/RowGroup';
import { ActionRow } from '@/components/primitives/Rows';
import { Text } from '@/components/primitives/Text';
import type { Account } from '@/domain/accounts';
import { groupBy } from '@/domain/collections';
import { selectFailedEntries, summarizeQueue, type QueueEntry } from '@/domain/queueSummary';
import { getAccountName } from '@/locales/accountName';
import { describeCounts } from '@/locales/describeChanges';
import { formatNumber } from '@/locales/format';
import { SPACE } from '@/theme';
import { AccountQueueCard } from './AccountQueueCard';
import type { ResetRequest } from './ResetConfirmSheet';

interface QueueOverviewProps {
  accounts: readonly Account[];
  entries: readonly QueueEntry[];
  onReset(request: ResetRequest): void;
}

/** Sums up a non-empty queue, and offers the three reset scopes. */
export function QueueOverview({ accounts, entries, onReset }: QueueOverviewProps): ReactNode {
  const { t } = useTranslation('queue');
  const { itemCount, counts } = summarizeQueue(entries);
  const entriesByAccountId = groupBy(entries, (entry) => entry.accountId);
  const failedEntries = selectFailedEntries(entries);
  const hasFailedEntries = failedEntries.length > 0;

  return (
    <>
      <View accessible style={styles.total}>
        <Text variant="figure" testID="pending-total">
          {formatNumber(itemCount)}
        </Text>
        <Text variant="section">{t('reset.total', { count: itemCount })}</Text>
        <Text color="muted">{t('reset.explanation')}</Text>
      </View>
      <View style={styles.cards}>
        <GroupTitle>{t('reset.byAccount')}</GroupTitle>
        {accounts.map((account) => {
          const accountEntries = entriesByAccountId.get(account.id);
          return (
            accountEntries && (
              <AccountQueueCard
                key={account.id}
                account={account}
                name={getAccountName(account, accounts)}
                entries={accountEntries}
                onReset={onReset}
              />
            )
          );
        })}
      </View>
      <RowGroup footer={t('reset.untouched')}>
        <ActionRow
          icon="warning"
          tone="warning"
          label={t('reset.failed')}
          hint={
            hasFailedEntries ? describeCounts(summarizeQueue(failedEntries).counts) : t('reset.noneFailed')
          }
          disabled={!hasFailedEntries}
          onPress={() => onReset({ title: t('reset.failedTitle'), entries: failedEntries })}
          testID="button-reset-failed"
        />
        <ActionRow
          isDestructive
          icon="arrow-undo"
          label={t('reset.everything')}
          hint={describeCounts(counts)}
          onPress={() => onReset({ title: t('reset.everythingTitle'), entries })}
          testID="button-reset-everything"
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  total: { gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  cards: { gap: SPACE.sm },
});
