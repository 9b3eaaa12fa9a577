import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { hideToast, type ActiveToast } from '@/stores/toastStore';
import { RADIUS, SIZE, SPACE, useTheme } from '@/theme';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

function Countdown({ toast }: { toast: ActiveToast }): ReactNode {
  const { colors } = useTheme();
  const [scaleX] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const remainingMs = Math.max(toast.expiresAt - Date.now(), 0);
    scaleX.setValue(remainingMs / toast.durationMs);
    const animation = Animated.timing(scaleX, {
      toValue: 0,
      duration: remainingMs,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [toast, scaleX]);

  return (
    <Animated.View
      style={[styles.countdown, { backgroundColor: colors.toastAction, transform: [{ scaleX }] }]}
    />
  );
}

export function ToastCard({ toast }: { toast: ActiveToast }): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { message, tone, actions = [] } = toast;

  return (
    <View
      testID="toast"
      style={[styles.card, { backgroundColor: colors.toast, boxShadow: `0 6px 20px ${colors.shadow}` }]}
    >
      <View style={styles.summary}>
        {tone === 'error' && <Icon name="alert-circle" size={18} color="onToast" />}
        <Text color="onToast" style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Pressable
            key={action.label}
            label={action.label}
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text weight="bold" color="toastAction">
              {action.label}
            </Text>
          </Pressable>
        ))}
      </View>
      {actions.length > 0 && !isMotionReduced && <Countdown toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '92%',
    maxWidth: SIZE.sheetWidth,
    padding: SPACE.xs,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
  action: { justifyContent: 'center', paddingHorizontal: SPACE.md, borderRadius: RADIUS.badge },
  countdown: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, transformOrigin: 'left' },
});
