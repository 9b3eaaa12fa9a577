import type { DiscoveredFeed } from '@riffle/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { resolveFolderChoice } from '@/db/folderChoice';
import { setFeedsMustRead } from '@/db/mustRead';
import { runInTransaction } from '@/db/sqlHelpers';
import { editTree } from '@/db/treeEditor';
import type { FolderChoice } from '@/domain/sourceTree';
import { playHaptic } from '@/services/haptics';
import { useLibraryMutation } from './useLibraryMutation';

interface SubscribeRequest {
  feed: DiscoveredFeed;
  accountId: number;
  folder: FolderChoice;
  /** `null` lets the feed follow its folder. */
  mustReadOverride: boolean | null;
}

/** The caller shows the mutation's `error`. */
export function useSubscribe(): UseMutationResult<void, Error, SubscribeRequest> {
  return useLibraryMutation({
    topics: ['tree', 'articles', 'queue'],
    write: ({ db, getTime }, { feed, accountId, folder, mustReadOverride }: SubscribeRequest) =>
      runInTransaction(db, async (tx) => {
        const feedId = await editTree(tx, { accountId, now: getTime() }, async (editor) =>
          editor.subscribe({ ...feed, folderId: await resolveFolderChoice(editor, folder) }),
        );
        if (mustReadOverride !== null) await setFeedsMustRead(tx, [feedId], mustReadOverride);
      }),
    onSuccess: () => playHaptic('success'),
    onError: () => playHaptic('error'),
  });
}
