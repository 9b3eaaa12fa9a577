import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { loadFontUrl } from '@/services/fontUrl';
import { useSettingsStore } from '@/stores/settingsStore';
import { useTheme } from '@/theme';
import { buildArticleStyles } from './articleStyles';

const INTER_FACES = [
  { fontModule: Inter_400Regular, descriptors: 'font-weight: 400' },
  { fontModule: Inter_400Regular_Italic, descriptors: 'font-weight: 400; font-style: italic' },
  { fontModule: Inter_700Bold, descriptors: 'font-weight: 700' },
];

/** An article's document does not see the fonts that the app has loaded, so it declares its own. */
async function loadInterRules(): Promise<string> {
  const rules = INTER_FACES.map(
    async ({ fontModule, descriptors }) =>
      `@font-face { font-family: Inter; ${descriptors}; font-display: fallback; src: url("${await loadFontUrl(fontModule)}"); }`,
  );
  return Promise.all(rules).then(
    (loadedRules) => loadedRules.join('\n'),
    (error: unknown) => {
      console.warn('Inter could not be loaded; articles use the system font.', error);
      return '';
    },
  );
}

/** Returns the style sheet of an article's document, or `undefined` while its font loads. */
export function useArticleStyles(): string | undefined {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const isHyphenated = useSettingsStore((state) => !state.disableHyphens);
  const isMotionReduced = useReducedMotion();
  const isInter = theme.fontId === 'inter';
  const { data: interRules } = useQuery({
    queryKey: ['interFontRules'],
    queryFn: loadInterRules,
    enabled: isInter,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const fontRules = isInter ? interRules : '';

  return useMemo(
    () =>
      fontRules === undefined
        ? undefined
        : fontRules + buildArticleStyles({ theme, fontScale, isHyphenated, isMotionReduced }),
    [fontRules, theme, fontScale, isHyphenated, isMotionReduced],
  );
}
