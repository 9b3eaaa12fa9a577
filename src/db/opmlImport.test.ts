import { parseOpml, serializeOpml } from '@riffle/feeds/opml';
import { describe, expect, test } from 'vitest';
import type { AccountService } from '@/domain/accounts';
import { FailureError } from '@/domain/failures';
import { getImportOutcome } from '@/domain/importReport';
import { buildOpmlDocument } from '@/domain/opmlDocument';
import { addLocalAccount } from '@/sync/accounts';
import { createDevice } from '../../test/library/fixtures';
import { listFeeds } from './feeds';
import { listFolders } from './folders';
import { setFeedsMustRead } from './mustRead';
import { importOpml } from './opmlImport';

const MUST_READ = 'riffle:mustRead="true"';
const NOT_MUST_READ = 'riffle:mustRead="false"';

function renderFeed(title: string, attributes = '') {
  return `<outline text="${title}" xmlUrl="https://${title.toLowerCase()}.example/feed" ${attributes}/>`;
}

function renderFolder(name: string, content: string, attributes = '') {
  return `<outline text="${name}" ${attributes}>${content}</outline>`;
}

function parseText(text: string) {
  return parseOpml(new TextEncoder().encode(text));
}

async function createLibrary(service: AccountService = 'local') {
  const device = await createDevice();
  const accountId =
    service === 'local' ? (await addLocalAccount(device)).id : (await device.addAccount(service)).accountId;
  const readTree = async () => ({ feeds: await listFeeds(device.db), folders: await listFolders(device.db) });
  return {
    device,
    accountId,
    readTree,
    importOutlines: (outlines: string, targetId = accountId) =>
      importOpml(
        device.db,
        parseText(`<opml xmlns:riffle="urn:riffle:opml"><body>${outlines}</body></opml>`),
        { accountId: targetId, now: device.now },
      ),
    listPaths: async () =>
      buildOpmlDocument(await readTree(), [accountId]).feeds.map((feed) =>
        [...feed.folder, feed.title].join('/'),
      ),
    listMustReadTitles: async () =>
      (await listFeeds(device.db)).filter((feed) => feed.isMustRead).map((feed) => feed.title),
  };
}

const REPEATED_FOLDER_NAMES =
  renderFolder('Tech', renderFolder('News', renderFeed('A'))) +
  renderFolder('Sport', renderFolder('News', renderFeed('B')));

