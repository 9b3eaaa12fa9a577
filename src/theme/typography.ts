import { Platform, type TextStyle } from 'react-native';

export const MIN_TEXT_SIZE = 12;
export const DEFAULT_TEXT_SIZE = 17;
export const MAX_TEXT_SIZE = 28;

export const FONT_IDS = ['inter', 'system', 'serif', 'mono'] as const;

export type FontId = (typeof FONT_IDS)[number];

const WEIGHTS = {
  regular: { interFamily: 'Inter_400Regular', fontWeight: '400' },
  semibold: { interFamily: 'Inter_600SemiBold', fontWeight: '600' },
  bold: { interFamily: 'Inter_700Bold', fontWeight: '700' },
} as const;

export type FontWeight = keyof typeof WEIGHTS;

export const TEXT_VARIANTS = {
  figure: { fontSize: 36, lineHeight: 42, letterSpacing: -1, weight: 'bold' },
  screenTitle: { fontSize: 26, lineHeight: 32, letterSpacing: -0.6, weight: 'bold' },
  sheetTitle: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, weight: 'bold' },
  section: { fontSize: 17, lineHeight: 23, letterSpacing: -0.2, weight: 'bold' },
  reading: { fontSize: DEFAULT_TEXT_SIZE, lineHeight: 26, letterSpacing: 0, weight: 'regular' },
  cardTitle: { fontSize: 16, lineHeight: 21, letterSpacing: -0.2, weight: 'semibold' },
  rowTitle: { fontSize: 15, lineHeight: 20, letterSpacing: -0.1, weight: 'semibold' },
  body: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'semibold' },
  caption: { fontSize: 12, lineHeight: 17, letterSpacing: 0, weight: 'regular' },
  badge: { fontSize: 11, lineHeight: 14, letterSpacing: 0, weight: 'semibold' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const SYSTEM_FONT_STACK = 'system-ui, -apple-system, Roboto, sans-serif';

/** `font-family` values for browsers and web views. */
export const CSS_FONT_STACKS: Record<FontId, string> = {
  inter: `Inter, ${SYSTEM_FONT_STACK}`,
  system: SYSTEM_FONT_STACK,
  serif: 'Georgia, serif',
  mono: 'Menlo, Consolas, monospace',
};

const PLATFORM_FAMILIES = Platform.select<Record<Exclude<FontId, 'inter'>, string>>({
  ios: { system: 'System', serif: 'Georgia', mono: 'Menlo' },
  android: { system: 'sans-serif', serif: 'serif', mono: 'monospace' },
  default: CSS_FONT_STACKS,
});

export function getFontStyle(fontId: FontId, weight: FontWeight): TextStyle {
  const { interFamily, fontWeight } = WEIGHTS[weight];
  if (fontId !== 'inter') return { fontFamily: PLATFORM_FAMILIES[fontId], fontWeight };
  // The weight is for scripts that Inter lacks; index.html turns synthetic bold off.
  if (Platform.OS === 'web') return { fontFamily: `${interFamily}, ${SYSTEM_FONT_STACK}`, fontWeight };
  // Each Inter weight is its own family, so a `fontWeight` would add synthetic bold.
  return { fontFamily: interFamily };
}
