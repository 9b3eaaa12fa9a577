import { expect, test } from 'vitest';
import type { Scope } from '@/domain/scope';
import { createCrashingDriver, rollBackOpenTransaction } from '../../test/library/crashingDriver';
import { createSyncedDevice } from '../../test/library/fixtures';
import { listBulkMarks, markScopeRead, undoBulkMark, type BulkMarkRequest } from './bulkMarks';

/** More than a bulk mark runs. */
const MAX_STATEMENT_COUNT = 20;

function buildRequest(scope: Scope, overrides: Partial<BulkMarkRequest> = {}): BulkMarkRequest {
  return { scope, selection: { kind: 'all' }, keepsMustReadUnread: false, scopeTitle: 'All', ...overrides };
}

/** Marks all of A and B, and fails every statement after the mark has been reported. */
async function createDeviceWithUnappliedMark() {
  const { device } = await createSyncedDevice(['A', 'B']);
  const driver = createCrashingDriver(device.driver);
  await device.launch(driver);
  const marking = markScopeRead(device.db, buildRequest(await device.openScope()), device.now, () => {
    driver.remainingStatementCount = 0;
  });
  await expect(marking).rejects.toThrow('killed');
  driver.remainingStatementCount = Infinity;
  return device;
}

test.each([...Array(MAX_STATEMENT_COUNT).keys()])(
  'after a crash at statement %i, the service gets the whole mark if it was reported, and otherwise none of it',
  async (statementCount) => {
    const { device, service } = await createSyncedDevice(['A', 'B']);
    const request = buildRequest(await device.openScope());
    const driver = createCrashingDriver(device.driver);
    await device.launch(driver);
    driver.remainingStatementCount = statementCount;
    let reportedCount = 0;

    await Promise.allSettled([
      markScopeRead(device.db, request, device.now, (result) => (reportedCount = result.articleCount)),
    ]);
    await rollBackOpenTransaction(device.driver);
    await device.launch();
    await device.sync();

    expect(service.listIds((article) => article.isRead)).toHaveLength(reportedCount);
  },
);

test('a query sent when the mark is reported sees all of it', async () => {
  const { device } = await createSyncedDevice(['A', 'B']);
  let unreadTitles: Promise<string[]> | undefined;

  await markScopeRead(device.db, buildRequest(await device.openScope()), device.now, () => {
    unreadTitles = device.listTitles();
  });

  expect(await unreadTitles).toEqual([]);
});

test('the result names the loaded rows that the mark covers', async () => {
  const { device } = await createSyncedDevice(['A', 'B', 'C']);
  const [first, second] = await device.listArticles();
  const request = buildRequest(await device.openScope(), {
    selection: { kind: 'below', position: first },
    loadedArticleIds: [first.id, second.id],
  });

  expect(await markScopeRead(device.db, request, device.now)).toMatchObject({
    articleCount: 2,
    markedLoadedIds: [second.id],
  });
});

test('a mark that is applied at the next launch does not override a later unread mark', async () => {
  const device = await createDeviceWithUnappliedMark();
  await device.markByTitle('read', 'A');
  await device.markByTitle('unread', 'A');

  await device.launch();

  expect(await device.listTitles()).toEqual(['A']);
});

test('a mark that is undone before it was applied stays undone', async () => {
  const device = await createDeviceWithUnappliedMark();
  const [mark] = await listBulkMarks(device.db);

  await undoBulkMark(device.db, mark, device.now);
  await device.launch();

  expect(await device.listTitles()).toEqual(['A', 'B']);
});
