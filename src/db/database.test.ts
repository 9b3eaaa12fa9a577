import { expect, test } from 'vitest';
import { addLocalAccount } from '@/sync/accounts';
import { openMemoryDriver } from '../../test/library/memoryDriver';
import { listAccounts } from './accounts';
import { connectDatabase } from './database';
import { migrateDatabase } from './migrations';
import { INITIAL_SCHEMA } from './migrations/001-initial';

const FIRST_MIGRATION = ['create table notes (text)', "insert into notes values ('kept')"];
const VERSION_1_ROWS = [
  "insert into accounts (service, username, userId) values ('local', '', '')",
  "insert into feeds (accountId, confirmed, title, feedUrl, urlKey) values (1, '{}', 'News', '', '')",
  `insert into articles (
    accountId, feedId, publishedAt, arrivedAt, remoteHash, isRead, confirmedRead, isStarred, confirmedStarred
  ) values (1, 1, 0, 0, 0, 0, 0, 0, 0)`,
  "insert into articleDetails (articleId, remoteId, title, excerpt, contentHash) values (1, 'a', 'Kept', '', 42)",
];

test('a later migration keeps the rows of an earlier version', async () => {
  const driver = await openMemoryDriver();
  await migrateDatabase(driver, [FIRST_MIGRATION]);

  await migrateDatabase(driver, [FIRST_MIGRATION, ['alter table notes add author']]);

  expect((await driver.query('select * from notes', [])).rows).toEqual([{ text: 'kept', author: null }]);
});

test('a failing migration changes nothing', async () => {
  const driver = await openMemoryDriver();

  await expect(migrateDatabase(driver, [FIRST_MIGRATION, ['delete from notes', 'invalid']])).rejects.toThrow(
    'syntax',
  );

  expect((await driver.query('select * from notes', [])).rows).toEqual([{ text: 'kept' }]);
});

test('a database from a newer build is refused', async () => {
  const driver = await openMemoryDriver();
  await driver.query('pragma user_version = 999', []);

  await expect(connectDatabase(driver).preparation).rejects.toThrow('version 999');
});

test('a query sent before the migrations have run waits for them', async () => {
  const { db } = connectDatabase(await openMemoryDriver());

  expect(await listAccounts(db)).toEqual([]);
});

test("a rollback does not undo another caller's write", async () => {
  const { db } = connectDatabase(await openMemoryDriver());
  const failingTransaction = db.transaction().execute(async () => {
    await new Promise((resolve) => setImmediate(resolve));
    throw new Error('Rolled back.');
  });

  await Promise.allSettled([failingTransaction, addLocalAccount({ db })]);

  expect(await listAccounts(db)).toHaveLength(1);
});

test('a library of format version 1 opens with its articles', async () => {
  const driver = await openMemoryDriver();
  await migrateDatabase(driver, [[...INITIAL_SCHEMA, ...VERSION_1_ROWS]]);

  const { db } = connectDatabase(driver);

  expect(await db.selectFrom('articleDetails').select(['title', 'detailsHash']).execute()).toEqual([
    { title: 'Kept', detailsHash: 42 },
  ]);
});
