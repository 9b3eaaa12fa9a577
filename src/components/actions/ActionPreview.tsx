import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildActionUrl, buildEmail, type ShareActionContent } from '@/domain/shareTemplates';
import { SPACE } from '@/theme';
import { RowGroup } from '../primitives/RowGroup';
import { Text } from '../primitives/Text';

const SAMPLE_URL = 'https://example.com/tides';

/** Shows what the action being edited would produce for a sample article. */
export function ActionPreview({ control }: { control: Control<ShareActionContent> }): ReactNode {
  const { t } = useTranslation('actions');
  const [kind, subject, template] = useWatch({ control, name: ['kind', 'subject', 'template'] });
  if (template.trim() === '') return null;

  const link = { url: SAMPLE_URL, title: t('form.sampleTitle') };
  const preview =
    kind === 'url'
      ? { subject: '', body: buildActionUrl(template.trim(), link) }
      : buildEmail({ subject, template }, link);

  return (
    <RowGroup title={t('form.preview')}>
      <View accessible testID="action-preview" style={styles.preview}>
        {preview.subject ? <Text variant="rowTitle">{preview.subject}</Text> : null}
        <Text color="muted">{preview.body}</Text>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACE.xs, padding: SPACE.lg },
});
