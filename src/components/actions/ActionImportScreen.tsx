import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useGate } from '@/hooks/useGate';
import { SPACE } from '@/theme';
import { LockedScreen } from '../premium/LockedScreen';
import { Button } from '../primitives/Button';
import { Header } from '../primitives/Header';
import { Notice } from '../primitives/Notice';
import { ScrollScreen } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { TextField } from '../primitives/TextField';
import { ImportPreview } from './ImportPreview';
import { useActionImport } from './useActionImport';

export function ActionImportScreen(): ReactNode {
  const { t } = useTranslation('actions', { keyPrefix: 'import' });
  const gate = useGate('urlActions');
  const [typedUrl, setTypedUrl] = useState('');
  const { loadEntries, sourceKind, isLoading, entries, errorMessage } = useActionImport();
  if (!gate.canEdit) return <LockedScreen feature="urlActions" />;

  function loadLink(): void {
    Keyboard.dismiss();
    loadEntries({ kind: 'link', typedUrl });
  }

  return (
    <ScrollScreen testID="action-import-screen" header={<Header title={t('title')} />}>
      <Text color="muted">{t('about')}</Text>
      <TextField
        label={t('link')}
        placeholder={t('linkPlaceholder')}
        value={typedUrl}
        onChangeText={setTypedUrl}
        onSubmitEditing={loadLink}
        error={sourceKind === 'link' ? errorMessage : undefined}
        inputMode="url"
        enterKeyHint="go"
      />
      <View style={styles.buttons}>
        <Button
          label={t('load')}
          variant={entries ? 'secondary' : 'primary'}
          loading={isLoading && sourceKind === 'link'}
          onPress={loadLink}
          style={styles.button}
        />
        <Button
          label={t('chooseFile')}
          variant="secondary"
          onPress={() => loadEntries({ kind: 'file' })}
          style={styles.button}
        />
      </View>
      {sourceKind === 'file' && errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {entries && <ImportPreview entries={entries} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
