import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSyncedDevice } from '../../test/library/fixtures';
import { setFeedsMustRead, setFoldersMustRead } from './mustRead';
import { countUnreadMustRead } from './mustReadView';

const MUST_READ = { source: { kind: 'mustRead' } } as const;

/** The feed "News", with the article "A", is in the flagged folder "Vital". */
async function createFlaggedFolder() {
  const setup = await createSyncedDevice(['A']);
  const { device, service, feed } = setup;
  feed.folderIds = [service.addFolder('Vital').id];
  await device.sync();
  const { id: folderId } = await device.findFolder('Vital');
  await setFoldersMustRead(device.db, [folderId], true);
  return { ...setup, folderId, feedId: (await device.findFeed('News')).id };
}

test('membership queues nothing', async () => {
  const { device } = await createFlaggedFolder();

  expect(await device.listTitles(MUST_READ)).toEqual(['A']);
  expect(await device.listQueue()).toEqual([]);
});

test('a later feed in a subfolder inherits the flag', async () => {
  const { device, accountId, folderId } = await createFlaggedFolder();

  const feedId = await device.subscribe(
    accountId,
    'https://blog.example/feed',
    await device.createFolder(accountId, 'Inner', folderId),
  );

  expect((await device.openScope(MUST_READ)).feedIds).toContain(feedId);
});

test("a feed's own exclusion overrides its folder", async () => {
  const { device, feedId } = await createFlaggedFolder();

  await setFeedsMustRead(device.db, [feedId], false);

  expect(await device.listTitles(MUST_READ)).toEqual([]);
});

test("removing a folder's flag takes its feeds out", async () => {
  const { device, folderId } = await createFlaggedFolder();

  await setFoldersMustRead(device.db, [folderId], false);

  expect(await device.listTitles(MUST_READ)).toEqual([]);
});

describe("a folder's flag survives a rename that changes its remote id", () => {
  test('made here', async () => {
    const { device, accountId, folderId } = await createFlaggedFolder();

    await device.applyEdit(accountId, { kind: 'renameFolder', folderId, name: 'Key' });
    await device.sync();

    expect(await device.findFolder('Key')).toMatchObject({ id: folderId, isMustRead: true });
  });

  test('made on the service', async () => {
    const { device, service, folderId } = await createFlaggedFolder();

    service.applyOperation({ kind: 'renameFolder', folderId: 'label/Vital', name: 'Key' });
    await device.sync();

    expect(await device.findFolder('Key')).toMatchObject({ id: folderId, isMustRead: true });
  });
});

describe('a feed stays in', () => {
  test('when its folder is deleted here', async () => {
    const { device, accountId, folderId } = await createFlaggedFolder();

    await device.applyEdit(accountId, { kind: 'deleteFolder', folderId });
    await device.sync();

    expect(await device.listTitles(MUST_READ)).toEqual(['A']);
  });

  test('when its folder is deleted on the service', async () => {
    const { device, service } = await createFlaggedFolder();

    service.applyOperation({ kind: 'deleteFolder', folderId: 'label/Vital' });
    await device.sync();

    expect(await device.listTitles(MUST_READ)).toEqual(['A']);
  });

  test('when it is moved on the service', async () => {
    const { device, service, feed } = await createFlaggedFolder();

    feed.folderIds = [service.addFolder('Other').id];
    await device.sync();

    expect(await device.listTitles(MUST_READ)).toEqual(['A']);
  });

  test('after signing in again', async () => {
    const { device } = await createFlaggedFolder();

    await device.addAccount();
    await device.sync();

    expect(await device.listTitles(MUST_READ)).toEqual(['A']);
  });

  test('when a reset discards its unsubscribe', async () => {
    const { device, accountId, feedId } = await createFlaggedFolder();
    await device.applyEdit(accountId, { kind: 'unsubscribe', feedId });

    await device.resetQueue();

    expect(await device.listTitles(MUST_READ)).toEqual(['A']);
  });
});

test('the count equals the list through random membership changes, marks and syncs', async () => {
  const names = ['One', 'Two', 'Three'];
  const step = fc.record({
    action: fc.constantFrom(
      'flagFeed',
      'flagFolder',
      'markHere',
      'markElsewhere',
      'moveElsewhere',
      'publish',
      'sync',
      'reset',
    ),
    index: fc.nat(names.length - 1),
    value: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
    const { device, service } = await createSyncedDevice();
    const feeds = names.map((name) => service.addFeed(name, { folderIds: [service.addFolder(name).id] }));
    const articles = feeds.map((feed) => service.addArticle(feed, { title: feed.title }));
    await device.sync();

    for (const { action, index, value } of steps) {
      const name = names[index];
      if (action === 'flagFeed') await setFeedsMustRead(device.db, [(await device.findFeed(name)).id], value);
      if (action === 'flagFolder')
        await setFoldersMustRead(device.db, [(await device.findFolder(name)).id], value);
      if (action === 'markHere') await device.markByTitle(value ? 'read' : 'unread', name);
      if (action === 'markElsewhere') articles[index].isRead = value;
      if (action === 'moveElsewhere')
        feeds[index].folderIds = value ? service.folders.map(({ id }) => id) : [];
      if (action === 'publish') service.addArticle(feeds[index]);
      if (action === 'sync') await device.sync();
      if (action === 'reset') await device.resetQueue();

      const list = await device.listArticles(MUST_READ);
      expect(list).toEqual((await device.listArticles()).filter((article) => article.isMustRead));
      expect(await countUnreadMustRead(device.db)).toBe(list.length);
    }
  });

  await fc.assert(property, { seed: 20270108, numRuns: 50 });
});
