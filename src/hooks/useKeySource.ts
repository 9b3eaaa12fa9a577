import { useKeyEventListener, type KeyEvent } from 'expo-key-event';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { TextInput } from 'react-native';
import { findCommand } from '@/domain/commands';
import { findCommandHandler } from '@/services/keyboard/commandRegistry';
import { useKeyCaptureStore } from '@/stores/keyCaptureStore';

const NAMED_KEY_PATTERN = /^(Arrow\w+|Enter|Escape)$/;
/** Long enough for a text field that is about to take focus to have taken it. */
const CAPTURE_DELAY_MS = 150;

function isTextFieldFocused(): boolean {
  return Boolean(TextInput.State.currentlyFocusedInput());
}

function handleKeyEvent(event: KeyEvent): void {
  const key = NAMED_KEY_PATTERN.test(event.key) ? event.key : event.character;
  if (!key || isTextFieldFocused()) return;
  const id = findCommand({ ...event, key });
  if (id) findCommandHandler(id)?.();
}

/** Runs commands for a hardware keyboard's keys. Mount it once. */
export function useKeySource(): void {
  const pathname = usePathname();
  const requestCount = useKeyCaptureStore((state) => state.requestCount);
  const { startListening, stopListening } = useKeyEventListener(handleKeyEvent, {
    listenOnMount: false,
    captureModifiers: true,
    preventReload: true,
  });

  // expo-key-event receives keys only while its hidden view has focus, which it takes when listening starts.
  useEffect(() => {
    const timeout = setTimeout(() => {
      if (isTextFieldFocused()) return;
      stopListening();
      startListening();
    }, CAPTURE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [pathname, requestCount, startListening, stopListening]);
}
