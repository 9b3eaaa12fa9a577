import { useId, useLayoutEffect, type ReactNode } from 'react';
import { CommandLayerContext, useCommands } from '@/hooks/useCommands';
import { pushCommandLayer, type CommandHandlers } from '@/services/keyboard/commandRegistry';
import { requestKeyCapture } from '@/stores/keyCaptureStore';

interface SheetCommandLayerProps {
  isActive: boolean;
  commands: CommandHandlers;
  children: ReactNode;
}

function FallbackCommands({ commands }: Pick<SheetCommandLayerProps, 'commands'>): null {
  useCommands(commands, { isFallback: true });
  return null;
}

/** While active, only `commands` and those that `children` bind respond to keys. */
export function SheetCommandLayer({ isActive, commands, children }: SheetCommandLayerProps): ReactNode {
  const layerId = useId();

  useLayoutEffect(() => (isActive ? pushCommandLayer(layerId) : undefined), [isActive, layerId]);
  // Presenting a modal and dismissing it can each take focus from the native key listener.
  useLayoutEffect(() => {
    requestKeyCapture();
    return requestKeyCapture;
  }, []);

  return (
    <CommandLayerContext value={layerId}>
      <FallbackCommands commands={commands} />
      {children}
    </CommandLayerContext>
  );
}
