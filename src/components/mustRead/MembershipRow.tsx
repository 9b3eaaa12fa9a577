import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/primitives/Icon';
import { Text } from '@/components/primitives/Text';
import { SelectablePressable } from '@/components/selection/SelectablePressable';
import type { MembershipEntry } from '@/domain/mustReadMembership';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { MustReadMark } from './MustReadMark';

interface MembershipRowProps {
  entry: MembershipEntry;
  accountName: string | undefined;
  flaggedFolderName: string | undefined;
  isChecked: boolean;
  onToggleChecked(entry: MembershipEntry): void;
  onToggleMembership(entry: MembershipEntry): void;
}

export function MembershipRow({
  entry,
  accountName,
  flaggedFolderName,
  isChecked,
  onToggleChecked,
  onToggleMembership,
}: MembershipRowProps): ReactNode {
  const { t } = useTranslation(['mustRead', 'sources']);
  const { colors } = useTheme();
  const { key, kind, name, isMustRead, reason } = entry;
  const explanation =
    reason !== 'none' && t(`manage.reason.${kind}.${reason}`, { folder: flaggedFolderName });
  const spokenParts = [
    name,
    kind === 'folder' && t('sources:folder'),
    isMustRead && t('title'),
    explanation,
    accountName,
  ];

  return (
    <SelectablePressable
      selectionKey={key}
      testID={`membership-${key}`}
      role="checkbox"
      checked={isChecked}
      label={spokenParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'toggleMustRead', label: t(isMustRead ? 'remove' : 'add') }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'toggleMustRead' && onToggleMembership(entry)
      }
      onPress={() => onToggleChecked(entry)}
      getCommands={() => ({
        pageDown: () => onToggleChecked(entry),
        toggleMustRead: () => onToggleMembership(entry),
      })}
      radius={RADIUS.input}
      style={[
        styles.row,
        { backgroundColor: isChecked ? colors.accentTint : colors.card, borderColor: colors.border },
      ]}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={22}
        color={isChecked ? 'accentText' : 'muted'}
      />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          {kind === 'folder' && <Icon name="folder" size={15} color="muted" />}
          <Text variant="rowTitle" numberOfLines={2} style={styles.texts}>
            {name}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {[explanation, accountName].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {isMustRead && <MustReadMark size={18} />}
    </SelectablePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginBottom: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
  },
  texts: { flex: 1, minWidth: 0 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