describe('import', () => {
  test('a Local account keeps nested folders with a repeated name', async () => {
    const { importOutlines, listPaths } = await createLibrary();
    await importOutlines(REPEATED_FOLDER_NAMES);
    expect(await listPaths()).toEqual(['Tech/News/A', 'Sport/News/B']);
  });

  test.each(['freshrss', 'miniflux', 'newsblur'] as const)(
    '%s gets unique folder names, and the tree survives sync',
    async (service) => {
      const { device, importOutlines, listPaths } = await createLibrary(service);
      await importOutlines(REPEATED_FOLDER_NAMES);
      await device.sync();
      expect(await device.listQueue()).toEqual([]);
      expect(await listPaths()).toEqual(['Tech/News/A', 'Sport/News (Sport)/B']);
    },
  );

  test('long folder names with a common prefix stay separate folders', async () => {
    const { importOutlines, listPaths } = await createLibrary();
    const prefix = '📰'.repeat(120);
    const result = await importOutlines(
      renderFolder(`${prefix}1`, renderFeed('A')) + renderFolder(`${prefix}2`, renderFeed('B')),
    );
    expect(await listPaths()).toEqual([`${'📰'.repeat(99)}…/A`, `${'📰'.repeat(95)}… (2)/B`]);
    expect(result.renamedFolders).toHaveLength(2);
  });

  test('folder names that differ only in case merge', async () => {
    const { importOutlines, listPaths } = await createLibrary();
    await importOutlines(renderFolder('News', renderFeed('A')) + renderFolder('NEWS', renderFeed('B')));
    expect(await listPaths()).toEqual(['News/A', 'News/B']);
  });

  test('a repeated import changes nothing', async () => {
    const { importOutlines, readTree } = await createLibrary('freshrss');
    await importOutlines(REPEATED_FOLDER_NAMES);
    const tree = await readTree();
    const result = await importOutlines(REPEATED_FOLDER_NAMES);
    expect(result.existingFeeds.map((feed) => feed.title)).toEqual(['A', 'B']);
    expect(await readTree()).toEqual(tree);
  });

  test('a feed listed twice is added once, and keeps Must Read from either folder', async () => {
    const { importOutlines, listMustReadTitles, listPaths } = await createLibrary();
    await importOutlines(
      renderFolder('All', renderFeed('A')) + renderFolder('Best', renderFeed('A'), MUST_READ),
    );
    expect(await listPaths()).toEqual(['All/A']);
    expect(await listMustReadTitles()).toEqual(['A']);
  });

  test("a file never replaces a feed's own Must Read setting", async () => {
    const { device, importOutlines, listMustReadTitles } = await createLibrary();
    const { newFeeds } = await importOutlines(renderFeed('A'));
    await setFeedsMustRead(device.db, [newFeeds[0]!.id], true);
    await importOutlines(renderFeed('A', NOT_MUST_READ));
    expect(await listMustReadTitles()).toEqual(['A']);
  });

  test('a new feed keeps its exclusion inside an existing Must Read folder', async () => {
    const { importOutlines, listMustReadTitles } = await createLibrary();
    await importOutlines(renderFolder('Best', renderFeed('A'), MUST_READ));
    await importOutlines(renderFolder('Best', renderFeed('B', NOT_MUST_READ)));
    expect(await listMustReadTitles()).toEqual(['A']);
  });

  test('a title over the limit is truncated', async () => {
    const { importOutlines, listPaths } = await createLibrary();
    await importOutlines(`<outline text="${'x'.repeat(400)}" xmlUrl="https://a.example/"/>`);
    expect(await listPaths()).toEqual([`${'x'.repeat(299)}…`]);
  });

  test('a feed fails with the cause of its refused folder', async () => {
    const { device, importOutlines } = await createLibrary('miniflux');
    const failure = { code: 'rejected', message: 'Too many folders.' } as const;
    device.backend.beforeRequest = ({ body }) => {
      if (JSON.stringify(body).includes('createFolder')) throw new FailureError(failure);
    };
    const result = await importOutlines(renderFolder('News', renderFeed('A')) + renderFeed('B'));
    await device.sync();

    const library = { isLocal: false, feeds: await listFeeds(device.db), queue: await device.listQueue() };
    expect(getImportOutcome(result, library)).toMatchObject({
      addedCount: 1,
      pendingCount: 0,
      failedFeeds: [{ title: 'A', failure }],
    });
  });
});

describe('export', () => {
  async function importExportOf(source: Awaited<ReturnType<typeof createLibrary>>, accountIds: number[]) {
    const text = serializeOpml(buildOpmlDocument(await source.readTree(), accountIds), 'Feeds');
    const copy = await createLibrary();
    await importOpml(copy.device.db, parseText(text), { accountId: copy.accountId, now: 0 });
    return copy;
  }

  test('folders, titles and Must Read survive a round trip', async () => {
    const source = await createLibrary();
    await source.importOutlines(
      renderFolder(
        'Best',
        renderFolder('Inner', renderFeed('A')) + renderFeed('B', NOT_MUST_READ),
        MUST_READ,
      ) +
        renderFeed('C', MUST_READ) +
        renderFeed('D'),
    );
    const copy = await importExportOf(source, [source.accountId]);
    expect(await copy.listPaths()).toEqual(['Best/Inner/A', 'Best/B', 'C', 'D']);
    expect(await copy.listMustReadTitles()).toEqual(['A', 'C']);
  });

  test("one account's Must Read folder does not flag another's folder of that name", async () => {
    const source = await createLibrary();
    const other = await source.device.addAccount();
    await source.importOutlines(renderFolder('News', renderFeed('A') + renderFeed('B')));
    await source.importOutlines(renderFolder('News', renderFeed('B'), MUST_READ), other.accountId);
    const copy = await importExportOf(source, [source.accountId, other.accountId]);
    expect(await copy.listMustReadTitles()).toEqual(['B']);
  });
});
