import type { ServiceId } from '@riffle/contract';
import { createHash } from 'node:crypto';
import type { BackendApi } from '@/api/backendApi';
import { createDirectFeedClient } from '@/api/directFeedClient';
import { createTokenStore, type SecretStore } from '@/api/tokenStore';
import { getAccount } from '@/db/accounts';
import { listArticles } from '@/db/articleLists';
import { markScopeRead } from '@/db/bulkMarks';
import { connectDatabase } from '@/db/database';
import type { SqlDriver } from '@/db/driver';
import { listFeeds } from '@/db/feeds';
import { listFolders } from '@/db/folders';
import { markArticles } from '@/db/marks';
import { listQueueEntries } from '@/db/queueEntries';
import { discardChanges } from '@/db/reset';
import { openScope } from '@/db/scopes';
import { editTree, type TreeEditor } from '@/db/treeEditor';
import type { MarkKind, TreeEdit } from '@/domain/changes';
import type { MarkSelection, Scope, View } from '@/domain/scope';
import type { Runtime } from '@/hooks/useRuntime';
import { addSyncedAccount } from '@/sync/accounts';
import { SyncEngine, type SyncTrigger } from '@/sync/engine';
import { StandInBackend } from '../backend/standInBackend';

export function createMemorySecretStore(): SecretStore {
  const secrets = new Map<string, string>();
  return {
    getSecret: async (key) => secrets.get(key) ?? null,
    setSecret: async (key, value) => void secrets.set(key, value),
    deleteSecret: async (key) => void secrets.delete(key),
  };
}

/** The real database and engine, with a stand-in backend, a manual clock and manual timers. */
export class TestDevice {
  now = Date.UTC(2027, 0, 8, 12);
  isOnline = true;
  retentionDays: number | null = 90;
  runtime!: Runtime;
  readonly backend = new StandInBackend();
  readonly timers = new Set<{ callback: () => void; dueAt: number }>();
  readonly reportedErrors: unknown[] = [];
  private readonly tokens = createTokenStore(createMemorySecretStore(), () => 'https://backend.example');

  /** `api` replaces the stand-in backend. */
  constructor(
    readonly driver: SqlDriver,
    private readonly api?: BackendApi,
  ) {}

  get db() {
    return this.runtime.db;
  }

  /** Starts the app's process. The database and the tokens outlive it. */
  async launch(driver = this.driver) {
    this.timers.clear();
    const { db, preparation } = connectDatabase(driver);
    await preparation;
    const environment: Omit<Runtime, 'engine'> = {
      db,
      api: this.api ?? this.backend,
      tokens: this.tokens,
      ...createDirectFeedClient(fetch),
      hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
      isOnline: () => this.isOnline,
      getTime: () => this.now,
      startTimer: (callback, delayMs) => {
        const timer = { callback, dueAt: this.now + delayMs };
        this.timers.add(timer);
        return () => this.timers.delete(timer);
      },
      getRetentionDays: () => this.retentionDays,
      notifyChange: () => {},
      reportError: (error) => this.reportedErrors.push(error),
    };
    this.runtime = { ...environment, engine: new SyncEngine(environment) };
    return this;
  }

  async addAccount(serviceId: ServiceId = 'freshrss', username = 'reader') {
    const session = await this.backend.testSession({ service: serviceId, username });
    const { id } = await addSyncedAccount(this.runtime, serviceId, session);
    return { accountId: id, service: this.backend.getService(session.tokenRef) };
  }

  async sync(trigger: SyncTrigger = 'manual') {
    await this.runtime.engine.syncAllAccounts(trigger);
    await this.runtime.engine.maintainLibrary();
    if (this.reportedErrors.length > 0) throw this.reportedErrors[0];
  }

  async getAccount(accountId: number) {
    return (await getAccount(this.db, accountId))!;
  }

  openScope(view: Partial<View> = {}, blockedDomains: string[] = []) {
    const fullView: View = { source: { kind: 'all' }, query: '', filter: 'unread', order: 'newest', ...view };
    return openScope(this.db, fullView, { now: this.now, blockedDomains });
  }

  listScope(scope: Scope) {
    return listArticles(this.db, scope, { limit: 1_000_000 });
  }

  /** Lists the unread articles of all accounts, unless `view` says otherwise. */
  async listArticles(view: Partial<View> = {}) {
    return this.listScope(await this.openScope(view));
  }

  async listTitles(view: Partial<View> = {}) {
    return (await this.listArticles(view)).map((article) => article.title);
  }

  async markByTitle(kind: MarkKind, ...titles: string[]) {
    const rows = await this.db
      .selectFrom('articleDetails')
      .select('articleId')
      .where('title', 'in', titles)
      .execute();
    return markArticles(
      this.db,
      rows.map((row) => row.articleId),
      kind,
      this.now,
    );
  }

  markScope(scope: Scope, selection: MarkSelection = { kind: 'all' }, keepsMustReadUnread = false) {
    return markScopeRead(this.db, { scope, selection, keepsMustReadUnread, scopeTitle: 'Scope' }, this.now);
  }

  editTree<Result>(accountId: number, runEdits: (editor: TreeEditor) => Promise<Result>) {
    return editTree(this.db, { accountId, now: this.now }, runEdits);
  }

  applyEdit(accountId: number, edit: TreeEdit) {
    return this.editTree(accountId, (editor) => editor.applyEdit(edit));
  }

  subscribe(accountId: number, feedUrl: string, folderId: number | null = null) {
    return this.editTree(accountId, (editor) =>
      editor.subscribe({ feedUrl, title: '', siteUrl: null, folderId }),
    );
  }

  createFolder(accountId: number, name: string, parentId: number | null = null) {
    return this.editTree(accountId, (editor) => editor.createFolder(name, parentId));
  }

  async findFeed(title: string) {
    return (await listFeeds(this.db)).find((feed) => feed.title === title)!;
  }

  async findFolder(name: string) {
    return (await listFolders(this.db)).find((folder) => folder.name === name)!;
  }

  listQueue() {
    return listQueueEntries(this.db);
  }

  async resetQueue() {
    const changeIds = (await this.listQueue()).map((entry) => entry.id);
    return (await discardChanges(this.db, changeIds, this.now))!;
  }
}
