import { listAccounts } from '@/db/accounts';
import { isReadLaterService, type Account } from '@/domain/accounts';
import { useLibraryQuery } from './useLibraryQuery';

/** Returns `undefined` while loading. */
export function useAccounts(): Account[] | undefined {
  return useLibraryQuery({ queryKey: ['accounts'], topics: ['accounts'], read: listAccounts }).data;
}

/** Returns the accounts that can hold feeds, or `undefined` while loading. */
export function useFeedAccounts(): Account[] | undefined {
  return useAccounts()?.filter((account) => !isReadLaterService(account.service));
}
