import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { RowGroup } from '@/components/primitives/RowGroup';
import { Text } from '@/components/primitives/Text';
import type { ResetReceipt } from '@/db/resetReceipts';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { countReceiptItems, useReceipts, useRestoreReceipt } from '@/hooks/useReset';
import { describeCounts } from '@/locales/describeChanges';
import { formatAge, formatDate } from '@/locales/format';
import { SPACE } from '@/theme';

function ReceiptRow({ receipt }: { receipt: ResetReceipt }): ReactNode {
  const { t } = useTranslation('queue');
  const restoration = useRestoreReceipt();
  const age = formatAge(receipt.createdAt, 'long', useCurrentTime());
  const counts = describeCounts(receipt.counts);
  const { restoredCount, expiresAt } = receipt;

  return (
    <View style={styles.row} testID={`receipt-row-${receipt.id}`}>
      <View accessible style={styles.texts}>
        <Text variant="rowTitle">{counts}</Text>
        <Text variant="caption" color="muted">
          {t('receipt.when', { age })}
        </Text>
        <Text variant="caption" color={restoredCount ? 'success' : 'muted'}>
          {restoredCount === null
            ? t('receipt.until', { date: formatDate(expiresAt) })
            : t('receipt.restored', { restoredCount, totalCount: countReceiptItems(receipt) })}
        </Text>
      </View>
      {restoredCount === null && (
        <Button
          label={t('receipt.restoreLabel', { counts })}
          title={t('receipt.restore')}
          variant="secondary"
          size="small"
          loading={restoration.isPending}
          onPress={() => restoration.mutate(receipt)}
        />
      )}
    </View>
  );
}

export function ReceiptList(): ReactNode {
  const { t } = useTranslation('queue');
  const receipts = useReceipts();
  if (receipts.length === 0) return null;
  return (
    <RowGroup title={t('receipt.heading')} footer={t('receipt.footer')}>
      {receipts.map((receipt) => (
        <ReceiptRow key={receipt.id} receipt={receipt} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.lg },
  texts: { flex: 1, gap: SPACE.xxs },
});
