import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCommands } from '@/hooks/useCommands';
import { useGate } from '@/hooks/useGate';
import { playHaptic } from '@/services/haptics';
import { RADIUS, useTheme } from '@/theme';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';

/** The tab bar's raised "+". */
export function AddFeedButton({ hasAccount }: { hasAccount: boolean }): ReactNode {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const gate = useGate('addFeed');
  const openAddFeed = (): void => gate.requireEdit(() => router.navigate('/subscribe'));
  useCommands({ addFeed: hasAccount ? openAddFeed : undefined });

  return (
    <Pressable
      label={t('addFeed')}
      hint={hasAccount ? undefined : t('addFeedDisabledHint')}
      disabled={!hasAccount}
      testID="button-add-feed"
      onPress={() => {
        playHaptic('impact');
        openAddFeed();
      }}
      style={[
        styles.button,
        { borderColor: colors.surface, backgroundColor: hasAccount ? colors.accent : colors.border },
        hasAccount && { boxShadow: `0 4px 14px ${colors.accent}66` },
      ]}
      pressedStyle={{ backgroundColor: colors.accentStrong }}
    >
      <Icon name="add" size={30} color={hasAccount ? 'onAccent' : 'muted'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: -20,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 58,
    height: 58,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    opacity: 1,
  },
});
