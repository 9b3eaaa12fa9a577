import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FONT_SOURCES } from '@/theme/fontSources';

const routeContext = require.context('../app', true, /\.tsx?$/);

export function App({ preparation }: { preparation: Promise<void> }): ReactNode {
  const [isPrepared, setIsPrepared] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // A browser swaps fonts in as they arrive. Native text keeps the font that it was first drawn with.
  const isReady = isPrepared && (Platform.OS === 'web' || areFontsLoaded || fontError !== null);

  useEffect(() => {
    void preparation.finally(() => setIsPrepared(true));
  }, [preparation]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Head.Provider>
      <ExpoRoot context={routeContext} />
    </Head.Provider>
  );
}
