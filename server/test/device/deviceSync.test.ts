import { SERVICE_IDS, SERVICES, type ServiceId } from '@riffle/contract';
import { describe, expect, test } from 'vitest';
import { listFeeds } from '@/db/feeds';
import { setFoldersMustRead } from '@/db/mustRead';
import { saveToReadLater } from '@/db/treeEditor';
import type { StandInUser } from '../../../dev/services/index.ts';
import { FEED_SERVICE_IDS, READ_LATER_SERVICE_IDS } from '../sync/support/standIns.ts';
import { setUpConnectedDevices } from './connectedDevice.ts';

const EDITABLE_SERVICE_IDS = FEED_SERVICE_IDS.filter((id) => SERVICES[id].capabilities.moveFeed);

const connectDevice = setUpConnectedDevices();

function findIds(user: StandInUser, title: string) {
  return user.listArticles().flatMap((article) => (article.title === title ? article.id : []));
}

async function replayOfflineEdits(service: ServiceId) {
  const setup = await connectDevice(service);
  const { device, accountId } = setup;
  const [alpha, beta] = await listFeeds(device.db);
  const news = await device.findFolder('News');
  const science = await device.findFolder('Science');
  await device.editTree(accountId, async (editor) => {
    const folderId = await editor.createFolder('Tech', null);
    const feedId = await editor.subscribe({
      feedUrl: 'https://new.example/feed',
      title: '',
      siteUrl: null,
      folderId,
    });
    await editor.applyEdit({ kind: 'renameFeed', feedId, title: 'Delta' });
    await editor.applyEdit({ kind: 'renameFolder', folderId, name: 'Code' });
    await editor.applyEdit({ kind: 'moveFeed', feedId: alpha.id, folderIds: [folderId] });
    await editor.applyEdit({ kind: 'deleteFolder', folderId: news.id });
    await editor.applyEdit({ kind: 'renameFolder', folderId: science.id, name: 'News' });
    await editor.applyEdit({ kind: 'unsubscribe', feedId: beta.id });
  });
  await setup.syncCleanly();
  return setup;
}

describe.each(SERVICE_IDS)('%s', (service) => {
  test('a first sync brings every article with its marks', async () => {
    const { listTitles, readAgreedMarks } = await connectDevice(service);

    expect(await listTitles('all')).toEqual(['A1', 'A2', 'B1', 'B2', 'G1']);
    expect(await readAgreedMarks()).toEqual({ unread: ['A1', 'A2', 'B1', 'G1'], starred: ['B1'] });
  });

  test('marks made here reach the service', async () => {
    const { device, syncCleanly, readAgreedMarks } = await connectDevice(service);
    await device.markByTitle('read', 'A1', 'G1');
    await device.markByTitle('unread', 'B2');
    await device.markByTitle('star', 'A1');
    await device.markByTitle('unstar', 'B1');

    await syncCleanly();

    expect(await readAgreedMarks()).toEqual({ unread: ['A2', 'B1', 'B2'], starred: ['A1'] });
  });

  test('marks and articles from elsewhere reach the device', async () => {
    const { user, syncCleanly, readAgreedMarks } = await connectDevice(service);
    user.setRead(findIds(user, 'A1'), true);
    user.setRead(findIds(user, 'B2'), false);
    user.setStarred(findIds(user, 'A1'), true);
    user.setStarred(findIds(user, 'B1'), false);
    user.addArticles('Gamma', [{ title: 'G2' }]);

    await syncCleanly();

    expect(await readAgreedMarks()).toEqual({ unread: ['A2', 'B1', 'B2', 'G1', 'G2'], starred: ['A1'] });
  });
});

describe.each(FEED_SERVICE_IDS)('%s', (service) => {
  test("a folder's Must Read flag survives a rename on the service", async () => {
    const { device, user, syncCleanly } = await connectDevice(service);
    await setFoldersMustRead(device.db, [(await device.findFolder('News')).id], true);

    user.account.findFolder('News')!.name = 'Daily';
    user.account.addFeed({ title: 'Delta', folders: ['Daily'], articles: [{ title: 'D1' }] });
    await syncCleanly();

    expect((await device.listTitles({ source: { kind: 'mustRead' } })).sort()).toEqual([
      'A1',
      'A2',
      'B1',
      'D1',
    ]);
  });

  test('unsubscribing keeps starred articles', async () => {
    const { device, accountId, syncCleanly, listTitles } = await connectDevice(service);

    await device.applyEdit(accountId, { kind: 'unsubscribe', feedId: (await device.findFeed('Beta')).id });
    await syncCleanly();

    expect(await listTitles('starred')).toEqual(['B1']);
  });

  test('a star stays on an article that the service has purged', async () => {
    const { device, user, syncCleanly, listTitles } = await connectDevice(service);
    user.deleteArticles(findIds(user, 'B2'));

    await device.markByTitle('star', 'B2');
    await syncCleanly();

    expect(await listTitles('starred')).toEqual(['B1', 'B2']);
  });
});

describe.each(EDITABLE_SERVICE_IDS)('%s', (service) => {
  test('offline tree edits end with both sides agreeing', async () => {
    const { readDeviceTree, readServiceTree } = await replayOfflineEdits(service);

    expect(readServiceTree()).toEqual({ Alpha: ['Code'], Delta: ['Code'], Gamma: ['News'] });
    expect(await readDeviceTree()).toEqual(readServiceTree());
  });

  test('a folder can be emptied, renamed and filled again offline', async () => {
    const { device, accountId, syncCleanly, readDeviceTree, readServiceTree } = await connectDevice(service);
    const [alpha, , gamma] = await listFeeds(device.db);
    const { id: folderId } = await device.findFolder('Science');
    await device.applyEdit(accountId, { kind: 'moveFeed', feedId: gamma.id, folderIds: [] });
    await device.applyEdit(accountId, { kind: 'renameFolder', folderId, name: 'Art' });
    await device.applyEdit(accountId, { kind: 'moveFeed', feedId: alpha.id, folderIds: [folderId] });

    await syncCleanly();

    expect(readServiceTree()).toMatchObject({ Alpha: ['Art'] });
    expect(await readDeviceTree()).toEqual(readServiceTree());
  });
});

test('on ttrss, offline tree edits other than subscriptions stay local only', async () => {
  const { device, readDeviceTree, readServiceTree } = await replayOfflineEdits('ttrss');

  expect(Object.values(readServiceTree())).toEqual([['News'], ['Science'], []]);
  expect(await readDeviceTree()).toEqual({ Alpha: ['Code'], Delta: ['Code'], Gamma: ['News'] });
  expect((await listFeeds(device.db)).map((feed) => feed.isLocalOnly)).toEqual([true, true, false]);
});

describe.each(READ_LATER_SERVICE_IDS)('%s', (service) => {
  test('an article saved twice offline is listed once', async () => {
    const { device, accountId, syncCleanly, readAgreedMarks } = await connectDevice(service);
    const article = { accountId, url: 'https://site.example/essay', title: 'Essay' };
    await saveToReadLater(device.db, article, device.now);
    await saveToReadLater(device.db, article, device.now);

    await syncCleanly();

    expect((await readAgreedMarks()).unread).toEqual(['A1', 'A2', 'B1', 'Essay', 'G1']);
  });
});
