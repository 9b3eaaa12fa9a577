import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { RADIUS, useTheme } from '@/theme';

const PULSE_TIMING = { duration: 750, useNativeDriver: Platform.OS !== 'web' };

interface SkeletonProps {
  /** Defaults to "Loading". */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its `SkeletonBlock`s together, and is one screen reader stop. */
export function Skeleton({ label, style, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const pulse = Animated.loop(
      Animated.sequence([0.45, 1].map((toValue) => Animated.timing(opacity, { ...PULSE_TIMING, toValue }))),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label ?? t('loading')}
      style={[style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = RADIUS.badge,
}: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}
