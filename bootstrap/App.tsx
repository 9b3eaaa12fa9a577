import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { StartupScreen } from '@/components/startup/StartupScreen';
import { RuntimeContext } from '@/hooks/useRuntime';
import { FONT_SOURCES } from '@/theme/fontSources';
import { useStartupStore } from './startupStore';

const routeContext = require.context('../app', true, /\.tsx?$/);

export function App(): ReactNode {
  const startup = useStartupStore();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // A browser swaps fonts in as they arrive. Native text keeps the font that it was first drawn with.
  const canDrawText = Platform.OS === 'web' || areFontsLoaded || fontError !== null;
  const isVisible = canDrawText && startup.status !== 'loading';

  useEffect(() => {
    if (isVisible) hideSplashScreen();
  }, [isVisible]);

  if (!isVisible) return null;
  if (startup.status === 'blocked') return <StartupScreen />;
  if (startup.status === 'failed') return <StartupScreen errorMessage={startup.message} />;
  return (
    <RuntimeContext value={startup.runtime}>
      <Head.Provider>
        <ExpoRoot context={routeContext} />
      </Head.Provider>
    </RuntimeContext>
  );
}
