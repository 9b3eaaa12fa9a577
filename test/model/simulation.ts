import type { MarksRequest, OperationRequest, ServiceId } from '@riffle/contract';
import { expect } from 'vitest';
import type { SqlDriver } from '@/db/driver';
import { discardChanges, restoreReceipt } from '@/db/reset';
import { isMark } from '@/domain/changes';
import { FailureError } from '@/domain/failures';
import { ISSUE_ATTEMPT_COUNT } from '@/domain/queueRules';
import { HOUR_MS } from '@/domain/time';
import type { RecordedRequest } from '../backend/standInBackend';
import type { StandInService } from '../backend/standInService';
import { createCrashingDriver, rollBackOpenTransaction } from '../library/crashingDriver';
import { TestDevice } from '../library/testDevice';
import { applyEditElsewhere, applyEditHere, getTargetKeys } from './edits';
import { isMarkKey, Oracle } from './oracle';
import { readDevice, readService } from './snapshots';
import {
  ARTICLE_TITLES,
  PERMANENT_FEED_URLS,
  PERMANENT_FOLDER_LETTERS,
  TRANSIENT_FOLDER_LETTER,
  type Fault,
  type ModelEdit,
  type Step,
} from './steps';

/** Drives the real engine and SQLite against a stateful service, and reports each event to the oracle. */
export class Simulation {
  private readonly oracle = new Oracle();
  /** Keys whose feed or folder either side may have deleted first. For them, only agreement is checked. */
  private readonly contestedKeys = new Set<string>();
  private editCount = 0;
  private receiptId = 0;

  private constructor(
    private readonly device: TestDevice,
    private readonly accountId: number,
    private readonly service: StandInService,
  ) {
    // An implicit folder exists only with a feed, and a rename ends its identity.
    if (!service.hasImplicitFolders()) return;
    for (const letter of [...PERMANENT_FOLDER_LETTERS, TRANSIENT_FOLDER_LETTER])
      this.contestedKeys.add(`name:${letter}`);
  }

  static async start(driver: SqlDriver, serviceId: ServiceId) {
    const device = await new TestDevice(driver).launch();
    const { accountId, service } = await device.addAccount(serviceId);
    device.backend.pageSize = 2;
    const [folder] = PERMANENT_FOLDER_LETTERS.map((letter) => service.addFolder(letter));
    const feeds = PERMANENT_FEED_URLS.map((feedUrl) =>
      service.addFeed('Feed', { feedUrl, folderIds: [folder!.id] }),
    );
    ARTICLE_TITLES.forEach((title, index) => service.addArticle(feeds[index % feeds.length]!, { title }));
    await device.sync();
    return new Simulation(device, accountId, service);
  }

  async runStep(step: Step) {
    if (step.type === 'editHere') await this.editHere(step.edit);
    if (step.type === 'editElsewhere') this.editElsewhere(step.edit);
    if (step.type === 'publish') this.service.addArticle(this.service.feeds[0]!);
    if (step.type === 'reset') await this.resetQueue(step.isMarksOnly);
    if (step.type === 'restore') await this.restoreLastReceipt();
    if (step.type === 'sync') await this.syncWithFault(step.fault);
    if (step.type === 'failUntilIssue') await this.failUntilIssue();
    this.oracle.checkVisible(await readDevice(this.device));
  }

  /** Syncs without faults, then checks that both sides agree and that no edit was lost. */
  async verifyFinalState() {
    await this.syncWithFault({ type: 'none' });
    const remaining = await this.device.listQueue();
    expect(remaining.filter((entry) => isMark(entry.content))).toEqual([]);
    expect(remaining[0]?.isRejected ?? true).toBe(true);
    await this.device.resetQueue();
    await this.syncWithFault({ type: 'none' });

    const service = readService(this.service);
    expect(this.oracle.violations).toEqual([]);
    expect(await readDevice(this.device)).toEqual(service);
    for (const [key, value] of this.oracle.expectedValues) {
      if (!this.contestedKeys.has(key)) expect(service[key], key).toBe(value);
    }
  }

  private async editHere(edit: ModelEdit) {
    const before = await readDevice(this.device);
    await applyEditHere(this.device, this.accountId, edit, ++this.editCount);
    const after = await readDevice(this.device);
    for (const key of this.trackKeys(edit)) {
      if (!isMarkKey(key) || before[key] !== after[key]) this.oracle.recordLocalEdit(key, after[key]);
    }
  }

  private editElsewhere(edit: ModelEdit) {
    applyEditElsewhere(this.service, edit, ++this.editCount);
    const after = readService(this.service);
    for (const key of this.trackKeys(edit)) {
      this.oracle.recordRemoteEdit(key, after[key]);
      // A feed or folder that is created again elsewhere is a new one, which an edit made here does not name.
      if (edit.type === 'toggleFeed' || edit.type === 'toggleFolder') this.contestedKeys.add(key);
    }
  }

