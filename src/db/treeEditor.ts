import { getUrlKey } from '@riffle/feeds/urls';

import type { AccountService } from '@/domain/accounts';
import { getFeedPatch, getFolderPatch, type TreeEdit } from '@/domain/changes';
import { isEditSynced, validateEdit } from '@/domain/editRules';
import { EditError } from '@/domain/tree';
import { applyEditToTree, type VisibleTree } from '@/domain/treeProjection';

import { getAccount } from './accounts';
import { clearFeedSettings, insertHiddenFeed, purgeFeed, reuseHiddenFeed } from './feeds';
import { insertHiddenFolder } from './folders';
import { insertChange, insertChanges } from './pendingChanges';
import type { Database } from './schema';
import { runInTransaction } from './sqlHelpers';
import { loadAccountTree, rebuildTree, type AccountTree } from './treeLayers';

export interface Subscription {
  feedUrl: string;
  /** Shown until the feed or its service supplies a title. */
  title: string;
  siteUrl: string | null;
  folderId: number | null;
}

async function writeLocalLayer(
  tx: Database,
  table: 'feeds' | 'folders',
  id: number,
  patch: object,
): Promise<void> {
  const row = await tx
    .selectFrom(table)
    .select(['confirmed', 'local'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const confirmed: Record<string, unknown> = JSON.parse(row.confirmed);
  // A field that is edited back to the service's value is no longer a local edit.
  const localFields = Object.entries({ ...JSON.parse(row.local), ...patch }).filter(
    ([field, value]) => !confirmed.isPresent || JSON.stringify(value) !== JSON.stringify(confirmed[field]),
  );
  await tx
    .updateTable(table)
    .set({ local: JSON.stringify(Object.fromEntries(localFields)) })
    .where('id', '=', id)
    .execute();
}

/** Validates edits of one account's tree, and routes each to the queue or the local layer. See `editTree`. */
export class TreeEditor {
  readonly service: AccountService;
  /** The tree with every edit so far applied. */
  readonly visible: VisibleTree;
  readonly queuedEdits: TreeEdit[] = [];
  private readonly feedIdsByUrlKey: Map<string, number>;
  private readonly remoteFolderIds: Set<number>;

  constructor(
    private readonly tx: Database,
    private readonly account: { id: number; service: AccountService },
    tree: AccountTree,
  ) {
    this.service = account.service;
    this.visible = tree.visible;
    const presentLast = [...tree.feeds].sort((first, second) => first.isPresent - second.isPresent);
    this.feedIdsByUrlKey = new Map(presentLast.map((feed) => [feed.urlKey, feed.id]));
    this.remoteFolderIds = new Set(
      tree.folders.filter(({ remoteId }) => remoteId !== null).map(({ id }) => id),
    );
  }

  async applyEdit(edit: TreeEdit): Promise<void> {
    validateEdit(this.service, this.visible, edit);
    applyEditToTree(this.visible, edit);
    if (isEditSynced(this.service, edit.kind)) this.queuedEdits.push(edit);
    else if (edit.kind === 'unsubscribe') await this.removeLocalFeed(edit.feedId);
    else if ('feedId' in edit) await writeLocalLayer(this.tx, 'feeds', edit.feedId, getFeedPatch(edit));
    else await writeLocalLayer(this.tx, 'folders', edit.folderId, getFolderPatch(edit));
  }

  private async removeLocalFeed(feedId: number): Promise<void> {
    await purgeFeed(this.tx, feedId);
    await clearFeedSettings(this.tx, feedId);
  }

  /** Returns the feed's id. */
  async subscribe({ folderId, ...feed }: Subscription): Promise<number> {
    const urlKey = getUrlKey(feed.feedUrl);
    let feedId = this.feedIdsByUrlKey.get(urlKey);
    if (feedId === undefined) {
      const title = feed.title || urlKey;
      feedId = await insertHiddenFeed(this.tx, {
        ...feed,
        title,
        accountId: this.account.id,
        remoteId: null,
      });
      this.feedIdsByUrlKey.set(urlKey, feedId);
      this.visible.feeds.set(feedId, { isPresent: false, title, folderIds: [] });
    } else if (!this.visible.feeds.get(feedId)?.isPresent) {
      await reuseHiddenFeed(this.tx, feedId, feed.feedUrl);
    }
    const folderIds = folderId === null ? [] : [folderId];
    await this.applyEdit({ kind: 'subscribe', feedId, folderIds });
    if (
      folderId !== null &&
      !isEditSynced(this.service, 'createFolder') &&
      !this.remoteFolderIds.has(folderId)
    ) {
      await this.applyEdit({ kind: 'moveFeed', feedId, folderIds });
    }
    return feedId;
  }

  /** Returns the folder's id. On a service with flat folders, the nesting is a local edit. */
  async createFolder(name: string, parentId: number | null): Promise<number> {
    const folderId = await insertHiddenFolder(this.tx, this.account.id, name);
    this.visible.folders.set(folderId, { isPresent: false, name, parentId: null });
    const isFlat = isEditSynced(this.service, 'createFolder') && !isEditSynced(this.service, 'moveFolder');
    await this.applyEdit({ kind: 'createFolder', folderId, name, parentId: isFlat ? null : parentId });
    if (isFlat && parentId !== null) await this.applyEdit({ kind: 'moveFolder', folderId, parentId });
    return folderId;
  }
}

/** Runs edits of one account's tree in one transaction: they show at once, and are queued with it. */
export function editTree<Result>(
  db: Database,
  { accountId, now }: { accountId: number; now: number },
  runEdits: (editor: TreeEditor, tx: Database) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(db, async (tx) => {
    const account = await getAccount(tx, accountId);
    if (!account) throw new EditError('not_found', `Account ${accountId} does not exist.`);
    const editor = new TreeEditor(tx, account, await loadAccountTree(tx, accountId));
    const result = await runEdits(editor, tx);
    await insertChanges(
      tx,
      editor.queuedEdits.map((content) => ({ accountId, createdAt: now, content })),
    );
    await rebuildTree(tx, accountId);
    return result;
  });
}

export async function saveToReadLater(
  db: Database,
  { accountId, url, title }: { accountId: number; url: string; title: string },
  now: number,
): Promise<void> {
  await insertChange(db, { accountId, createdAt: now, content: { kind: 'saveArticle', url, title } });
}
