import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';

const MAX_BADGE_COUNT = 99;
/** Five slots share the bar's width. iOS shows the large content viewer on a long press instead. */
const MAX_FONT_SCALE = 1.2;

export interface TabBadge {
  count: number;
  /** The count in words, for screen readers. */
  label: string;
  tone: 'accent' | 'danger';
}

interface TabButtonProps {
  title: string;
  icon: 'albums' | 'flash' | 'person-circle' | 'settings';
  badge?: TabBadge;
  isActive: boolean;
  onPress(): void;
  testID: string;
}

export function TabButton({ title, icon, badge, isActive, onPress, testID }: TabButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = isActive ? 'accentText' : 'muted';
  const hasBadge = badge !== undefined && badge.count > 0;

  return (
    <Pressable
      // VoiceOver has no trait for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      label={hasBadge ? `${title}, ${badge.label}` : title}
      selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      testID={testID}
      style={styles.tab}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      {hasBadge && (
        <View style={[styles.badge, { backgroundColor: colors[badge.tone], borderColor: colors.surface }]}>
          <Text
            variant="badge"
            color={badge.tone === 'accent' ? 'onAccent' : 'onStatus'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {badge.count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge.count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    minHeight: 60,
    borderRadius: RADIUS.tile,
  },
  badge: {
    position: 'absolute',
    top: SPACE.xs,
    left: '52%',
    alignItems: 'center',
    minWidth: 19,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 2,
  },
});
