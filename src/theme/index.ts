export { TONES, type ColorName, type ThemeColors, type Tone } from './palettes';
export { useTheme, type Theme } from './ThemeProvider';
export { DURATION_MS, RADIUS, SIZE, SPACE } from './tokens';
