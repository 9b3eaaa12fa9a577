import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '@/theme';

/** Only draws the state. react-native-web's `Switch` would nest a focusable input inside the row's control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        isOn
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.inset, borderColor: colors.muted },
      ]}
    >
      <View
        style={
          isOn
            ? [styles.thumbOn, { backgroundColor: colors.onAccent }]
            : [styles.thumbOff, { backgroundColor: colors.muted }]
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, justifyContent: 'center', borderRadius: RADIUS.round, borderWidth: 1 },
  thumbOn: { width: 22, height: 22, marginLeft: 20, borderRadius: RADIUS.round },
  thumbOff: { width: 16, height: 16, marginLeft: 5, borderRadius: RADIUS.round },
});