  private trackKeys(edit: ModelEdit) {
    const keys = getTargetKeys(edit);
    if ('destination' in edit && edit.destination === TRANSIENT_FOLDER_LETTER) {
      for (const key of keys) this.contestedKeys.add(key);
    }
    return keys;
  }

  private async resetQueue(isMarksOnly: boolean) {
    const entries = (await this.device.listQueue()).filter((entry) => !isMarksOnly || isMark(entry.content));
    const receipt = await discardChanges(
      this.device.db,
      entries.map((entry) => entry.id),
      this.device.now,
    );
    if (!receipt) return;
    this.receiptId = receipt.id;
    this.oracle.recordReset((key) => !isMarksOnly || isMarkKey(key), readService(this.service));
  }

  private async restoreLastReceipt() {
    const before = await readDevice(this.device);
    await restoreReceipt(this.device.db, this.receiptId, this.device.now);
    this.oracle.recordRestore(before, await readDevice(this.device));
  }

  private recordRequest({ method, body }: RecordedRequest) {
    if (method === 'sendMarks') {
      const { field, value, ids } = body as MarksRequest;
      for (const id of ids) this.oracle.recordSend(`${field}:${this.service.articles.get(id)!.title}`, value);
    }
    if (method !== 'sendOperation') return;
    const { operation } = body as OperationRequest;
    const feed = this.service.feeds.find(({ id }) => 'feedId' in operation && id === operation.feedId);
    if (operation.kind === 'subscribe') this.oracle.recordSend(`subscribed:${operation.feedUrl}`, true);
    if (operation.kind === 'unsubscribe' && feed)
      this.oracle.recordSend(`subscribed:${feed.feedUrl}`, undefined);
    if (operation.kind === 'renameFeed' && feed)
      this.oracle.recordSend(`title:${feed.feedUrl}`, operation.title);
    if (operation.kind === 'moveFeed' && !this.contestedKeys.has(`folder:${feed!.feedUrl}`)) {
      this.oracle.recordSend(`folder:${feed!.feedUrl}`, operation.folders[0]?.name[0] ?? 'root');
    }
    if (operation.kind === 'deleteFolder')
      this.oracle.recordSend(`name:${TRANSIENT_FOLDER_LETTER}`, undefined);
    if ('name' in operation && !this.service.hasImplicitFolders())
      this.oracle.recordSend(`name:${operation.name[0]}`, operation.name);
  }

  private injectFault(fault: Fault) {
    const { device } = this;
    let requestIndex = -1;
    const isFaultyRequest = () => 'requestIndex' in fault && fault.requestIndex === requestIndex;
    device.backend.beforeRequest = (request) => {
      requestIndex += 1;
      device.backend.failureStatus = fault.type === 'status' && isFaultyRequest() ? fault.status : null;
      if (fault.type === 'disconnect' && isFaultyRequest()) device.isOnline = false;
      if (!device.isOnline) throw new FailureError({ code: 'backend_unreachable', message: 'Disconnected.' });
      if (!device.backend.failureStatus) this.recordRequest(request);
    };
    device.backend.afterRequest = async () => {
      if (fault.type === 'lostReply' && isFaultyRequest())
        throw new FailureError({ code: 'timeout', message: 'No reply.' });
      if (fault.type !== 'lateReply' || !isFaultyRequest()) return;
      for (const action of fault.actions) {
        await this.runStep(action).catch((error) => this.oracle.violations.push(String(error)));
      }
    };
  }

  private async failUntilIssue() {
    for (let attempt = 0; attempt < ISSUE_ATTEMPT_COUNT; attempt += 1)
      await this.syncWithFault({ type: 'status', requestIndex: 0, status: 500 });
  }

  private async syncUntilCrash(statementIndex: number) {
    const { device } = this;
    const crashingDriver = createCrashingDriver(device.driver);
    await device.launch(crashingDriver);
    crashingDriver.remainingStatementCount = statementIndex;
    await Promise.allSettled([device.sync()]);
    await rollBackOpenTransaction(device.driver);
    device.reportedErrors.length = 0;
    await device.launch();
  }

  private async syncWithFault(fault: Fault) {
    this.device.now += HOUR_MS;
    this.injectFault(fault);
    await (fault.type === 'crash' ? this.syncUntilCrash(fault.statementIndex) : this.device.sync());
    this.device.isOnline = true;
    const { lastFailure } = await this.device.getAccount(this.accountId);
    expect(lastFailure?.code, lastFailure?.message).not.toBe('unknown');
    this.oracle.recordSyncEnd({ isComplete: fault.type === 'none' });
  }
}
