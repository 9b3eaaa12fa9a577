import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AccountHeading, describeIdentity } from '@/components/accounts/AccountHeading';
import { AccountStatus } from '@/components/accounts/AccountStatus';
import { SignInAgainButton } from '@/components/accounts/SignInAgainButton';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Text } from '@/components/primitives/Text';
import type { Account } from '@/domain/accounts';
import { isFailed } from '@/domain/queueRules';
import { summarizeQueue, type QueueEntry } from '@/domain/queueSummary';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { describeSummary } from '@/locales/describeChanges';
import { SPACE } from '@/theme';
import type { ResetRequest } from './ResetConfirmSheet';

interface AccountQueueCardProps {
  account: Account;
  name: string;
  entries: readonly QueueEntry[];
  onReset(request: ResetRequest): void;
}

export function AccountQueueCard({ account, name, entries, onReset }: AccountQueueCardProps): ReactNode {
  const { t } = useTranslation('queue');
  const now = useCurrentTime();
  const failedCount = summarizeQueue(entries.filter(isFailed)).itemCount;

  return (
    <Card style={styles.card} testID={`queue-card-${account.id}`}>
      <View accessible style={styles.summary}>
        <AccountHeading service={account.service} subtitle={describeIdentity(account)}>
          {failedCount > 0 && <Badge value={t('reset.failedBadge', { count: failedCount })} tone="danger" />}
        </AccountHeading>
        <Text>{describeSummary(summarizeQueue(entries), now)}</Text>
        <AccountStatus account={account} />
      </View>
      <SignInAgainButton account={account} />
      <Button
        label={t('reset.account', { account: name })}
        variant="neutral"
        size="small"
        onPress={() => onReset({ title: t('reset.accountTitle', { account: name }), entries })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  summary: { gap: SPACE.sm, paddingBottom: SPACE.xs },
});
