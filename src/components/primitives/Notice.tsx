import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { RADIUS, SPACE, TONES, useTheme, type Tone } from '@/theme';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  title?: string;
  message: string;
  /** `success`, `warning` and `danger` notices are announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
  testID?: string;
}

export function Notice({ title, message, tone = 'accent', icon, action, testID }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const isStatus = tone !== 'accent' && tone !== 'neutral';
  useAnnouncement(isStatus ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.summary}>
        <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={foreground} />
        <View accessible style={styles.texts}>
          {title ? <Text weight="semibold">{title}</Text> : null}
          <Text>{message}</Text>
        </View>
      </View>
      {action && (
        <Pressable {...action} style={styles.action}>
          <Text weight="bold" color={foreground}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.tile,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  texts: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.md, borderRadius: RADIUS.tile },
});
