import { openScope } from '@/db/scopes';
import type { Scope, Source, View } from '@/domain/scope';
import { useSettingsStore } from '@/stores/settingsStore';
import type { SyncEnvironment } from '@/sync/environment';

export type Library = Pick<SyncEnvironment, 'db' | 'getTime'>;

export function openViewScope({ db, getTime }: Library, view: View): Promise<Scope> {
  return openScope(db, view, { now: getTime(), blockedDomains: useSettingsStore.getState().blockedDomains });
}

export function openUnreadScope(library: Library, source: Source, query: string): Promise<Scope> {
  return openViewScope(library, { source, query, filter: 'unread', order: 'newest' });
}
