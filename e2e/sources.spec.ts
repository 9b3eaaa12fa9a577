import type { Page } from '@playwright/test';
import { addLocalAccount, subscribeByLink } from './support/accountFlows';
import { expect, relaunchApp, test } from './support/fixtures';
import { scrollByTouch, swipeRight } from './support/gestures';
import { getArticleRows } from './support/listFlows';
import { expectAccessibleInBothSchemes } from './support/readerFlows';
import {
  addSeededAccount,
  expectUnreadCount,
  getAccountRow,
  getFeedRow,
  getFolderRow,
  refreshSources,
  runRowAction,
} from './support/sourceFlows';

const FEEDS = [
  { title: 'Chips', folders: ['News', 'Tech'], articles: 3 },
  { title: 'Wire', folders: ['News'], articles: 2 },
  { title: 'Quiet', articles: [{ isRead: true, isStarred: true }] },
];

async function pressKeys(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

test('counts match their lists, and a feed in two folders counts once', async ({ page, backend }) => {
  await addSeededAccount(page, backend, 'wallabag', { feeds: [{ title: 'Saved', articles: 4 }] });
  await addSeededAccount(page, backend, 'feedbin', { feeds: FEEDS });
  await expect(getFolderRow(page, 'News')).toBeInViewport({ ratio: 1 });
  await expectAccessibleInBothSchemes(page);

  for (const [control, count] of [
    [page.getByTestId('tile-all'), 5],
    [getAccountRow(page, 'wallabag'), 4],
    [getAccountRow(page, 'Feedbin'), 5],
    [getFolderRow(page, 'Tech'), 3],
    [getFeedRow(page, 'Wire'), 2],
  ] as const) {
    await expectUnreadCount(control, count);
    await control.click();
    await expect(getArticleRows(page)).toHaveCount(count);
    await page.getByTestId('button-back').click();
  }

  await test.step('a mark in a list shows on return', async () => {
    await getFeedRow(page, 'Wire').click();
    await page.getByTestId('button-mark-read').click();
    await page.getByTestId('mark-option-all').click();
    await page.getByTestId('button-back').click();
    await expectUnreadCount(getAccountRow(page, 'Feedbin'), 3);
  });

  await test.step('starred articles are one tap away', async () => {
    await page.getByRole('button', { name: 'Starred articles' }).click();
    await expect(getArticleRows(page)).toHaveCount(1);
  });
});

test('unread mode and collapsed folders survive a relaunch', async ({ page, backend }) => {
  await addSeededAccount(page, backend, 'feedbin', { feeds: FEEDS });
  await expect(getFeedRow(page, 'Quiet')).toBeVisible();

  await page.getByTestId('sources-mode-unread').click();
  await page.getByRole('button', { name: 'Collapse News' }).click();
  await relaunchApp(page);

  await expect(getFolderRow(page, 'News')).toHaveAttribute('aria-expanded', 'false');
  await expect(page.getByTestId(/^feed-row-/)).toHaveText([/Chips/]);
});

test('a right-swipe marks a feed read on its service', async ({ page, backend }) => {
  const user = await addSeededAccount(page, backend, 'feedbin', { feeds: FEEDS });

  await swipeRight(page, getFeedRow(page, 'Wire'));
  await page.getByRole('button', { name: 'Mark all read' }).click();

  await expectUnreadCount(getFeedRow(page, 'Wire'), 0);
  await expect.poll(() => user.listUnreadIds()).toHaveLength(3);
});

test('pulling down syncs', async ({ page, backend }) => {
  const user = await addSeededAccount(page, backend, 'feedbin', { feeds: FEEDS });
  user.addArticles('Wire', 4);

  await scrollByTouch(page, page.getByTestId('card-must-read'), -220);

  await expectUnreadCount(getFeedRow(page, 'Wire'), 6);
});

test('a failing feed stays listed in unread mode, with its cause and last success', async ({
  page,
  backend,
}) => {
  const items = [{ id: '1', title: 'Post', publishedAt: Date.now() }];
  await addLocalAccount(page);
  await expect(page.getByRole('button', { name: 'Import OPML' })).toBeInViewport();
  await subscribeByLink(page, backend.sites.publishFeed('/failing.xml', { title: 'Blog', items }));
  await expectUnreadCount(getFeedRow(page, 'Blog'), 1);
  await page.getByTestId('sources-mode-unread').click();
  await runRowAction(page, 'Blog', 'Mark all read');
  await expect(page.getByText('Nothing unread here')).toBeVisible();

  backend.sites.setResponse('/failing.xml', { status: 404 });
  await refreshSources(page);

  await expect(getFeedRow(page, 'Blog')).toContainText('There is nothing at that address (404). Last worked');
  await expectAccessibleInBothSchemes(page);
});

test('a search with no results is listed in both modes until it is deleted', async ({ page, backend }) => {
  await addSeededAccount(page, backend, 'feedbin', { feeds: FEEDS });
  const savedSearch = page.getByTestId(/^search-row-/);

  await page.getByRole('button', { name: 'Search articles' }).click();
  await page.getByRole('searchbox').fill('zeppelin');
  await page.keyboard.press('Enter');
  await page.getByTestId('button-back').click();

  await expect(savedSearch).toHaveAccessibleName('zeppelin, 0 unread, saved search');
  await page.getByTestId('sources-mode-unread').click();
  await expectAccessibleInBothSchemes(page);
  await page.getByRole('button', { name: 'Delete the search zeppelin' }).click();
  await expect(savedSearch).toBeHidden();
});

test('the keyboard drives a tree of 2,000 feeds, of which few are mounted', async ({ page, backend }) => {
  const feeds = Array.from({ length: 2000 }, (_, index) => ({
    title: `Feed ${1000 + index}`,
    folders: [`Folder ${10 + Math.floor(index / 100)}`],
    articles: index === 150 ? 2 : 0,
  }));
  await addSeededAccount(page, backend, 'feedbin', { feeds });
  const selectedControl = page.getByRole('button').filter({ has: page.getByTestId('selection-ring') });

  // 159 stops: the card, 4 tiles, the account, 2 folders and 151 feeds.
  await pressKeys(page, ...Array<string>(16).fill('Space'), 'k');
  await expect(selectedControl).toHaveAccessibleName('Feed 1150, 2 unread');
  await expect(selectedControl).toBeInViewport({ ratio: 1 });
  expect(await page.getByTestId(/^feed-row-/).count()).toBeLessThan(80);

  await pressKeys(page, 'Enter');
  await expect(getArticleRows(page)).toHaveCount(2);
  await pressKeys(page, 'Escape');
  await expect(selectedControl).toBeInViewport({ ratio: 1 });

  await pressKeys(page, 'ArrowLeft');
  await expect(selectedControl).toHaveAccessibleName(/^Folder 11/);
  await pressKeys(page, 'ArrowLeft', 'j');
  await expect(selectedControl).toHaveAccessibleName(/^Folder 12/);
  await expect(selectedControl).toBeInViewport({ ratio: 1 });
});
