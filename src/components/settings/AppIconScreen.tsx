import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useGate } from '@/hooks/useGate';
import { applyAppIcon, isRestartRequired } from '@/services/appIcon';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { APP_ICON_IMAGES } from '@/theme/appIconImages';
import { APP_ICON_IDS, type AppIconId } from '@/theme/appIcons';
import { LockedScreen } from '../premium/LockedScreen';
import { ReadOnlyNotice } from '../premium/ReadOnlyNotice';
import { PressableCard } from '../primitives/Card';
import { ConfirmSheet } from '../primitives/ConfirmSheet';
import { Header } from '../primitives/Header';
import { Icon } from '../primitives/Icon';
import { ScrollScreen } from '../primitives/Screen';
import { Text } from '../primitives/Text';

interface AppIconOptionProps {
  iconId: AppIconId;
  checked: boolean;
  isLocked: boolean;
  onPress(): void;
}

function AppIconOption({ iconId, checked, isLocked, onPress }: AppIconOptionProps): ReactNode {
  const { t } = useTranslation(['appIcon', 'common']);
  const { colors } = useTheme();
  const name = t(`names.${iconId}`);
  const uncheckedIcon = isLocked ? 'lock-closed' : 'ellipse-outline';

  return (
    <PressableCard
      role="radio"
      label={isLocked ? `${name}, ${t('common:premium')}` : name}
      checked={checked}
      onPress={onPress}
      style={[styles.option, checked && { borderColor: colors.accentText }]}
    >
      <Image
        source={APP_ICON_IMAGES[iconId]}
        accessibilityLabel=""
        style={[styles.image, { borderColor: colors.border }]}
      />
      <Text variant="rowTitle" style={styles.name}>
        {name}
      </Text>
      <Icon
        name={checked ? 'checkmark-circle' : uncheckedIcon}
        size={22}
        color={checked ? 'accentText' : 'muted'}
      />
    </PressableCard>
  );
}

export function AppIconScreen(): ReactNode {
  const { t } = useTranslation('appIcon');
  const gate = useGate('appIcons');
  const activeIconId = useSettingsStore((state) => state.appIcon);
  const [confirmation, setConfirmation] = useState({ iconId: activeIconId, visible: false });

  // After expiry the active icon stays, and the default one can still be restored.
  const isLocked = (iconId: AppIconId): boolean =>
    !gate.canEdit && iconId !== 'default' && iconId !== activeIconId;

  const changeIcon = (iconId: AppIconId): void => {
    applyAppIcon(iconId).then(
      () => updateSettings({ appIcon: iconId }),
      () => showToast({ message: t('failed'), tone: 'error' }),
    );
  };

  const selectIcon = (iconId: AppIconId): void => {
    if (iconId === activeIconId) return;
    if (isLocked(iconId)) gate.openPremium();
    else if (isRestartRequired()) showToast({ message: t('restartRequired') });
    else if (Platform.OS === 'android') setConfirmation({ iconId, visible: true });
    else changeIcon(iconId);
  };

  if (!gate.canView) return <LockedScreen feature="appIcons" />;
  return (
    <ScrollScreen testID="app-icon-screen" header={<Header title={t('title')} />}>
      <ReadOnlyNotice feature="appIcons" />
      <View role="radiogroup" aria-label={t('title')} style={styles.options}>
        {APP_ICON_IDS.map((iconId) => (
          <AppIconOption
            key={iconId}
            iconId={iconId}
            checked={iconId === activeIconId}
            isLocked={isLocked(iconId)}
            onPress={() => selectIcon(iconId)}
          />
        ))}
        <Text variant="caption" color="muted" style={styles.hint}>
          {t(Platform.OS === 'web' ? 'browserHint' : 'hint')}
        </Text>
      </View>
      <ConfirmSheet
        visible={confirmation.visible}
        title={t('confirm.title', { name: t(`names.${confirmation.iconId}`) })}
        message={t('confirm.message')}
        confirmLabel={t('confirm.action')}
        onClose={() => setConfirmation({ ...confirmation, visible: false })}
        onConfirm={() => changeIcon(confirmation.iconId)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    padding: SPACE.md,
    paddingRight: SPACE.lg,
    borderWidth: 1.5,
  },
  image: { width: 56, height: 56, borderRadius: RADIUS.input, borderWidth: 1 },
  name: { flex: 1 },
  hint: { paddingHorizontal: SPACE.xs },
});
