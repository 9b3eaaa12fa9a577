import { object, string, type ObjectSchema, type StringSchema, type TestFunction } from 'yup';
import { i18n } from '@/locales';
import { getContrast, MIN_CONTRAST, parseHexColor } from './color';
import type { CustomTheme } from './customTheme';
import { FONT_IDS } from './typography';

/** An accent fill only has to be visible; as text, the accent is adjusted to `MIN_CONTRAST`. */
const MIN_ACCENT_CONTRAST = 2;

const colorSchema: StringSchema<string> = string()
  .defined()
  .transform((text: string) => parseHexColor(text) ?? text)
  .test(
    'hexColor',
    () => i18n.t('settings:customTheme.invalidColor'),
    (text) => parseHexColor(text) !== null,
  );

/** A malformed colour passes, because its own field reports it. */
function createContrastTest(minContrast: number): TestFunction<string> {
  return (text, { parent }) => {
    const color = parseHexColor(text);
    const background = parseHexColor(parent.background);
    return !color || !background || getContrast(color, background) >= minContrast;
  };
}

export const customThemeSchema: ObjectSchema<CustomTheme> = object({
  background: colorSchema,
  text: colorSchema.test(
    'contrast',
    () => i18n.t('settings:customTheme.unreadableText'),
    createContrastTest(MIN_CONTRAST),
  ),
  accent: colorSchema.test(
    'contrast',
    () => i18n.t('settings:customTheme.unreadableAccent'),
    createContrastTest(MIN_ACCENT_CONTRAST),
  ),
  fontId: string().oneOf(FONT_IDS).required(),
});
