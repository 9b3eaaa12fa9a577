import type { Page } from '@playwright/test';
import type { DevBackend } from '../dev/server';
import { addLocalAccount, submitCredentials, subscribeByLink } from './support/accountFlows';
import { expect, relaunchApp, test } from './support/fixtures';
import { chooseMarkOption, getArticleRow, getArticleRows, HOUR_MS } from './support/listFlows';
import { setPremiumStatus } from './support/premium';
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

const BLOG_PATH = '/must-read-blog.xml';

function publishBlog(backend: DevBackend) {
  const items = [{ id: '1', title: 'Blog post', publishedAt: Date.now() - HOUR_MS }];
  return backend.sites.publishFeed(BLOG_PATH, { title: 'Blog', items });
}

/** Local has "Blog" (1 article). FreshRSS has "Chips" (2) and "Robots" (1) in "Tech", and "Wire" (3) in "News". */
async function addAccounts(page: Page, backend: DevBackend, { isBlogMustRead = false } = {}) {
  const buildArticles = (...titles: string[]) =>
    titles.map((title, index) => ({ title, publishedAt: Date.now() - (index + 2) * HOUR_MS }));
  await addLocalAccount(page);
  await subscribeByLink(page, publishBlog(backend), { mustRead: isBlogMustRead });
  await expectUnreadCount(getFeedRow(page, 'Blog'), 1);
  return addSeededAccount(page, backend, 'freshrss', {
    feeds: [
      { title: 'Chips', folders: ['Tech'], articles: buildArticles('New chip', 'Old chip') },
      {
        title: 'Robots',
        folders: ['Tech'],
        articles: [{ title: 'Robot', publishedAt: Date.now() - 9 * HOUR_MS }],
      },
      { title: 'Wire', folders: ['News'], articles: buildArticles('Wire 1', 'Wire 2', 'Wire 3') },
    ],
  });
}

/** Must Read holds "Blog", added in Add Feed, and the folder "Tech", added in Sources: 4 of the 7 articles. */
async function addAccountsWithMembers(page: Page, backend: DevBackend) {
  const user = await addAccounts(page, backend, { isBlogMustRead: true });
  await runRowAction(page, 'Tech', 'Add to Must Read');
  await expectUnreadCount(getCard(page), 4);
  return user;
}

function getCard(page: Page) {
  return page.getByTestId('card-must-read');
}

