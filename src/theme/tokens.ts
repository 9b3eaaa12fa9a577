export const RADIUS = {
  badge: 8,
  tile: 12,
  input: 14,
  card: 16,
  chip: 20,
  hero: 24,
  sheet: 28,
  round: 999,
} as const;

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const SIZE = {
  touchTarget: 44,
  contentWidth: 720,
  sheetWidth: 560,
  /** Bottom padding for a tab's scrolling content, which the raised "+" would otherwise overlap. */
  tabBarClearance: 44,
} as const;

export const DURATION_MS = { sheetIn: 300, sheetOut: 250, quick: 160 } as const;
