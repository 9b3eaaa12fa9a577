import { useMemo } from 'react';
import { buildAccountBranches, type AccountBranch } from '@/domain/sourceTree';
import { useAccounts } from './useAccounts';
import { useTree } from './useTree';

/** Returns each account's nested folders and feeds, or `undefined` while loading. */
export function useAccountBranches(): AccountBranch[] | undefined {
  const accounts = useAccounts();
  const tree = useTree();
  return useMemo(() => accounts && tree && buildAccountBranches(accounts, tree), [accounts, tree]);
}
