import type { Page } from '@playwright/test';
import { addLocalAccount, subscribeByLink } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { longPress, swipeRight } from './support/gestures';
import { getArticleRows } from './support/listFlows';
import { setPremiumStatus } from './support/premium';
import { expectAccessibleInBothSchemes } from './support/readerFlows';
import {
  addSeededAccount,
  expectUnreadCount,
  getFeedRow,
  getFolderRow,
  refreshSources,
  runRowAction,
} from './support/sourceFlows';

const SEED = {
  feeds: [
    {
      title: 'Chips',
      folders: ['Tech'],
      articles: [{ title: 'Kept', isStarred: true }, { title: 'Dropped' }],
    },
    { title: 'Wire', folders: ['News'], articles: 1 },
  ],
};

async function submitName(page: Page, name: string) {
  await page.getByTestId('name-sheet').getByRole('textbox').fill(name);
  await page.keyboard.press('Enter');
}

async function submitDestination(page: Page, folder: string) {
  const sheet = page.getByTestId('move-sheet');
  await sheet.getByRole('radio', { name: folder, exact: true }).click();
  await sheet.getByRole('button', { name: 'Move', exact: true }).click();
}

async function runSwipeAction(page: Page, feedTitle: string, action: string) {
  await expect(page.getByRole('dialog')).toBeHidden();
  await swipeRight(page, getFeedRow(page, feedTitle));
  await page.getByRole('button', { name: action, exact: true }).click();
}

test.beforeEach(({ page }) => setPremiumStatus(page, 'premium'));

test('a rename and a move from the right-swipe, made offline, reach the service', async ({
  page,
  backend,
}) => {
  const user = await addSeededAccount(page, backend, 'freshrss', SEED);
  await page.context().setOffline(true);

  await runSwipeAction(page, 'Wire', 'Rename');
  await expectAccessibleInBothSchemes(page);
  await submitName(page, '  Agency ');
  await runSwipeAction(page, 'Agency', 'Move');
  await expectAccessibleInBothSchemes(page);
  await submitDestination(page, 'Tech');
  await expectUnreadCount(getFolderRow(page, 'Tech'), 3);
  await page.context().setOffline(false);

  await expect.poll(() => user.listFeeds()[1]).toMatchObject({ title: 'Agency', folders: ['Tech'] });
  await expect(getFeedRow(page, 'Agency')).toHaveAccessibleName('Agency, 1 unread');
});

test('unsubscribing asks first, and keeps starred articles', async ({ page, backend }) => {
  const user = await addSeededAccount(page, backend, 'freshrss', SEED);

  await longPress(page, getFeedRow(page, 'Chips'));
  await expectAccessibleInBothSchemes(page);
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByRole('dialog')).toContainText('starred articles stay');
  await expectAccessibleInBothSchemes(page);
  await page.getByTestId('button-confirm').click();

  await expect.poll(() => user.listFeeds()).toHaveLength(1);
  user.addArticles('Wire', 1);
  await refreshSources(page);
  await expectUnreadCount(getFeedRow(page, 'Wire'), 2);
  await expect(getFeedRow(page, 'Chips')).toBeHidden();
  await page.getByRole('button', { name: 'Starred articles' }).click();
  await expect(getArticleRows(page)).toHaveText([/Kept/]);
});

test('deleting a folder asks first, and moves its feeds to the root on the service', async ({
  page,
  backend,
}) => {
  const user = await addSeededAccount(page, backend, 'nextcloud', SEED);

  await runRowAction(page, 'Tech', 'Delete folder');
  await page.getByTestId('button-confirm').click();

  await expect.poll(() => user.account.findFolder('Tech')).toBeUndefined();
  expect(user.listFeeds()[0]).toMatchObject({ title: 'Chips', folders: [] });
  await expect(getFolderRow(page, 'Tech')).toBeHidden();
  await expectUnreadCount(getFeedRow(page, 'Chips'), 2);
});

test('an edit that the service cannot store is labelled local only, and survives sync', async ({
  page,
  backend,
}) => {
  const user = await addSeededAccount(page, backend, 'ttrss', SEED);

  await runRowAction(page, 'Wire', 'Rename');
  await submitName(page, 'Agency');
  await expect(page.getByTestId('toast').first()).toContainText(
    "local only: Tiny Tiny RSS can't store this change",
  );
  user.addArticles('Wire', 1);
  await page.reload();

  await expect(getFeedRow(page, 'Agency')).toHaveAccessibleName('Agency, 2 unread, local only');
});

test('folders of a Local account are created, nested, renamed and moved', async ({ page, backend }) => {
  const items = [{ id: '1', title: 'Post', publishedAt: Date.now() }];
  await addLocalAccount(page);
  await subscribeByLink(page, backend.sites.publishFeed('/managed.xml', { title: 'Blog', items }));

  await runRowAction(page, 'Local', 'New folder');
  await submitName(page, 'Tech');
  await runRowAction(page, 'Tech', 'New subfolder');
  await submitName(page, 'Web');
  await runRowAction(page, 'Blog', 'Move');
  await submitDestination(page, 'Tech / Web');
  await expectUnreadCount(getFolderRow(page, 'Tech'), 1);

  await runRowAction(page, 'Web', 'Rename');
  await submitName(page, 'Browsers');
  await runRowAction(page, 'Browsers', 'Move');
  await submitDestination(page, 'No folder');

  await expectUnreadCount(getFolderRow(page, 'Tech'), 0);
  await expect(getFolderRow(page, 'Browsers')).toHaveAccessibleName('Browsers, 1 unread, folder');
});

test("after unsubscribing, focus does not follow the row's cell to another feed", async ({
  page,
  backend,
}) => {
  const feeds = Array.from({ length: 80 }, (_, index) => ({ title: `Feed ${index + 10}`, articles: 1 }));
  await addSeededAccount(page, backend, 'freshrss', { feeds });

  await runRowAction(page, 'Feed 11', 'Unsubscribe');
  await page.getByTestId('button-confirm').click();

  await expect(page.getByRole('heading', { name: 'Sources' })).toBeFocused();
});
