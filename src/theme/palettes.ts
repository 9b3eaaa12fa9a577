const LIGHT_COLORS = {
  page: '#F4F4F8',
  card: '#FFFFFF',
  /** Sheets and bars. */
  surface: '#FFFFFF',
  /** Fields and tracks. */
  inset: '#F0EFF8',
  border: '#E5E7EB',
  text: '#1A1A2E',
  muted: '#5F6675',
  /** A fill. For text and icons, use `accentText`. */
  accent: '#5A28C8',
  /** A strip or disc on an accent fill. */
  accentStrong: '#481FA3',
  onAccent: '#FFFFFF',
  onAccentMuted: '#E4DAFF',
  accentText: '#5A28C8',
  accentTint: '#EDE5FF',
  success: '#04714F',
  successTint: '#DDF5EA',
  /** Also the colour of stars. */
  warning: '#955000',
  warningTint: '#FDF0D9',
  danger: '#BE1D1D',
  dangerTint: '#FDE7E7',
  /** Text on a `success`, `warning`, `danger` or `muted` fill. */
  onStatus: '#FFFFFF',
  toast: '#1A1A2E',
  onToast: '#F1F0FF',
  toastAction: '#C9B8FF',
  scrim: '#00000080',
  shadow: '#1A1A2E29',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

export interface Palette {
  isDark: boolean;
  colors: ThemeColors;
}

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#11111F',
  card: '#16162A',
  surface: '#1C1C2E',
  inset: '#252538',
  border: '#2A2A40',
  text: '#F1F0FF',
  muted: '#948EBA',
  accent: '#6B33D9',
  accentStrong: '#5527B0',
  accentText: '#A78BFA',
  accentTint: '#2D1066',
  success: '#34D399',
  successTint: '#112C2A',
  warning: '#FBBF24',
  warningTint: '#2F2619',
  danger: '#F87171',
  dangerTint: '#351B28',
  onStatus: '#11111F',
  toast: '#35354F',
  scrim: '#000000A6',
  shadow: '#00000066',
};

const SEPIA_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#F3EAD7',
  card: '#FBF5E6',
  surface: '#FBF5E6',
  inset: '#EEE3CB',
  border: '#E0D2B4',
  text: '#3A2C1B',
  muted: '#6B5A43',
  accent: '#8A4318',
  accentStrong: '#703511',
  onAccentMuted: '#FAE6D2',
  accentText: '#8A4318',
  accentTint: '#F3DFC4',
  success: '#2F6532',
  successTint: '#E2EACB',
  warning: '#84500A',
  warningTint: '#F7E4B8',
  danger: '#A9261C',
  dangerTint: '#F7DDCF',
  toast: '#3A2C1B',
  onToast: '#FBF5E6',
  toastAction: '#F5C896',
};

const BLACK_COLORS: ThemeColors = {
  ...DARK_COLORS,
  page: '#000000',
  card: '#0C0C12',
  surface: '#111118',
  inset: '#1C1C26',
  border: '#24242F',
};

export const PALETTES = {
  light: { isDark: false, colors: LIGHT_COLORS },
  dark: { isDark: true, colors: DARK_COLORS },
  sepia: { isDark: false, colors: SEPIA_COLORS },
  black: { isDark: true, colors: BLACK_COLORS },
} satisfies Record<string, Palette>;

export type ThemeId = 'system' | keyof typeof PALETTES | 'custom';

/** The foreground and tinted background of each status. */
export const TONES = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  neutral: { foreground: 'muted', background: 'inset' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
