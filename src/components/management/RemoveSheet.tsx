import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/primitives/ConfirmSheet';
import type { SheetProps } from '@/components/primitives/Sheet';
import { getRowName, type FeedRow, type FolderRow } from '@/domain/sourceRows';
import { useTreeEdit } from '@/hooks/useTreeEdit';

/** Asks before unsubscribing from a feed or deleting a folder. */
export function RemoveSheet({
  row,
  ...props
}: { row: FeedRow | FolderRow } & Pick<SheetProps, 'visible' | 'onClose'>): ReactNode {
  const { t } = useTranslation('management');
  const edit = useTreeEdit();
  return (
    <ConfirmSheet
      {...props}
      isDestructive
      title={t(`remove.${row.kind}.title`, { name: getRowName(row) })}
      message={t(`remove.${row.kind}.message`)}
      confirmLabel={t(`remove.${row.kind}.action`)}
      onConfirm={() => edit.mutate({ kind: 'remove', row })}
    />
  );
}
