import { BLACK, ensureContrast, getContrast, getLuminance, mixColors, WHITE } from './color';
import { PALETTES, type Palette } from './palettes';
import type { FontId } from './typography';

export interface CustomTheme {
  background: string;
  text: string;
  accent: string;
  fontId: FontId;
}

/** Derives every colour token. If `text` is readable on `background`, so is each token on its surfaces. */
export function derivePalette({ background, text, accent }: CustomTheme): Palette {
  const isDark = getLuminance(background) < getLuminance(text);
  const base = PALETTES[isDark ? 'dark' : 'light'].colors;
  const [surfaceLimit, foregroundLimit] = isDark ? [BLACK, WHITE] : [WHITE, BLACK];

  const deriveSurface = (tint: string, fraction: number): string =>
    ensureContrast(mixColors(background, tint, fraction), [text], surfaceLimit);
  const surfaces = {
    page: background,
    card: deriveSurface(WHITE, isDark ? 0.03 : 0.55),
    surface: deriveSurface(WHITE, isDark ? 0.05 : 0.55),
    inset: deriveSurface(text, isDark ? 0.11 : 0.04),
    accentTint: deriveSurface(accent, 0.16),
    successTint: deriveSurface(base.success, 0.12),
    warningTint: deriveSurface(base.warning, 0.12),
    dangerTint: deriveSurface(base.danger, 0.12),
  };

  const deriveForeground = (color: string): string =>
    ensureContrast(color, Object.values(surfaces), foregroundLimit);
  const [onAccent, accentLimit] =
    getContrast(accent, WHITE) >= getContrast(accent, BLACK) ? [WHITE, BLACK] : [BLACK, WHITE];

  return {
    isDark,
    colors: {
      ...base,
      ...surfaces,
      border: mixColors(background, text, 0.14),
      text,
      muted: deriveForeground(mixColors(text, background, 0.35)),
      accent,
      accentStrong: mixColors(accent, accentLimit, 0.2),
      onAccent,
      onAccentMuted: ensureContrast(mixColors(onAccent, accent, 0.18), [accent], onAccent),
      accentText: deriveForeground(accent),
      success: deriveForeground(base.success),
      warning: deriveForeground(base.warning),
      danger: deriveForeground(base.danger),
      onStatus: surfaceLimit,
    },
  };
}
