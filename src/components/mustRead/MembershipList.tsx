import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { useBottomClearance } from '@/components/primitives/Screen';
import { SelectionContext } from '@/components/selection/selectionStore';
import { useKeyboardSelection } from '@/components/selection/useKeyboardSelection';
import type { MembershipEntry } from '@/domain/mustReadMembership';
import { useAccounts } from '@/hooks/useAccounts';
import { useTree } from '@/hooks/useTree';
import { getAccountName } from '@/locales/accountName';
import { SPACE } from '@/theme';
import { MembershipRow } from './MembershipRow';

interface MembershipListProps extends Pick<
  ComponentProps<typeof MembershipRow>,
  'onToggleChecked' | 'onToggleMembership'
> {
  entries: readonly MembershipEntry[];
  checkedKeys: ReadonlySet<string>;
  /** The list returns to its top when this changes. */
  filterKey: string;
}

export function MembershipList({
  entries,
  checkedKeys,
  filterKey,
  ...handlers
}: MembershipListProps): ReactNode {
  const accounts = useAccounts() ?? [];
  const accountNames = new Map(accounts.map((account) => [account.id, getAccountName(account, accounts)]));
  const folderNames = new Map<number | null, string>(useTree()?.folders.map(({ id, name }) => [id, name]));
  const listRef = useRef<FlashListRef<MembershipEntry>>(null);
  const selection = useKeyboardSelection({ listRef, items: entries });
  const paddingBottom = useBottomClearance();

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  return (
    <SelectionContext value={selection}>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.key}
        renderItem={({ item }) => (
          <MembershipRow
            {...handlers}
            entry={item}
            accountName={accountNames.get(item.accountId)}
            flaggedFolderName={folderNames.get(item.flaggedFolderId)}
            isChecked={checkedKeys.has(item.key)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACE.gutter, paddingBottom }}
      />
    </SelectionContext>
  );
}
