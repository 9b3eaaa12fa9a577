import type { CommandId } from '@/domain/commands';

export type CommandHandlers = Partial<Record<CommandId, () => void>>;

interface CommandBinding {
  /** The sheet that the binding belongs to; `null` for a screen. */
  layerId: string | null;
  /** A fallback runs only when no other binding in its layer handles the command. */
  isFallback: boolean;
  getHandlers(): CommandHandlers;
}

// Both lists are in order of precedence.
let bindings: CommandBinding[] = [];
let layerIds: string[] = [];

/** Returns a function that removes the binding. */
export function addCommandBinding(binding: CommandBinding): () => void {
  bindings = binding.isFallback ? [...bindings, binding] : [binding, ...bindings];
  return () => {
    bindings = bindings.filter((other) => other !== binding);
  };
}

/** Suspends every binding outside `layerId` until the returned function is called. */
export function pushCommandLayer(layerId: string): () => void {
  layerIds = [layerId, ...layerIds];
  return () => {
    layerIds = layerIds.filter((other) => other !== layerId);
  };
}

export function findCommandHandler(id: CommandId): (() => void) | undefined {
  const activeLayerId = layerIds[0] ?? null;
  return bindings
    .filter((binding) => binding.layerId === activeLayerId)
    .map((binding) => binding.getHandlers()[id])
    .find((handler) => handler !== undefined);
}
