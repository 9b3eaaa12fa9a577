import type { ReactNode } from 'react';
import { Platform, Switch, View } from 'react-native';
import { useTheme } from '@/theme';

/** Only draws the state. The enclosing row is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={isOn}
        focusable={false}
        trackColor={{ true: colors.accent, false: colors.muted }}
        thumbColor={Platform.OS === 'android' ? colors.onToast : undefined}
      />
    </View>
  );
}
