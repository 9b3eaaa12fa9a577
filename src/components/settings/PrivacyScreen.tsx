import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { Header } from '../primitives/Header';
import { Notice } from '../primitives/Notice';
import { Text } from '../primitives/Text';
import { DocumentScreen } from './DocumentScreen';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('privacy');
  return (
    <DocumentScreen testID="privacy-screen" header={<Header title={t('title')} />}>
      <Notice icon="shield-checkmark" message={t('summary')} />
      {t('sections', { returnObjects: true }).map(({ title, body }) => (
        <View key={title} style={styles.section}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text selectable>{body}</Text>
        </View>
      ))}
    </DocumentScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
});
