import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/primitives/Button';
import { FormSheet } from '@/components/primitives/FormSheet';
import { Notice } from '@/components/primitives/Notice';
import type { SheetProps } from '@/components/primitives/Sheet';
import { getRowAccountId, getRowName, type FeedRow, type FolderRow } from '@/domain/sourceRows';
import type { FolderChoice } from '@/domain/sourceTree';
import { useTreeEdit } from '@/hooks/useTreeEdit';
import { describeError } from '@/locales/describeError';
import { FolderPicker } from './FolderPicker';

export function MoveSheet({
  row,
  ...props
}: { row: FeedRow | FolderRow } & Pick<SheetProps, 'visible' | 'onClose'>): ReactNode {
  const { t } = useTranslation('management');
  const currentFolderId = row.kind === 'feed' ? row.folderId : row.branch.folder.parentId;
  const folderCount = row.kind === 'feed' ? row.feed.folderIds.length : 1;
  const [destination, setDestination] = useState<FolderChoice>({
    kind: 'existing',
    folderId: currentFolderId,
  });
  const [error, setError] = useState<string>();
  const edit = useTreeEdit({ onSuccess: props.onClose, onError: (cause) => setError(describeError(cause)) });

  function submitMove(): void {
    if (edit.isPending || edit.isSuccess) return;
    if (destination.kind === 'existing' && destination.folderId === currentFolderId) return props.onClose();
    edit.mutate({ kind: 'move', row, destination });
  }

  return (
    <FormSheet
      {...props}
      testID="move-sheet"
      title={t(`move.${row.kind}`)}
      subtitle={getRowName(row)}
      isDirty={destination.kind === 'new' && destination.name.trim() !== ''}
      footer={
        <>
          {error && destination.kind === 'existing' ? <Notice tone="danger" message={error} /> : null}
          <Button label={t('move.action')} loading={edit.isPending} onPress={submitMove} />
        </>
      }
    >
      {folderCount > 1 && <Notice message={t('move.severalFolders', { count: folderCount })} />}
      <FolderPicker
        accountId={getRowAccountId(row)}
        excludedFolderId={row.kind === 'folder' ? row.branch.folder.id : undefined}
        value={destination}
        error={error}
        onChange={(choice) => {
          setDestination(choice);
          setError(undefined);
        }}
        onSubmit={submitMove}
      />
    </FormSheet>
  );
}
