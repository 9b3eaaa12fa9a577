import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { APP_ICON_IMAGES } from '@/theme/appIconImages';
import { Header } from '../primitives/Header';
import { RowGroup } from '../primitives/RowGroup';
import { ValueRow } from '../primitives/Rows';
import { ScrollScreen } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { RouteRow } from './SettingRows';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'privacy']);
  return (
    <ScrollScreen testID="about-screen" header={<Header title={t('about.title')} />}>
      <View style={styles.identity}>
        <Image source={APP_ICON_IMAGES.default} accessibilityLabel="" style={styles.icon} />
        <Text variant="screenTitle">{t('about.name')}</Text>
        <Text color="muted" align="center">
          {t('about.tagline')}
        </Text>
      </View>
      <RowGroup>
        <ValueRow icon="pricetag" label={t('about.version')} value={Constants.expoConfig?.version} />
        <RouteRow href="/settings/privacy" icon="shield-checkmark" label={t('privacy:title')} />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
  icon: { width: 76, height: 76 },
});
