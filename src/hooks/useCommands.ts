import { useIsFocused } from 'expo-router';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { addCommandBinding, type CommandHandlers } from '@/services/keyboard/commandRegistry';

/** The id of the enclosing sheet's command layer; `null` outside sheets. */
export const CommandLayerContext = createContext<string | null>(null);

/**
 * Binds keyboard commands while the calling screen is focused and no sheet covers the caller.
 * `handlers` needs no memoisation, and an `undefined` handler leaves its command unbound. Handlers that are costly
 * to build can be given as a function, which is called on a key press.
 */
export function useCommands(
  handlers: CommandHandlers | (() => CommandHandlers),
  { isFallback = false } = {},
): void {
  const isFocused = useIsFocused();
  const layerId = useContext(CommandLayerContext);
  const handlersRef = useRef(handlers);

  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  useLayoutEffect(() => {
    if (!isFocused) return;
    const getHandlers = (): CommandHandlers =>
      typeof handlersRef.current === 'function' ? handlersRef.current() : handlersRef.current;
    return addCommandBinding({ layerId, isFallback, getHandlers });
  }, [isFocused, layerId, isFallback]);
}
