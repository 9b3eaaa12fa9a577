import { listAccounts } from '@/db/accounts';
import type { Account } from '@/domain/accounts';
import { useLibraryQuery } from './useLibraryQuery';

/** Returns `undefined` while loading. */
export function useAccounts(): Account[] | undefined {
  return useLibraryQuery({ queryKey: ['accounts'], topics: ['accounts'], read: listAccounts }).data;
}
