import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/primitives/Button';
import { FormSheet } from '@/components/primitives/FormSheet';
import type { SheetProps } from '@/components/primitives/Sheet';
import { TextField } from '@/components/primitives/TextField';
import { getRowName, type AccountRow, type FeedRow, type FolderRow } from '@/domain/sourceRows';
import { useTreeEdit } from '@/hooks/useTreeEdit';
import { describeError } from '@/locales/describeError';
import { setRowsCollapsed, setSourcesMode } from '@/stores/sourcesLayoutStore';

export type NameTarget =
  { kind: 'rename'; row: FeedRow | FolderRow } | { kind: 'createFolder'; row: AccountRow | FolderRow };

/** Asks for the new name of a feed or folder, or for the name of a folder to create in `target.row`. */
export function NameSheet({
  target,
  ...props
}: { target: NameTarget } & Pick<SheetProps, 'visible' | 'onClose'>): ReactNode {
  const { t } = useTranslation(['management', 'common']);
  const { kind, row } = target;
  const initialName = kind === 'rename' ? getRowName(row) : '';
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();
  const edit = useTreeEdit({ onSuccess: finishEdit, onError: (cause) => setError(describeError(cause)) });
  const name = text.trim();
  const isDirty = name !== initialName;

  function finishEdit(): void {
    props.onClose();
    if (kind === 'rename') return;
    // A collapsed parent or the unread mode would hide the new, empty folder.
    setRowsCollapsed([row.key], false);
    setSourcesMode('all');
  }

  function submitName(): void {
    if (edit.isPending || edit.isSuccess) return;
    if (kind === 'rename' && !isDirty) return props.onClose();
    edit.mutate({ ...target, name });
  }

  return (
    <FormSheet
      {...props}
      testID="name-sheet"
      title={kind === 'rename' ? t(`rename.${row.kind}`) : t('newFolder')}
      subtitle={
        kind === 'createFolder' && row.kind === 'folder'
          ? t('inParent', { name: row.branch.path })
          : undefined
      }
      isDirty={isDirty}
      footer={
        <Button
          label={t(kind === 'rename' ? 'common:save' : 'create')}
          loading={edit.isPending}
          onPress={submitName}
        />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        label={t(row.kind === 'feed' ? 'feedName' : 'folderName')}
        value={text}
        error={error}
        onChangeText={(value) => {
          setText(value);
          setError(undefined);
        }}
        onSubmitEditing={submitName}
      />
    </FormSheet>
  );
}
