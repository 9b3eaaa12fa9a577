import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Palette } from '@/theme/palettes';

/** Colours the native root view, which shows during rotation and screen transitions. */
export function applyWindowTheme({ colors }: Palette): void {
  void setBackgroundColorAsync(colors.page);
}
