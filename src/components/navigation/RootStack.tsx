import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { applyWindowTheme } from '@/services/windowTheme';
import { useTheme } from '@/theme';

/** For a route whose body is a `RouteSheet`. */
const SHEET_ROUTE_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack(): ReactNode {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();

  const navigationTheme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.surface } };
  }, [colors, isDark]);

  useEffect(() => applyWindowTheme({ colors, isDark }), [colors, isDark]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
        <Stack.Screen name="(tabs)" />
        {/* iOS 26 goes back on a right-swipe anywhere, which would take the rows' own swipe. */}
        <Stack.Screen name="list" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="subscribe" options={SHEET_ROUTE_OPTIONS} />
        {/* A swipe from anywhere but the edge goes to the previous article. */}
        <Stack.Screen name="article/[id]" options={{ fullScreenGestureEnabled: false }} />
      </Stack>
    </ThemeProvider>
  );
}
