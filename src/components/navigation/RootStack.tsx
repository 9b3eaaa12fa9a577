import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { applyWindowTheme } from '@/services/windowTheme';
import { useTheme } from '@/theme';
import { RetainedScreen } from './RetainedScreen';

const IS_WEB = Platform.OS === 'web';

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
      <Stack
        screenLayout={IS_WEB ? ({ children }) => <RetainedScreen>{children}</RetainedScreen> : undefined}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          // Leaves the hiding of covered screens to `RetainedScreen`.
          // On iOS an explicit `card` would open behind a sheet route.
          presentation: IS_WEB ? 'transparentModal' : undefined,
        }}
      >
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
