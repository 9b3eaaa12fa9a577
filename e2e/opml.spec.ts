import type { Page } from '@playwright/test';
import { parseOpml } from '@riffle/feeds/opml';
import { readFile } from 'node:fs/promises';
import { addLocalAccount } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { expectAccessibleInBothSchemes } from './support/readerFlows';
import { setPremiumStatus } from './support/premium';
import { getFeedRow, runRowAction } from './support/sourceFlows';
import { addAccountWithFeed } from './support/syncFlows';

async function importOutlines(page: Page, outlines: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('button-import').click(),
  ]);
  const text = `<opml xmlns:riffle="urn:riffle:opml"><body>${outlines}</body></opml>`;
  await chooser.setFiles({ name: 'feeds.opml', mimeType: 'text/x-opml', buffer: Buffer.from(text) });
}

async function renameRow(page: Page, name: string, newName: string) {
  await runRowAction(page, name, 'Rename');
  await page.getByRole('textbox').fill(newName);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('500 imported feeds are reorganised offline, and the export has the result', async ({
  page,
  context,
  backend,
}) => {
  test.slow();
  const feeds = Array.from({ length: 500 }, (_, index) => {
    const items = [{ id: '1', title: `Post ${index}`, publishedAt: Date.now() }];
    return {
      title: `Feed ${String(index).padStart(3, '0')}`,
      url: backend.sites.publishFeed(`/imported/${index}.xml`, { title: 'Own title', items }),
      folder: [`Group ${Math.floor(index / 50)}`],
    };
  });
  await setPremiumStatus(page, 'premium');
  await addLocalAccount(page);
  await page.getByRole('button', { name: 'Import OPML' }).click();
  await importOutlines(
    page,
    feeds
      .map(
        ({ title, url, folder }) =>
          `<outline text="${folder}"><outline text="${title}" xmlUrl="${url}"/></outline>`,
      )
      .join(''),
  );
  await expect(page.getByTestId('import-added-count')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByTestId('import-progress')).toBeHidden({ timeout: 180_000 });
  await expect(page.getByTestId('import-added-count')).toHaveText('500');
  await page.getByTestId('button-back').click();

  await context.setOffline(true);
  await renameRow(page, 'Group 0', 'Daily');
  await runRowAction(page, 'Daily', 'Add to Must Read');
  await renameRow(page, 'Feed 000', 'A & <B>');
  await runRowAction(page, 'Feed 001', 'Unsubscribe');
  await page.getByTestId('button-confirm').click();
  // Cells are reassigned when the row leaves.
  await expect(getFeedRow(page, 'Feed 001')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  await runRowAction(page, 'Feed 002', /^Move/);
  await page.getByRole('radio', { name: 'Group 9' }).click();
  await page.getByRole('button', { name: 'Move', exact: true }).click();
  await page.getByTestId('tab-accounts').click();
  await page.getByRole('button', { name: /^Import or export/ }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export Local, 499 feeds' }).click(),
  ]);

  const exported = parseOpml(await readFile(await download.path()));
  expect(exported.folders.filter((folder) => folder.isMustRead)).toMatchObject([{ path: ['Daily'] }]);
  expect(exported.feeds.sort((first, second) => first.title.localeCompare(second.title))).toMatchObject([
    { url: feeds[0]!.url, title: 'A & <B>', folder: ['Daily'] },
    { ...feeds[2], folder: ['Group 9'], mustRead: true },
    ...feeds.slice(3, 50).map((feed) => ({ ...feed, folder: ['Daily'] })),
    ...feeds.slice(50),
  ]);
});

test('an import into a service reports what was added, already there and failed', async ({
  page,
  backend,
}) => {
  const { feedUrl } = backend.sites.feeds[0]!;
  await addLocalAccount(page);
  const user = await addAccountWithFeed(page, backend);
  await page.goto('/opml');
  await page.getByRole('radio', { name: 'FreshRSS' }).click();

  await importOutlines(
    page,
    `<outline text="Daily"><outline text="Known" xmlUrl="${user.listFeeds()[0]!.feedUrl}"/></outline>
     <outline text="City"><outline text="Daily"><outline text="My title" xmlUrl="${feedUrl}"/></outline></outline>
     <outline text="Broken" xmlUrl="file:///feed.xml"/>`,
  );

  await expect(page.getByTestId(/^import-\w+-count$/)).toHaveText(['1', '1', '1']);
  await expect(page.getByTestId('opml-screen')).toContainText('The file gives no web address for this feed.');
  await expect
    .poll(() => user.listFeeds())
    .toContainEqual(expect.objectContaining({ title: 'My title', folders: ['Daily (City)'] }));
  await expectAccessibleInBothSchemes(page);
});

test('a feed whose first fetch fails is reported with the cause', async ({ page, backend }) => {
  await addLocalAccount(page);
  await page.goto('/opml');

  await importOutlines(page, `<outline text="Gone" xmlUrl="${backend.sites.url}/missing.xml"/>`);

  await expect(page.getByTestId('opml-screen')).toContainText('There is nothing at that address (404).');
});
