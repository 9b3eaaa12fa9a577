import type { SourcesLayout, SourcesMode } from '@/domain/sourceRows';
import { createPersistedStore } from './createPersistedStore';

export const useSourcesLayoutStore = createPersistedStore<SourcesLayout>(
  { name: 'sourcesLayout', version: 1 },
  () => ({ mode: 'all', collapsedKeys: [] }),
);

export function setSourcesMode(mode: SourcesMode): void {
  useSourcesLayoutStore.setState({ mode });
}

export function setRowsCollapsed(keys: readonly string[], isCollapsed: boolean): void {
  useSourcesLayoutStore.setState(({ collapsedKeys }) => {
    const otherKeys = collapsedKeys.filter((key) => !keys.includes(key));
    return { collapsedKeys: isCollapsed ? [...otherKeys, ...keys] : otherKeys };
  });
}
