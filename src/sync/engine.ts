import { listAccounts } from '@/db/accounts';
import { checkpointDatabase } from '@/db/database';
import { pruneLibrary } from '@/db/retention';
import { indexNextBatch } from '@/db/searchIndex';
import { HOUR_MS, SECOND_MS } from '@/domain/time';

import type { SyncEnvironment, SyncProgress, SyncRequest } from './environment';
import { runAccount } from './runAccount';
import { mergeRequests, planRetry } from './schedule';
import { createSerialRunner } from './serialRunner';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_TIMER_DELAY_MS = HOUR_MS;

const REQUESTS = {
  /** The reader changed something. */
  edit: { pull: 'none', skipsBackoff: false },
  /** Launch, return to the app, reconnect, or the system's background task. */
  automatic: { pull: 'ifDue', skipsBackoff: true },
  /** Pull to refresh, sign-in, or a recheck. */
  manual: { pull: 'always', skipsBackoff: true },
} satisfies Record<string, SyncRequest>;

export type SyncTrigger = keyof typeof REQUESTS;

/** `progress`: `getProgress` has a new value. `pulled`: an account has ended a pull, which may have brought articles. */
export type EngineEvent = 'progress' | 'pulled';

/** Runs accounts side by side, and one send or pull at a time within each. */
export class SyncEngine {
  private readonly runners = new Map<number, (request: SyncRequest) => Promise<void>>();
  private readonly retryCancellers = new Map<number, () => void>();
  private readonly listeners: Record<EngineEvent, Set<() => void>> = {
    progress: new Set(),
    pulled: new Set(),
  };
  private progressByAccountId: ReadonlyMap<number, SyncProgress> = new Map();

  constructor(private readonly environment: SyncEnvironment) {}

  /** Prunes old articles and brings the search index up to date. It follows every pull. */
  readonly maintainLibrary = createSerialRunner<void>(
    async () => {
      const { db, getRetentionDays, getTime, notifyChange } = this.environment;
      await pruneLibrary(db, getRetentionDays(), getTime());
      // Indexing would halve the speed of a pull, whose end resumes it.
      while (!this.isPulling() && (await indexNextBatch(db))) notifyChange(['search']);
      await checkpointDatabase(db);
    },
    () => undefined,
  );

  /** Never rejects: a failure of the sync is recorded on the account. */
  async syncAccount(accountId: number, trigger: SyncTrigger): Promise<void> {
    await this.requestRun(accountId, REQUESTS[trigger]);
  }

  async syncAllAccounts(trigger: SyncTrigger): Promise<void> {
    const accounts = await listAccounts(this.environment.db).catch(this.environment.reportError);
    await Promise.all((accounts ?? []).map((account) => this.syncAccount(account.id, trigger)));
  }

  /** Returns the progress of the accounts that are syncing now. The map is replaced on each change. */
  getProgress(): ReadonlyMap<number, SyncProgress> {
    return this.progressByAccountId;
  }

  /** Whether any account is fetching articles now. */
  isPulling(): boolean {
    return [...this.progressByAccountId.values()].some(({ phase }) => phase !== 'sending');
  }

  addListener(event: EngineEvent, listener: () => void): () => void {
    this.listeners[event].add(listener);
    return () => this.listeners[event].delete(listener);
  }

  private emitEvent(event: EngineEvent): void {
    for (const listener of this.listeners[event]) listener();
  }

  private setProgress(accountId: number, progress: SyncProgress | null): void {
    const progressByAccountId = new Map(this.progressByAccountId);
    if (progress) progressByAccountId.set(accountId, progress);
    else if (!progressByAccountId.delete(accountId)) return;
    this.progressByAccountId = progressByAccountId;
    this.emitEvent('progress');
  }

  private requestRun(accountId: number, request: SyncRequest): Promise<void> {
    const runner =
      this.runners.get(accountId) ??
      createSerialRunner((next) => this.executeRun(accountId, next), mergeRequests);
    this.runners.set(accountId, runner);
    return runner(request).catch(this.environment.reportError);
  }

  private async executeRun(accountId: number, request: SyncRequest): Promise<void> {
    this.retryCancellers.get(accountId)?.();
    let hasPulled = false;
    const reportProgress = (progress: SyncProgress): void => {
      hasPulled ||= progress.phase !== 'sending';
      this.setProgress(accountId, progress);
    };
    await runAccount({ ...this.environment, request, reportProgress }, accountId).finally(() =>
      this.setProgress(accountId, null),
    );
    if (hasPulled) this.emitEvent('pulled');
    // The previous launch may have left articles to index.
    if (hasPulled || request.pull !== 'none') this.maintainLibrary().catch(this.environment.reportError);
    await this.scheduleRetry(accountId);
  }

  private async scheduleRetry(accountId: number): Promise<void> {
    const retry = await planRetry(this.environment, accountId);
    if (!retry) return;
    const { startTimer, getTime } = this.environment;
    const delayMs = Math.min(Math.max(retry.retryAt - getTime(), MIN_RETRY_DELAY_MS), MAX_TIMER_DELAY_MS);
    this.retryCancellers.set(
      accountId,
      startTimer(() => void this.requestRun(accountId, retry.request), delayMs),
    );
  }
}
