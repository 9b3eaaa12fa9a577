import { describe, expect, test } from 'vitest';

import { createDevice } from '../../test/library/fixtures';
import type { TestDevice } from '../../test/library/testDevice';
import { listMembershipEntries, mergeTargets, searchMembershipEntries } from '../domain/mustReadMembership';
import { buildAccountBranches } from '../domain/sourceTree';
import { listAccounts } from './accounts';
import { listFeeds, updateFeeds } from './feeds';
import { listFolders } from './folders';
import { setMustRead } from './mustRead';
import { countUnreadMustRead, listMustReadSuggestions, listNewestMustRead } from './mustReadView';

/** "Tech" holds "Chips" and the subfolder "Web", which holds "Browsers". "Café" is at the root. */
async function createLibrary() {
  const device = await createDevice();
  const { service } = await device.addAccount('newsblur');
  const tech = service.addFolder('Tech');
  const web = service.addFolder('Web', tech.id);
  const feeds = [
    service.addFeed('Chips', { folderIds: [tech.id] }),
    service.addFeed('Browsers', { folderIds: [web.id] }),
    service.addFeed('Café', { feedUrl: 'https://espresso.example/feed' }),
  ];
  feeds.forEach((feed, index) =>
    service.addArticle(feed, { title: `${feed.title} post`, publishedAt: device.now - index }),
  );
  await device.sync();
  return device;
}

async function listEntries({ db }: TestDevice) {
  const tree = { folders: await listFolders(db), feeds: await listFeeds(db) };
  return listMembershipEntries(buildAccountBranches(await listAccounts(db), tree));
}

async function changeMembership(device: TestDevice, names: string[], isMustRead: boolean) {
  const entries = (await listEntries(device)).filter(({ name }) => names.includes(name));
  await setMustRead(device.db, mergeTargets(entries), isMustRead);
}

async function getReasons(device: TestDevice) {
  return Object.fromEntries((await listEntries(device)).map(({ name, reason }) => [name, reason]));
}

describe('membership entries', () => {
  test('give the reason for each feed and folder', async () => {
    const device = await createLibrary();

    await changeMembership(device, ['Tech', 'Café'], true);
    await changeMembership(device, ['Chips'], false);

    expect(await getReasons(device)).toEqual({
      Tech: 'own',
      'Tech / Web': 'inherited',
      Browsers: 'inherited',
      Café: 'own',
      Chips: 'excluded',
    });
  });

  test('removing a subfolder of a flagged folder excludes its feeds', async () => {
    const device = await createLibrary();
    await changeMembership(device, ['Tech', 'Tech / Web'], true);

    await changeMembership(device, ['Tech / Web'], false);

    expect(await getReasons(device)).toMatchObject({
      'Tech / Web': 'excluded',
      Browsers: 'excluded',
      Chips: 'inherited',
    });
  });

  test('removing a folder together with its feeds leaves no exclusion behind', async () => {
    const device = await createLibrary();
    await changeMembership(device, ['Tech'], true);
    await changeMembership(device, ['Tech', 'Chips'], false);

    await changeMembership(device, ['Tech'], true);

    expect(await getReasons(device)).toMatchObject({ Chips: 'inherited' });
  });

  test('leave out read-later lists', async () => {
    const device = await createDevice();
    (await device.addAccount('wallabag')).service.addFeed('Saved');
    await device.sync();

    expect(await listEntries(device)).toEqual([]);
  });

  test.each([' CAFE ', 'espresso caf'])('are found by the query %j', async (query) => {
    const entries = await listEntries(await createLibrary());

    expect(searchMembershipEntries(entries, query).map(({ name }) => name)).toEqual(['Café']);
  });
});

test('the count and the headlines cover the unread articles of members only', async () => {
  const device = await createLibrary();
  await changeMembership(device, ['Tech'], true);

  await device.markByTitle('read', 'Chips post');

  expect(await countUnreadMustRead(device.db)).toBe(1);
  expect(await listNewestMustRead(device.db, 5, device.now)).toMatchObject([{ title: 'Browsers post' }]);
});

describe('suggestions', () => {
  test('rank a star above two opens, and omit feeds with neither', async () => {
    const device = await createLibrary();
    await updateFeeds(device.db, [(await device.findFeed('Browsers')).id], { openCount: 2 });
    await device.markByTitle('star', 'Chips post');

    expect(await listMustReadSuggestions(device.db)).toMatchObject([
      { title: 'Chips', openCount: 0, starCount: 1 },
      { title: 'Browsers', openCount: 2, starCount: 0 },
    ]);
  });

  test('omit members and excluded feeds', async () => {
    const device = await createLibrary();
    await device.markByTitle('star', 'Chips post', 'Browsers post');
    await changeMembership(device, ['Tech'], true);
    await changeMembership(device, ['Chips'], false);

    expect(await listMustReadSuggestions(device.db)).toEqual([]);
  });
});
