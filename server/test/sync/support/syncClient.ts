import {
  chooseBucketCount,
  computeChecksums,
  encodeDigest,
  getBucketIndex,
  hashRemoteId,
  MAX_ARTICLE_IDS,
  type CompareResponse,
  type MarksResponse,
  type Operation,
  type OperationResponse,
  type PullResponse,
  type RemoteArticle,
  type SetDifference,
} from '@riffle/contract';
import type { DeviceClient } from '../../../../dev/server/deviceClient.ts';

function computeDigest(ids: string[]) {
  return encodeDigest(computeChecksums(new Set(ids), chooseBucketCount(ids.length)));
}

/** A minimal in-memory device, which runs the sync cycle of the wire contract. */
export class SyncClient {
  readonly articles = new Map<string, RemoteArticle>();
  tree: PullResponse['tree'] = null;
  cursor: string | null = null;
  priorityFeedIds: string[] = [];
  needsFullCheck = false;
  private readonly missingIds = new Set<string>();

  constructor(
    public device: DeviceClient,
    readonly tokenRef: string,
  ) {}

  /** Rejects with the error body and its HTTP `status`. */
  async post(path: string, request: object = {}) {
    const { status, body } = await this.device.post(path, { tokenRef: this.tokenRef, ...request });
    if (status >= 300) throw Object.assign(new Error(body.message), body, { status });
    return body;
  }

  async pullPage(): Promise<PullResponse> {
    const { cursor, priorityFeedIds } = this;
    const page: PullResponse = await this.post('/sync/pull', {
      cursor,
      priorityFeedIds,
      treeDigest: this.tree?.digest ?? null,
    });
    this.tree = page.tree ?? this.tree;
    this.cursor = page.cursor;
    this.needsFullCheck ||= page.needsFullCheck;
    for (const article of page.articles) this.articles.set(article.id, { ...article });
    for (const state of page.states) this.updateArticle(state.id, state);
    for (const id of page.deletedIds) this.articles.delete(id);
    return page;
  }

  async pull() {
    const pages = [await this.pullPage()];
    while (pages.at(-1)!.hasMore) pages.push(await this.pullPage());
    return pages;
  }

  async compare(isFullCheck = this.needsFullCheck) {
    const unreadIds = this.listUnreadIds();
    const starredIds = this.listStarredIds();
    const response: CompareResponse = await this.post('/sync/compare', {
      unreadDigest: computeDigest(unreadIds),
      starredDigest: computeDigest(starredIds),
      isFullCheck,
    });
    this.applyDifference(response.unread, unreadIds, (isMember) => ({ isRead: !isMember }));
    this.applyDifference(response.starred, starredIds, (isMember) => ({ isStarred: isMember }));
    this.needsFullCheck = false;
    return response;
  }

  async fetchArticles(ids: string[]): Promise<RemoteArticle[]> {
    return (await this.post('/sync/articles', { ids })).articles;
  }

  async sync({ isFullCheck = false } = {}) {
    const pages = await this.pull();
    await this.compare(isFullCheck || this.needsFullCheck);
    const ids = [...this.missingIds].filter((id) => !this.articles.has(id));
    this.missingIds.clear();
    while (ids.length > 0) {
      for (const article of await this.fetchArticles(ids.splice(0, MAX_ARTICLE_IDS)))
        this.articles.set(article.id, article);
    }
    return pages;
  }

  async mark(field: 'read' | 'starred', value: boolean, ids: string[]) {
    const response: MarksResponse = await this.post('/sync/marks', { field, value, ids });
    for (const id of response.acceptedIds)
      this.updateArticle(id, field === 'read' ? { isRead: value } : { isStarred: value });
    return response;
  }

  applyOperation(operation: Operation): Promise<OperationResponse> {
    return this.post('/sync/operation', { operation });
  }

  /** Sends `operation` again, as after a lost response. */
  async applyTwice(operation: Operation) {
    await this.applyOperation(operation);
    return this.applyOperation(operation);
  }

  async readTree() {
    const page: PullResponse = await this.post('/sync/pull', {
      cursor: this.cursor,
      priorityFeedIds: [],
      treeDigest: null,
    });
    return page.tree!;
  }

  async findFolder(name: string) {
    return (await this.readTree()).folders.find((folder) => folder.name === name)!;
  }

  listUnreadIds() {
    return [...this.articles.values()].filter(({ isRead }) => !isRead).map(({ id }) => id);
  }

  listStarredIds() {
    return [...this.articles.values()].filter(({ isStarred }) => isStarred).map(({ id }) => id);
  }

  private updateArticle(id: string, change: Partial<RemoteArticle>) {
    const article = this.articles.get(id);
    if (article) Object.assign(article, change);
    else this.missingIds.add(id);
  }

  private applyDifference(
    difference: SetDifference | null,
    heldIds: string[],
    toChange: (isMember: boolean) => Partial<RemoteArticle>,
  ) {
    if (!difference) return;
    const bucketIndexes = new Set(difference.buckets.map(({ index }) => index));
    const bucketCount = chooseBucketCount(heldIds.length);
    for (const id of difference.isComplete ? heldIds : []) {
      const isCompared = bucketIndexes.has(getBucketIndex(hashRemoteId(id), bucketCount));
      if (isCompared && !difference.truncatedFeedIds.includes(this.articles.get(id)!.feedId))
        this.updateArticle(id, toChange(false));
    }
    for (const id of difference.buckets.flatMap(({ ids }) => ids)) this.updateArticle(id, toChange(true));
  }
}
