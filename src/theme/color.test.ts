import { expect, test } from 'vitest';
import { parseHexColor } from './color';

test.each(['#AA00FF', '#aa00ff', 'aa00ff', ' #a0f ', 'A0F'])('parses %j', (text) => {
  expect(parseHexColor(text)).toBe('#AA00FF');
});

test.each(['', '#', '#AA00F', '#AA00FF80', 'purple', '#GG0000'])('rejects %j', (text) => {
  expect(parseHexColor(text)).toBeNull();
});
