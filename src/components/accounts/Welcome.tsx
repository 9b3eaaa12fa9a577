import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { useAddLocalAccount } from '@/hooks/useAccountActions';
import { useWindowClass } from '@/hooks/useWindowClass';
import { SPACE } from '@/theme';
import { WelcomeIllustration } from './WelcomeIllustration';

/** The empty state of Accounts, which a fresh install opens on. */
export function Welcome(): ReactNode {
  const { t } = useTranslation('accounts');
  const addLocalAccount = useAddLocalAccount(() => router.navigate('/'));
  const { isShort } = useWindowClass();
  return (
    <View style={styles.container}>
      {!isShort && <WelcomeIllustration />}
      <View style={styles.group}>
        <Text role="heading" variant="sheetTitle" align="center">
          {t('welcome.title')}
        </Text>
        <Text variant="rowTitle" weight="regular" color="muted" align="center">
          {t('welcome.message')}
        </Text>
      </View>
      <View style={styles.group}>
        <Button
          label={t('add')}
          onPress={() => router.navigate('/account/add')}
          testID="button-add-account"
        />
        <Button
          label={t('welcome.local')}
          variant="plain"
          onPress={addLocalAccount}
          testID="button-start-local"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    width: '100%',
    maxWidth: 320,
  },
  group: { gap: SPACE.sm },
});
