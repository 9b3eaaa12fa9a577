import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Pressable } from '@/components/primitives/Pressable';
import { Text } from '@/components/primitives/Text';
import type { Account } from '@/domain/accounts';
import { useAccountStatus } from '@/hooks/useAccountStatus';
import { getServiceName } from '@/locales/accountName';
import { describeFailure } from '@/locales/describeError';
import { RADIUS, SPACE } from '@/theme';
import { AccountHeading, describeIdentity } from './AccountHeading';
import { AccountStatus } from './AccountStatus';
import { SignInAgainButton } from './SignInAgainButton';

export function AccountCard({ account }: { account: Account }): ReactNode {
  const { state, text } = useAccountStatus(account);
  const identity = describeIdentity(account);
  const cause = state === 'failed' && account.lastFailure ? describeFailure(account.lastFailure) : null;

  return (
    <Card style={styles.card} testID={`account-card-${account.id}`}>
      <Pressable
        label={[getServiceName(account.service), identity, text, cause].filter(Boolean).join(', ')}
        onPress={() => router.navigate(`/account/${account.id}`)}
        style={styles.summary}
      >
        <AccountHeading service={account.service} subtitle={identity}>
          <Icon name="chevron-forward" size={16} color="muted" />
        </AccountHeading>
        <AccountStatus account={account} />
        {cause ? (
          <Text variant="caption" color="muted">
            {cause}
          </Text>
        ) : null}
      </Pressable>
      <SignInAgainButton account={account} style={styles.action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.card },
  action: { marginHorizontal: SPACE.lg, marginBottom: SPACE.lg },
});
