import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SignInAgainButton } from '@/components/accounts/SignInAgainButton';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Text } from '@/components/primitives/Text';
import type { Account } from '@/domain/accounts';
import { isSetAside } from '@/domain/queueRules';
import { summarizeQueue, type QueueEntry, type SyncIssue } from '@/domain/queueSummary';
import { useAccounts } from '@/hooks/useAccounts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRetryChanges } from '@/hooks/useQueueActions';
import { useTree } from '@/hooks/useTree';
import { i18n } from '@/locales';
import { getAccountName } from '@/locales/accountName';
import { describeChange, describeCounts } from '@/locales/describeChanges';
import { describeFailure } from '@/locales/describeError';
import { formatAge } from '@/locales/format';
import { useNetworkStore } from '@/stores/networkStore';
import { SPACE } from '@/theme';
import type { ResetRequest } from './ResetConfirmSheet';

interface IssueCardProps {
  issue: SyncIssue;
  onDiscard(request: ResetRequest): void;
}

function getIssueState({ content, isRejected }: QueueEntry): 'unreadable' | 'rejected' | 'retrying' {
  if (content.kind === 'unreadable') return 'unreadable';
  return isRejected ? 'rejected' : 'retrying';
}

function describeNextAttempt(entry: QueueEntry, account: Account, isOnline: boolean, now: number): string {
  if (isSetAside(entry)) return i18n.t('queue:issues.next.manual');
  if (account.status === 'authFailed') return i18n.t('queue:issues.next.signIn');
  if (!isOnline) return i18n.t('queue:issues.next.online');
  const nextAttemptAt = account.pausedUntil ?? entry.nextAttemptAt ?? now;
  if (nextAttemptAt <= now) return i18n.t('queue:issues.next.now');
  return i18n.t('queue:issues.next.timed', { duration: formatAge(now, 'duration', nextAttemptAt) });
}

export function IssueCard({ issue: { entry, waiting, dependents }, onDiscard }: IssueCardProps): ReactNode {
  const { t } = useTranslation('queue');
  const now = useCurrentTime();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const accounts = useAccounts() ?? [];
  const tree = useTree();
  const retry = useRetryChanges();
  const account = accounts.find(({ id }) => id === entry.accountId);
  if (!account || !tree) return null;

  const state = getIssueState(entry);
  const change = describeChange(entry, tree.folders);
  const isSendable = state !== 'unreadable';
  const isSignedOut = account.status === 'authFailed';
  const reason = isSendable
    ? entry.lastFailure && describeFailure(entry.lastFailure)
    : t('issues.unreadableReason');
  const discardRequest = {
    title: t('issues.discardTitle'),
    subtitle: change,
    confirmLabel: t('issues.discard'),
    entries: [entry, ...dependents],
  };

  return (
    <Card style={styles.card} testID={`issue-card-${entry.id}`}>
      <View accessible style={styles.texts}>
        <View style={styles.row}>
          <Text variant="label" color="muted" style={styles.accountName}>
            {getAccountName(account, accounts)}
          </Text>
          <Badge value={t(`issues.${state}`)} tone={state === 'retrying' ? 'warning' : 'danger'} />
        </View>
        <Text variant="cardTitle" numberOfLines={4}>
          {change}
        </Text>
        {reason ? <Text>{reason}</Text> : null}
        {isSendable && (
          <Text variant="caption" color="muted">
            {t('issues.attempts', { count: entry.attempts })} ·{' '}
            {describeNextAttempt(entry, account, isOnline, now)}
          </Text>
        )}
        {waiting.length > 0 && (
          <Text variant="caption" color="muted">
            {t('issues.waiting', { counts: describeCounts(summarizeQueue(waiting).counts) })}
          </Text>
        )}
      </View>
      <View style={styles.row}>
        {isSendable && <SignInAgainButton account={account} style={styles.button} />}
        {isSendable && !isSignedOut && (
          <Button
            label={t('issues.retryLabel', { change })}
            title={t('issues.retry')}
            variant="secondary"
            size="small"
            loading={retry.isPending}
            onPress={() => retry.mutate([entry])}
            style={styles.button}
          />
        )}
        <Button
          label={t('issues.discardLabel', { change })}
          title={t('issues.discard')}
          variant="neutral"
          size="small"
          onPress={() => onDiscard(discardRequest)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  texts: { gap: SPACE.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  accountName: { flex: 1 },
  button: { flexGrow: 1, minWidth: '45%' },
});
