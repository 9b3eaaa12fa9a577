import type { View } from '@/domain/scope';
import { createPersistedStore } from './createPersistedStore';

export type ViewPreferences = Pick<View, 'filter' | 'order'>;

const DEFAULT_PREFERENCES: ViewPreferences = { filter: 'unread', order: 'newest' };

export const useViewPreferencesStore = createPersistedStore<Record<string, Partial<ViewPreferences>>>(
  { name: 'viewPreferences', version: 1 },
  () => ({}),
);

export function getViewPreferences(viewKey: string): ViewPreferences {
  return { ...DEFAULT_PREFERENCES, ...useViewPreferencesStore.getState()[viewKey] };
}

export function saveViewPreferences(viewKey: string, changes: Partial<ViewPreferences>): void {
  useViewPreferencesStore.setState((state) => ({ [viewKey]: { ...state[viewKey], ...changes } }));
}
