import {
  SERVICES,
  type FolderRef,
  type Operation,
  type OperationResponse,
  type RemoteArticle,
  type RemoteFeed,
  type RemoteFolder,
  type ServiceId,
} from '@riffle/contract';
import { FailureError } from '@/domain/failures';

/** One user's state on a sync service. Where folders are implicit, a folder's id derives from its name. */
export class StandInService {
  folders: RemoteFolder[] = [];
  feeds: RemoteFeed[] = [];
  /** In arrival order. */
  readonly articles = new Map<string, RemoteArticle & { sequence: number }>();
  private lastSequence = 0;

  constructor(readonly serviceId: ServiceId) {}

  addFolder(name: string, parentId: string | null = null) {
    const existing = this.folders.find((folder) => folder.name === name);
    if (existing) return existing;
    const folder = { id: this.createFolderId(name), name, parentId };
    this.folders.push(folder);
    return folder;
  }

  addFeed(title: string, overrides: Partial<RemoteFeed> = {}) {
    const siteUrl = `https://${title.toLowerCase().replaceAll(' ', '-')}.example/`;
    const feed = {
      id: `feed/${++this.lastSequence}`,
      title,
      feedUrl: `${siteUrl}feed`,
      siteUrl,
      folderIds: [],
      ...overrides,
    };
    this.feeds.push(feed);
    return feed as RemoteFeed;
  }

  addArticle(feed: RemoteFeed, overrides: Partial<RemoteArticle> = {}) {
    const sequence = ++this.lastSequence;
    const article = {
      id: `item/${sequence}`,
      sequence,
      feedId: feed.id,
      title: `Article ${sequence}`,
      url: `${feed.siteUrl}${sequence}`,
      author: null,
      contentHtml: '<p>Text</p>',
      imageUrl: null,
      publishedAt: null,
      isRead: false,
      isStarred: false,
      ...overrides,
    };
    this.articles.set(article.id, article);
    return article;
  }

  addArticles(feed: RemoteFeed, count: number, overrides: Partial<RemoteArticle> = {}) {
    return Array.from({ length: count }, () => this.addArticle(feed, overrides));
  }

  listIds(matches: (article: RemoteArticle) => boolean) {
    return [...this.articles.values()].filter(matches).map((article) => article.id);
  }

  applyOperation(operation: Operation): OperationResponse {
    switch (operation.kind) {
      case 'subscribe': {
        const { feedUrl, folder } = operation;
        const feed =
          this.feeds.find((other) => other.feedUrl === feedUrl) ??
          this.addFeed(new URL(feedUrl).host, { feedUrl });
        return this.fileFeed(feed, folder ? [folder] : []);
      }
      case 'unsubscribe':
        this.feeds = this.feeds.filter((feed) => feed.id !== operation.feedId);
        for (const id of this.listIds((article) => article.feedId === operation.feedId))
          this.articles.delete(id);
        break;
      case 'renameFeed':
        findById(this.feeds, operation.feedId).title = operation.title;
        break;
      case 'moveFeed':
        return this.fileFeed(findById(this.feeds, operation.feedId), operation.folders);
      case 'createFolder':
        return { feed: null, folders: [this.addFolder(operation.name, operation.parentId)] };
      case 'renameFolder':
        return { feed: null, folders: [this.renameFolder(operation.folderId, operation.name)] };
      case 'moveFolder':
        findById(this.folders, operation.folderId).parentId = operation.parentId;
        break;
      case 'deleteFolder':
        this.folders = this.folders.filter((folder) => folder.id !== operation.folderId);
        this.replaceFolderId(operation.folderId, null);
        break;
      case 'saveArticle':
        if (this.listIds((article) => article.url === operation.url).length === 0) {
          this.addArticle(this.feeds[0] ?? this.addFeed('Saved'), {
            url: operation.url,
            title: operation.title,
          });
        }
    }
    return { feed: null, folders: [] };
  }

  hasImplicitFolders() {
    return SERVICES[this.serviceId].capabilities.createFolder === 'implicit';
  }

  private createFolderId(name: string) {
    return this.hasImplicitFolders() ? `label/${name}` : `folder/${++this.lastSequence}`;
  }

  private fileFeed(feed: RemoteFeed, refs: FolderRef[]) {
    const folders = refs.map((ref) =>
      ref.id === null || this.hasImplicitFolders()
        ? this.addFolder(ref.name)
        : findById(this.folders, ref.id),
    );
    feed.folderIds = folders.map((folder) => folder.id);
    return { feed, folders };
  }

  private renameFolder(folderId: string, name: string) {
    const folder = this.folders.find((other) => other.name === name) ?? findById(this.folders, folderId);
    folder.name = name;
    if (this.hasImplicitFolders()) {
      folder.id = this.createFolderId(name);
      this.replaceFolderId(folderId, folder.id);
    }
    return folder;
  }

  private replaceFolderId(oldId: string, newId: string | null) {
    for (const feed of this.feeds)
      feed.folderIds = feed.folderIds.flatMap((id) => (id === oldId ? (newId ?? []) : id));
    for (const folder of this.folders) if (folder.parentId === oldId) folder.parentId = newId;
  }
}

function findById<Item extends { id: string }>(items: Item[], id: string) {
  const item = items.find((other) => other.id === id);
  if (!item) throw new FailureError({ code: 'rejected', message: `${id} does not exist.` });
  return item;
}
