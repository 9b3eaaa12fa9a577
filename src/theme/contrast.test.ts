import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getContrast } from './color';
import { derivePalette } from './customTheme';
import { PALETTES, TONES, type ColorName, type Palette } from './palettes';

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => ({ foreground, background })));
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'muted', 'accentText', 'success', 'warning', 'danger'],
    ['page', 'card', 'surface', 'inset'],
  ),
  ...listPairs(['text', 'muted'], ['accentTint', 'successTint', 'warningTint', 'dangerTint']),
  ...Object.values(TONES),
  ...listPairs(['onAccent', 'onAccentMuted'], ['accent', 'accentStrong']),
  ...listPairs(['onStatus'], ['success', 'warning', 'danger', 'muted']),
  ...listPairs(['onToast', 'toastAction'], ['toast']),
];

function findUnreadablePairs({ colors }: Palette) {
  return TEXT_PAIRS.filter(
    ({ foreground, background }) => getContrast(colors[foreground], colors[background]) < 4.5,
  );
}

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#0000FF', '#FFFFFF', 8.59],
])('the contrast of %s and %s is %d', (first, second, expected) => {
  expect(getContrast(first, second)).toBeCloseTo(expected, 2);
});

test.each(Object.entries(PALETTES))('all text in the %s theme has a contrast of 4.5', (_name, palette) => {
  expect(findUnreadablePairs(palette)).toEqual([]);
});

test('all text in a custom theme has a contrast of 4.5 if its text colour does', () => {
  const color = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, '0')}`);
  const readableTheme = fc
    .record({ background: color, text: color, accent: color })
    .filter(({ background, text }) => getContrast(background, text) >= 4.5);

  fc.assert(
    fc.property(readableTheme, (theme) => {
      expect(findUnreadablePairs(derivePalette({ ...theme, fontId: 'inter' }))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
