import { afterEach, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { useKeyEventListener, type KeyEvent } from 'expo-key-event';
import { router } from 'expo-router';
import { TextInput } from 'react-native';
import type { CommandHandlers } from '@/services/keyboard/commandRegistry';
import { renderScreen } from '../../test/ui/render';
import { useCommands } from './useCommands';
import { useKeySource } from './useKeySource';

function CommandScreen(handlers: CommandHandlers) {
  useKeySource();
  useCommands(handlers);
  return null;
}

function emitKeyPress(event: Omit<KeyEvent, 'eventType'>) {
  const [listener] = jest.mocked(useKeyEventListener).mock.lastCall!;
  act(() => listener({ ...event, eventType: 'press' }));
}

const focusedInputSpy = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
afterEach(() => void focusedInputSpy.mockReset());

test.each([
  ['next', { key: 'KeyJ', character: 'j' }],
  ['openHelp', { key: 'Slash', character: '?', shiftKey: true }],
  ['moveDown', { key: 'ArrowDown', character: 'UIKeyInputDownArrow' }],
  ['open', { key: 'Enter', character: '\r' }],
  ['pageDown', { key: 'Space', character: ' ' }],
])('runs %s for the native event %j', (commandId, event) => {
  const handler = jest.fn();
  renderScreen(<CommandScreen {...{ [commandId]: handler }} />);

  emitKeyPress(event);

  expect(handler).toHaveBeenCalledTimes(1);
});

test('runs no command while a text field has focus', () => {
  const handler = jest.fn();
  renderScreen(<CommandScreen next={handler} />);
  focusedInputSpy.mockReturnValue({} as never);

  emitKeyPress({ key: 'KeyJ', character: 'j' });

  expect(handler).not.toHaveBeenCalled();
});

test('runs no command of a covered screen', () => {
  const handler = jest.fn();
  renderScreen(<CommandScreen next={handler} />);
  act(() => router.push('/premium'));

  emitKeyPress({ key: 'KeyJ', character: 'j' });

  expect(handler).not.toHaveBeenCalled();
});
