import { createContext, useContext } from 'react';
import type { MenuAction } from '@/components/primitives/MenuSheet';
import type { SwipeAction } from '@/components/swipe/SwipeRow';
import type { CommandId } from '@/domain/commands';
import type { AccountRow, FeedRow, FolderRow, TreeRow } from '@/domain/sourceRows';

export type SheetRequest =
  | { kind: 'menu' | 'markRead'; row: TreeRow }
  | { kind: 'rename'; row: FeedRow | FolderRow }
  | { kind: 'move' | 'remove'; row: FeedRow | FolderRow }
  | { kind: 'createFolder'; row: AccountRow | FolderRow }
  | { kind: 'viewMode'; row: FeedRow };

/** One definition serves the menu, the swipe, the screen reader and the keyboard. */
export interface RowAction extends SwipeAction, Pick<MenuAction, 'isLocked' | 'isDestructive'> {
  command?: CommandId;
  isMenuOnly?: boolean;
}

export interface RowActions {
  listActions(row: TreeRow): RowAction[];
  openSheet(request: SheetRequest): void;
}

export const RowActionsContext = createContext<RowActions | null>(null);

export function useRowActions(): RowActions {
  const rowActions = useContext(RowActionsContext);
  if (!rowActions) throw new Error('useRowActions was called outside RowActionsProvider.');
  return rowActions;
}
