import type { Palette } from '@/theme/palettes';

/** Colours the document's background, scroll bars and focus ring. */
export function applyWindowTheme({ colors, isDark }: Palette): void {
  const { style } = document.documentElement;
  style.setProperty('--page-color', colors.page);
  style.setProperty('--focus-color', colors.accentText);
  style.setProperty('color-scheme', isDark ? 'dark' : 'light');
}
