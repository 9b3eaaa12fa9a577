import { PALETTES } from './palettes';

export interface AppIconColors {
  background: string;
  mark: string;
}

/** After a change, `npm run build:icons` draws the images again. */
export const APP_ICON_COLORS = {
  default: { background: PALETTES.light.colors.accent, mark: PALETTES.light.colors.onAccent },
  daylight: { background: PALETTES.light.colors.page, mark: PALETTES.light.colors.accent },
  midnight: { background: PALETTES.dark.colors.page, mark: PALETTES.dark.colors.accentText },
  sepia: { background: PALETTES.sepia.colors.page, mark: PALETTES.sepia.colors.accent },
  orange: { background: '#E8590C', mark: '#FFFFFF' },
} satisfies Record<string, AppIconColors>;

export type AppIconId = keyof typeof APP_ICON_COLORS;

export const APP_ICON_IDS = Object.keys(APP_ICON_COLORS) as AppIconId[];
export const ALTERNATE_ICON_IDS = APP_ICON_IDS.filter((iconId) => iconId !== 'default');

/** The native projects name an alternate icon in PascalCase. */
export function getNativeIconName(iconId: AppIconId): string {
  return iconId.charAt(0).toUpperCase() + iconId.slice(1);
}
