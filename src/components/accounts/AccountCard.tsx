import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Pressable } from '@/components/primitives/Pressable';
import { Text } from '@/components/primitives/Text';
import type { Account } from '@/domain/accounts';
import { useAccountStatus } from '@/hooks/useAccountStatus';
import { getServiceName } from '@/locales/accountName';
import { describeFailure } from '@/locales/describeError';
import { openSignInAgain } from '@/services/accountRoutes';
import { RADIUS, SPACE } from '@/theme';
import { AccountHeading, describeIdentity } from './AccountHeading';
import { AccountStatus } from './AccountStatus';

export function AccountCard({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('accounts');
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
      {account.status === 'authFailed' && (
        <Button
          label={t('signInAgain')}
          variant="secondary"
          size="small"
          onPress={() => openSignInAgain(account)}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.card },
  action: { marginHorizontal: SPACE.lg, marginBottom: SPACE.lg },
});
