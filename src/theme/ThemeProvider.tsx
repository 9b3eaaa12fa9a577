import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { getFeatureAccess } from '@/domain/premium';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { derivePalette } from './customTheme';
import { PALETTES, type Palette, type ThemeId } from './palettes';
import { DEFAULT_TEXT_SIZE, type FontId } from './typography';

export interface Theme extends Palette {
  /** The theme in effect, which is `system` while a chosen custom theme is locked. */
  id: ThemeId;
  /** The reading font and size, for the reader and for list text. */
  fontId: FontId;
  textSize: number;
}

export const ThemeContext = createContext<Theme>({
  ...PALETTES.light,
  id: 'light',
  fontId: 'inter',
  textSize: DEFAULT_TEXT_SIZE,
});

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeId = useSettingsStore((state) => state.themeId);
  const customTheme = useSettingsStore((state) => state.customTheme);
  const fontId = useSettingsStore((state) => state.fontId);
  const textSize = useSettingsStore((state) => state.textSize);
  const isCustomUnlocked = useEntitlementStore(
    (state) => getFeatureAccess('customTheme', state.status).canEdit,
  );

  const theme = useMemo((): Theme => {
    if (themeId === 'custom' && customTheme && isCustomUnlocked) {
      return { ...derivePalette(customTheme), id: themeId, fontId: customTheme.fontId, textSize };
    }
    // The stored choice is left as it is, so that renewing Premium brings the custom theme back.
    const id = themeId === 'custom' ? 'system' : themeId;
    return { ...PALETTES[id === 'system' ? systemScheme : id], id, fontId, textSize };
  }, [themeId, customTheme, isCustomUnlocked, systemScheme, fontId, textSize]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
