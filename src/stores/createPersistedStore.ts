import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

type PersistedStoreOptions<State> = { name: string; version: number } & Pick<
  PersistOptions<State, Partial<State>>,
  'migrate' | 'partialize'
>;

type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Resolves once the stored state is loaded, or has proved unreadable. */
  hydration: Promise<void>;
};

/** Creates a store saved under `riffle.<name>`. List it in `hydration.ts`, so that routing waits for it. */
export function createPersistedStore<State>(
  options: PersistedStoreOptions<State>,
  createState: StateCreator<State, [['zustand/persist', unknown]]>,
): PersistedStore<State> {
  let resolveHydration: () => void;
  const hydration = new Promise<void>((resolve) => {
    resolveHydration = resolve;
  });

  const store = create<State>()(
    persist<State, [], [], Partial<State>>(createState, {
      ...options,
      name: `riffle.${options.name}`,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => (_state, error) => {
        if (error) console.warn(`Store "${options.name}" is unreadable; using its defaults.`, error);
        resolveHydration();
      },
    }),
  );
  return Object.assign(store, { hydration });
}