function getEntry(page: Page, name: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${name},`) });
}

function openMustRead(page: Page) {
  return page.getByTestId('tab-must-read').click();
}

async function runArticleAction(page: Page, title: string, action: string) {
  await getArticleRow(page, title).locator('..').getByRole('button', { name: 'Article actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

test('one highlighted folder spans both accounts, and later feeds inherit', async ({ page, backend }) => {
  const user = await addAccountsWithMembers(page, backend);

  await expect(getCard(page)).toHaveAccessibleName('Must Read, 4 unread, Blog post, New chip');
  await expect(getFeedRow(page, 'Chips')).toHaveAccessibleName('Chips, 2 unread, Must Read');
  await expect(getFeedRow(page, 'Chips').getByTestId('must-read-mark')).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await page.getByTestId('tile-all').click();
  await expect(getArticleRow(page, 'New chip')).toHaveAccessibleName(/Must Read/);
  await expect(getArticleRow(page, 'Wire 1')).not.toHaveAccessibleName(/Must Read/);
  await page.getByTestId('button-back').click();

  await getCard(page).click();
  await expect(getArticleRows(page)).toHaveText([/Blog post/, /New chip/, /Old chip/, /Robot/]);
  await expectAccessibleInBothSchemes(page);

  user.account.addFeed({ title: 'Lasers', folders: ['Tech'], articles: [{ title: 'Laser' }] });
  await refreshSources(page);
  await expectUnreadCount(page.getByTestId('tab-must-read'), 5);
  await openMustRead(page);
  await expect(getArticleRow(page, 'Laser')).toBeVisible();
});

test("one action in an article's menu or the reader changes membership, offline, and queues nothing", async ({
  page,
  backend,
}) => {
  await addAccountsWithMembers(page, backend);
  await page.context().setOffline(true);
  await openMustRead(page);

  await runArticleAction(page, 'New chip', 'Remove feed from Must Read');
  await expect(getArticleRows(page)).toHaveCount(2);

  await getArticleRow(page, 'Blog post').click();
  await page.getByTestId('reader-screen').getByRole('button', { name: 'Remove from Must Read' }).click();
  await page.getByTestId('button-back').click();
  await expect(getArticleRows(page)).toHaveText([/Robot/]);

  await page.getByTestId('tab-sources').click();
  await expect(getAccountRow(page, 'FreshRSS')).toHaveAccessibleName('FreshRSS, 6 unread, Offline');
  await expectUnreadCount(getFolderRow(page, 'Tech'), 3);
});

test('the manage screen searches, changes several feeds at once, and says why each is in', async ({
  page,
  backend,
}) => {
  await addAccountsWithMembers(page, backend);
  await openMustRead(page);
  await page.getByRole('button', { name: 'Choose feeds' }).click();
  await expect(getEntry(page, 'Blog')).toContainText('Added by you · Local');
  await expect(getEntry(page, 'Chips')).toContainText('Included with the folder Tech · FreshRSS');

  await getEntry(page, 'Blog').click();
  await getEntry(page, 'Chips').click();
  await expectAccessibleInBothSchemes(page);
  await page.getByRole('button', { name: 'Remove 2' }).click();
  await expect(getEntry(page, 'Chips')).toContainText('Excluded from the folder Tech');

  await page.getByRole('searchbox').fill('WIR');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Add 1' }).click();
  await page.getByTestId('button-back').click();

  await expect(getArticleRow(page, 'Wire 1')).toBeVisible();
  await expect(getArticleRows(page)).toHaveCount(4);
});

test('a bulk mark in a wider scope never passes over Must Read silently', async ({ page, backend }) => {
  await addAccountsWithMembers(page, backend);
  const toast = page.getByTestId('toast');
  const keepSwitch = page.getByRole('switch', { name: 'Keep 4 Must Read unread' });
  await page.getByTestId('tile-all').click();

  await test.step('by default the whole scope is marked, and the toast offers to keep Must Read', async () => {
    await chooseMarkOption(page, 'all');
    await expect(toast).toContainText('Marked 7, 4 of them Must Read');
    await toast.getByRole('button', { name: 'Keep those' }).click();
    await expect(toast).toContainText('Kept 4 Must Read unread');
    await page.keyboard.press('z');
    await expect(toast).toContainText('3 articles are unread again');
  });

  await test.step('the switch changes the counts, and is remembered', async () => {
    await page.getByRole('button', { name: 'Mark read…' }).click();
    await expect(keepSwitch).not.toBeChecked();
    await keepSwitch.click();
    await expect(page.getByTestId('mark-option-all')).toHaveAccessibleName('All articles, 3');
    await relaunchApp(page);
    await chooseMarkOption(page, 'all');
    await expect(toast).toContainText('Marked 3, kept 4 Must Read unread');
    await toast.getByRole('button', { name: 'Include them' }).click();
    await expect(toast).toContainText('Marked 4');
    await toast.getByRole('button', { name: 'Undo' }).click();
  });

  await test.step('inside a flagged folder and Must Read itself, marking works as usual', async () => {
    await page.getByTestId('button-back').click();
    await runRowAction(page, 'Tech', 'Mark all read');
    await expectUnreadCount(getCard(page), 1);
    await openMustRead(page);
    await chooseMarkOption(page, 'all');
    await expect(toast).toContainText('Marked 1 read');
  });
});

test('Must Read feeds are fetched first, and their preview images are cached for offline', async ({
  page,
  backend,
}) => {
  const [illustratedFeed] = backend.sites.feeds;
  await addAccounts(page, backend);
  await subscribeByLink(page, illustratedFeed!.feedUrl, { account: 'Local', mustRead: true });
  await page.waitForFunction(() => localStorage.getItem('riffle.prefetchedThumbnails')?.includes('/media/'));

  await page.context().setOffline(true);
  await openMustRead(page);
  const image = page.getByTestId('thumbnail').locator('img').first();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);

  await page.getByTestId('tab-sources').click();
  await expect(getAccountRow(page, 'Local')).toHaveAccessibleName(/Offline/);
  const firstFetch = page.waitForRequest('**/relay*');
  await page.context().setOffline(false);
  expect((await firstFetch).postDataJSON()).toMatchObject({ url: illustratedFeed!.feedUrl });
});

test('"All caught up" appears only while every member synced well and recently', async ({
  page,
  backend,
}) => {
  await page.clock.install();
  const user = await addAccountsWithMembers(page, backend);
  const emptyState = page.getByTestId('must-read-empty');
  await runRowAction(page, 'Tech', 'Mark all read');
  await runRowAction(page, 'Blog', 'Mark all read');
  await expect(getCard(page)).toContainText('All caught up');

  await test.step('failures are named on the card and in the tab', async () => {
    user.faults.refusal = 'auth_failed';
    backend.sites.setResponse(BLOG_PATH, { status: 500 });
    await refreshSources(page);
    const sentence = 'Nothing new, but FreshRSS needs sign-in and 1 feed is failing';
    await expect(getCard(page)).toContainText(sentence);
    await getCard(page).click();
    await expect(emptyState.getByRole('heading')).toHaveText(sentence);
    await expectAccessibleInBothSchemes(page);
  });

  await test.step('each fix is a tap away, and membership survives the sign-in', async () => {
    publishBlog(backend);
    await emptyState.getByRole('button', { name: 'Try Blog again' }).click();
    await expect(emptyState.getByRole('heading')).toHaveText('Nothing new, but FreshRSS needs sign-in');
    user.faults = {};
    await emptyState.getByRole('button', { name: 'Sign in to FreshRSS' }).click();
    await submitCredentials(page, 'freshrss', { password: user.credentials.password });
    await expect(page.getByTestId('sign-in-screen')).toBeHidden();
    await openMustRead(page);
    await expect(emptyState).toContainText(/All caught up.*3 Must Read feeds/);
  });

  await test.step('it turns stale by itself', async () => {
    await page.clock.fastForward(2 * HOUR_MS);
    await expect(emptyState).toContainText(
      'Local last synced 2 hours ago and FreshRSS last synced 2 hours ago',
    );
    user.addArticles('Chips', [{ title: 'Newest chip' }]);
    await emptyState.getByRole('button', { name: 'Sync FreshRSS now' }).click();
    await expect(getArticleRow(page, 'Newest chip')).toBeVisible();
  });
});

test('with no members it explains itself, and suggests the feeds that are opened and starred', async ({
  page,
  backend,
}) => {
  await addAccounts(page, backend);
  await openMustRead(page);
  await expect(page.getByTestId('must-read-intro')).toContainText('suggestions will appear here');
  await page.getByTestId('tab-sources').click();
  await page.getByTestId('tile-all').click();
  await runArticleAction(page, 'Wire 1', 'Star');
  await getArticleRow(page, 'Blog post').click();
  await expect(page.getByTestId('reader-screen').getByRole('button', { name: 'Mark unread' })).toBeVisible();

  await page.keyboard.press('2');

  await expect(page.getByRole('checkbox')).toHaveText([/Wire1 starred/, /Blog1 opened/]);
  await expectAccessibleInBothSchemes(page);
  await getEntry(page, 'Blog').click();
  await page.getByRole('button', { name: 'Add 1 feed' }).click();
  await expect(getArticleRows(page)).toHaveCount(3);
});

test('membership survives a rename on the service, a folder deletion, a reset and expiry', async ({
  page,
  backend,
}) => {
  await setPremiumStatus(page, 'premium');
  const user = await addAccountsWithMembers(page, backend);

  // On FreshRSS a folder's id is its name.
  user.account.findFolder('Tech')!.name = 'Hardware';
  await refreshSources(page);
  await expect(getFolderRow(page, 'Hardware')).toHaveAccessibleName(/Must Read/);

  user.faults.status = 500;
  await runRowAction(page, 'Hardware', 'Delete folder');
  await page.getByTestId('button-confirm').click();
  await expect(getFolderRow(page, 'Hardware')).toBeHidden();
  await expect(getFeedRow(page, 'Chips')).toHaveAccessibleName(/Must Read/);

  await page.goto('/debug/reset-pending');
  await page.getByTestId('button-reset-everything').click();
  await page.getByTestId('button-confirm').click();
  await page.getByTestId('button-back').click();
  await setPremiumStatus(page, 'expired');

  await expect(getFolderRow(page, 'Hardware')).toHaveAccessibleName(/Must Read/);
  await runRowAction(page, 'Wire', 'Add to Must Read');
  await expectUnreadCount(getCard(page), 7);
});
