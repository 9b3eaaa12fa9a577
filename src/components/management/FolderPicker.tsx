import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/primitives/Chip';
import { Text } from '@/components/primitives/Text';
import { TextField } from '@/components/primitives/TextField';
import { buildAccountBranch, flattenFolders, type FolderChoice } from '@/domain/sourceTree';
import { useTree } from '@/hooks/useTree';
import { SPACE } from '@/theme';

interface FolderPickerProps {
  accountId: number;
  value: FolderChoice;
  onChange(value: FolderChoice): void;
  /** Leaves out this folder and its subfolders. */
  excludedFolderId?: number;
  /** The error of the new folder's name. */
  error?: string;
  onSubmit?(): void;
}

/** Chooses the account's root, one of its folders, or a new folder. */
export function FolderPicker({
  accountId,
  value,
  onChange,
  excludedFolderId,
  error,
  onSubmit,
}: FolderPickerProps): ReactNode {
  const { t } = useTranslation(['management', 'mustRead']);
  const tree = useTree();
  const options = useMemo(() => {
    if (!tree) return [];
    return flattenFolders(buildAccountBranch(tree, accountId), excludedFolderId).map(
      ({ folder, path, flaggedAncestor }) => ({
        folderId: folder.id,
        path,
        isInMustRead: folder.isMustRead || flaggedAncestor !== null,
      }),
    );
  }, [tree, accountId, excludedFolderId]);
  const selectedId = value.kind === 'existing' ? value.folderId : undefined;

  return (
    <View style={styles.picker}>
      <Text aria-hidden variant="label" style={styles.label}>
        {t('picker.label')}
      </Text>
      <View role="radiogroup" aria-label={t('picker.label')} style={styles.chips}>
        <Chip
          role="radio"
          icon="home-outline"
          label={t('picker.root')}
          checked={selectedId === null}
          onPress={() => onChange({ kind: 'existing', folderId: null })}
        />
        {options.map(({ folderId, path, isInMustRead }) => (
          <Chip
            key={folderId}
            role="radio"
            icon={isInMustRead ? 'flash' : 'folder-outline'}
            title={path}
            label={isInMustRead ? `${path}, ${t('mustRead:title')}` : path}
            checked={selectedId === folderId}
            onPress={() => onChange({ kind: 'existing', folderId })}
          />
        ))}
        <Chip
          role="radio"
          icon="add"
          label={t('newFolder')}
          checked={value.kind === 'new'}
          onPress={() => onChange(value.kind === 'new' ? value : { kind: 'new', name: '' })}
        />
      </View>
      {value.kind === 'new' && (
        <TextField
          autoFocus
          autoCapitalize="words"
          label={t('folderName')}
          value={value.name}
          error={error}
          onChangeText={(name) => onChange({ kind: 'new', name })}
          onSubmitEditing={onSubmit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.xs },
  label: { paddingHorizontal: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
