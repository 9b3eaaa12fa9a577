import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { COMMAND_GROUPS, COMMAND_IDS, COMMANDS, type CommandId } from '@/domain/commands';
import { RADIUS, SIZE, SPACE, useTheme } from '@/theme';
import { Header } from '../primitives/Header';
import { RowGroup } from '../primitives/RowGroup';
import { Text } from '../primitives/Text';
import { DocumentScreen } from './DocumentScreen';

function ShortcutRow({ id }: { id: CommandId }): ReactNode {
  const { t } = useTranslation('keyboard');
  const { colors } = useTheme();
  const keyNames: Record<string, string> = t('keys', { returnObjects: true });
  const description = t(`commands.${id}`);
  const shortcuts = COMMANDS[id].shortcuts.map((shortcut) =>
    shortcut.replace(/\w+/g, (key) => keyNames[key] ?? key.toUpperCase()),
  );

  return (
    <View
      accessible
      role="group"
      aria-label={`${description}: ${shortcuts.join(t('alternativeSeparator'))}`}
      style={styles.row}
    >
      <Text style={styles.description}>{description}</Text>
      {shortcuts.map((shortcut) => (
        <View
          key={shortcut}
          style={[styles.key, { backgroundColor: colors.inset, borderColor: colors.border }]}
        >
          <Text variant="label">{shortcut}</Text>
        </View>
      ))}
    </View>
  );
}

export function KeyboardHelpScreen(): ReactNode {
  const { t } = useTranslation('keyboard');
  return (
    <DocumentScreen testID="keyboard-screen" header={<Header title={t('title')} />}>
      <Text color="muted">{t(Platform.OS === 'ios' ? 'iosHint' : 'hint')}</Text>
      {COMMAND_GROUPS.map((group) => (
        <RowGroup key={group} title={t(`groups.${group}`)}>
          {COMMAND_IDS.filter((id) => COMMANDS[id].group === group).map((id) => (
            <ShortcutRow key={id} id={id} />
          ))}
        </RowGroup>
      ))}
    </DocumentScreen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  description: { flex: 1 },
  key: {
    alignItems: 'center',
    minWidth: 28,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderBottomWidth: 2,
  },
});
