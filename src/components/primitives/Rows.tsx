import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWindowClass } from '@/hooks/useWindowClass';
import { playHaptic } from '@/services/haptics';
import { RADIUS, SPACE, useTheme, type Tone } from '@/theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Pressable, type PressableProps } from './Pressable';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';

interface RowContentProps {
  label: string;
  /** A second line. */
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  /** Trailing text, such as the current choice or a count. */
  value?: string;
  badge?: string | number;
  /** Shows the Premium badge. The caller still gates `onPress`. */
  isLocked?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  testID?: string;
}

export interface RowProps extends RowContentProps, Pick<PressableProps, 'autoFocus'> {
  onPress(): void;
}

type ToggleRowProps = Omit<RowProps, 'onPress'> & { checked: boolean; onChange(checked: boolean): void };

function useRowLabel({ label, value, badge, isLocked, hint }: RowContentProps): string {
  const { t } = useTranslation();
  return [label, value, badge, isLocked && t('premium'), hint].filter(Boolean).join(', ');
}

function PremiumMark(): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  if (isNarrow) return <Icon name="lock-closed" size={16} color="accentText" />;
  return <Badge value={t('premium')} icon="lock-closed" />;
}

function RowContent({
  label,
  hint,
  icon,
  tone,
  value,
  badge,
  isLocked,
  isDestructive,
  disabled,
}: RowContentProps): ReactNode {
  const iconTone = isDestructive ? 'danger' : tone;
  const labelColor = isDestructive ? 'danger' : 'text';
  return (
    <>
      {icon && <IconDisc name={icon} tone={disabled ? 'neutral' : iconTone} />}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={disabled ? 'muted' : labelColor}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {badge ? <Badge value={badge} tone={tone} /> : null}
      {isLocked && <PremiumMark />}
    </>
  );
}

/** A row that does something in place. `children` are drawn at its trailing edge. */
export function ActionRow({
  role,
  checked,
  autoFocus,
  onPress,
  children,
  ...content
}: RowProps & Pick<PressableProps, 'role' | 'checked'> & { children?: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      label={useRowLabel(content)}
      role={role}
      checked={checked}
      disabled={content.disabled}
      autoFocus={autoFocus}
      onPress={() => onPress()}
      testID={content.testID}
      style={styles.row}
      pressedStyle={{ backgroundColor: colors.inset, borderRadius: 0 }}
    >
      <RowContent {...content} />
      {children && <View style={content.disabled && styles.disabledIndicator}>{children}</View>}
    </Pressable>
  );
}

/** A row that opens a screen or a sheet. */
export function LinkRow(props: RowProps): ReactNode {
  return (
    <ActionRow {...props}>
      <Icon name="chevron-forward" size={16} color="muted" />
    </ActionRow>
  );
}

/** A read-only row. */
export function ValueRow(props: RowContentProps): ReactNode {
  return (
    <View accessible testID={props.testID} style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

export function SwitchRow({ onChange, ...props }: ToggleRowProps): ReactNode {
  const toggleSwitch = (): void => {
    playHaptic('selection');
    onChange(!props.checked);
  };
  return (
    <ActionRow {...props} role="switch" onPress={toggleSwitch}>
      <SwitchIndicator isOn={props.checked} />
    </ActionRow>
  );
}

export function CheckboxRow({ onChange, ...props }: ToggleRowProps): ReactNode {
  return (
    <ActionRow {...props} role="checkbox" onPress={() => onChange(!props.checked)}>
      <Icon
        name={props.checked ? 'checkbox' : 'square-outline'}
        size={22}
        color={props.checked ? 'accentText' : 'muted'}
      />
    </ActionRow>
  );
}

export function RadioRow(props: RowProps & { checked: boolean }): ReactNode {
  return (
    <ActionRow {...props} role="radio">
      <Icon
        name={props.checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={props.checked ? 'accentText' : 'muted'}
      />
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    // A disabled row is not dimmed, because its hint gives the reason and must stay readable.
    opacity: 1,
  },
  disabledIndicator: { opacity: 0.45 },
  texts: { flex: 1, gap: SPACE.xxs },
  value: { maxWidth: '40%' },
});
