import { expect, test } from 'vitest';
import { COMMANDS, findCommand } from './commands';

test('no shortcut belongs to two commands', () => {
  const shortcuts = Object.values(COMMANDS).flatMap((command) => command.shortcuts);
  expect(shortcuts).toEqual([...new Set(shortcuts)]);
});

test.each([
  ['a letter', { key: 'a' }, 'openMarkSheet'],
  ['a letter with Shift', { key: 'A', shiftKey: true }, 'markAllRead'],
  ['a letter with Caps Lock', { key: 'A' }, 'openMarkSheet'],
  ['a symbol typed with Shift', { key: '?', shiftKey: true }, 'openHelp'],
  ['a symbol typed with AltGr', { key: ']', ctrlKey: true, altKey: true }, 'markBelow'],
  ['Space', { key: ' ' }, 'pageDown'],
  ['Space with Shift', { key: ' ', shiftKey: true }, 'pageUp'],
  ['Command+Z', { key: 'z', metaKey: true }, 'undo'],
  ['a held movement key', { key: 'j', repeat: true }, 'next'],
])('finds the command for %s', (_name, stroke, expected) => {
  expect(findCommand(stroke)).toBe(expected);
});

test.each([
  ['reload', { key: 'r', ctrlKey: true }],
  ['select all', { key: 'a', metaKey: true }],
  ['zoom in', { key: '+', ctrlKey: true }],
  ['history back', { key: 'ArrowLeft', altKey: true }],
  ['a held toggle key', { key: 'm', repeat: true }],
])('ignores %s', (_name, stroke) => {
  expect(findCommand(stroke)).toBeNull();
});
