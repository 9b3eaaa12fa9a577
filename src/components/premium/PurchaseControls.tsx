import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePurchase } from '@/hooks/usePurchase';
import type { Billing } from '@/services/billing';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';

interface PurchaseControlsProps {
  billing: Billing;
  status: 'free' | 'expired';
}

export function PurchaseControls({ billing, status }: PurchaseControlsProps): ReactNode {
  const { t } = useTranslation('premium');
  const { mutate, variables: operation, isPending, isError, isSuccess } = usePurchase(billing);
  const isPurchasing = isPending && operation === 'purchase';
  const isRestoring = isPending && operation === 'restore';

  return (
    <>
      {isError && <Notice tone="danger" message={t('storeFailed')} />}
      {isSuccess && operation === 'restore' && <Notice tone="warning" message={t('nothingToRestore')} />}
      <Button
        label={t(`purchase.${status}`)}
        loading={isPurchasing}
        disabled={isRestoring}
        onPress={() => mutate('purchase')}
        testID="button-purchase"
      />
      <Button
        label={t('restore')}
        variant="plain"
        size="small"
        loading={isRestoring}
        disabled={isPurchasing}
        onPress={() => mutate('restore')}
        testID="button-restore"
      />
    </>
  );
}
