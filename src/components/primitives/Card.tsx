import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, useTheme } from '@/theme';
import { Pressable, type PressableProps } from './Pressable';

function useCardStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [styles.card, { backgroundColor: colors.card, borderColor: colors.border }];
}

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useCardStyle(), style]} />;
}

export function PressableCard({ style, ...props }: PressableProps): ReactNode {
  return <Pressable {...props} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
