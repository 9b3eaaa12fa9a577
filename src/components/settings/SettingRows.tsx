import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PremiumFeature } from '@/domain/premium';
import { useGate } from '@/hooks/useGate';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import type { IconName } from '../primitives/Icon';
import { MenuSheet } from '../primitives/MenuSheet';
import { LinkRow, SwitchRow, type RowProps } from '../primitives/Rows';

type RouteRowProps = Omit<RowProps, 'onPress'> & { href: string };

export function RouteRow({ href, ...props }: RouteRowProps): ReactNode {
  return <LinkRow {...props} onPress={() => router.navigate(href)} />;
}

export function GatedRouteRow({
  href,
  feature,
  ...props
}: RouteRowProps & { feature: PremiumFeature }): ReactNode {
  const gate = useGate(feature);
  return (
    <LinkRow
      {...props}
      isLocked={!gate.canView}
      onPress={() => gate.requireView(() => router.navigate(href))}
    />
  );
}

interface SettingSwitchProps {
  name:
    | 'markOnScroll'
    | 'hideToolbars'
    | 'reduceMotion'
    | 'disableSwipe'
    | 'disableHyphens'
    | 'disablePullRefresh';
  icon: IconName;
  /** When set, the switch is on and locked, and this text says why. */
  forcedReason?: string;
}

export function SettingSwitch({ name, icon, forcedReason }: SettingSwitchProps): ReactNode {
  const { t } = useTranslation('settings');
  const isEnabled = useSettingsStore((state) => state[name]);
  const isForced = forcedReason !== undefined;
  return (
    <SwitchRow
      icon={icon}
      label={t(`switches.${name}.label`)}
      hint={forcedReason ?? t(`switches.${name}.hint`)}
      checked={isForced || isEnabled}
      disabled={isForced}
      onChange={(checked) => updateSettings({ [name]: checked })}
    />
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  subtitle?: string;
  icon: IconName;
  options: { value: Value; label: string; hint?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the current option, and opens a sheet with all of them. */
export function ChoiceRow<Value>({
  label,
  subtitle,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const actions = options.map((option) => ({
    label: option.label,
    hint: option.hint,
    checked: option.value === value,
    onPress: () => onChange(option.value),
  }));

  return (
    <>
      <LinkRow
        label={label}
        icon={icon}
        value={actions.find((action) => action.checked)?.label}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        visible={isOpen}
        title={label}
        subtitle={subtitle}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
