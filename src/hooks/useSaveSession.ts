import type { ServiceId, SessionResponse } from '@riffle/contract';
import type { Account } from '@/domain/accounts';
import { addSyncedAccount, signInAgain } from '@/sync/accounts';
import { refreshLibrary } from './libraryRefresh';
import { useRuntime } from './useRuntime';

/** Returns a function that stores a session for `account`, or for a new account, and starts its sync. */
export function useSaveSession(
  service: ServiceId,
  account: Account | undefined,
): (session: SessionResponse) => Promise<void> {
  const runtime = useRuntime();
  return async (session) => {
    if (account) await signInAgain(runtime, account, session);
    const { id } = account ?? (await addSyncedAccount(runtime, service, session));
    await refreshLibrary(['accounts']);
    void runtime.engine.syncAccount(id, 'manual');
  };
}
