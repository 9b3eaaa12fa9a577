import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/primitives/Button';
import { ConfirmSheet } from '@/components/primitives/ConfirmSheet';
import { Notice } from '@/components/primitives/Notice';
import type { Account } from '@/domain/accounts';
import { useRemoveAccount } from '@/hooks/useAccountActions';
import { useAccounts } from '@/hooks/useAccounts';
import { useAccountQueue } from '@/hooks/useAccountStatus';
import { getAccountName, getServiceName } from '@/locales/accountName';
import { describeCounts } from '@/locales/describeChanges';

export function RemoveAccountButton({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation('accounts');
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getAccountName(account, useAccounts() ?? []);
  const queue = useAccountQueue(account.id);
  const removal = useRemoveAccount(account, name);

  return (
    <>
      <Button
        label={t('remove.action')}
        variant="dangerSecondary"
        loading={removal.isPending}
        onPress={() => setIsConfirming(true)}
        testID="button-remove-account"
      />
      <ConfirmSheet
        isDestructive
        visible={isConfirming}
        title={t('remove.title', { account: name })}
        message={
          account.service === 'local'
            ? t('remove.local')
            : t('remove.synced', { service: getServiceName(account.service) })
        }
        confirmLabel={t('remove.action')}
        onConfirm={() => removal.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        {queue.itemCount > 0 && (
          <Notice tone="danger" title={t('remove.unsentTitle')} message={describeCounts(queue.counts)} />
        )}
      </ConfirmSheet>
    </>
  );
}
