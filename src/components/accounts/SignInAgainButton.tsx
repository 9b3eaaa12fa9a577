import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/primitives/Button';
import type { Account } from '@/domain/accounts';
import { openSignInAgain } from '@/services/accountRoutes';

/** Renders nothing unless the account's status is `authFailed`. */
export function SignInAgainButton({
  account,
  style,
}: {
  account: Account;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation('accounts');
  if (account.status !== 'authFailed') return null;
  return (
    <Button
      label={t('signInAgain')}
      variant="secondary"
      size="small"
      onPress={() => openSignInAgain(account)}
      style={style}
    />
  );
}
