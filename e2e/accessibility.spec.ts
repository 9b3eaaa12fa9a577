import type { Page } from '@playwright/test';
import { addLocalAccount, subscribeByLink } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { swipeRight } from './support/gestures';
import { getArticleRow } from './support/listFlows';
import { setPremiumStatus } from './support/premium';
import { createAction, expectAccessibleInBothSchemes, getButton } from './support/readerFlows';
import { getFeedRow, refreshSources, runRowAction } from './support/sourceFlows';
import { addAccountWithFeed } from './support/syncFlows';

// Each feature's spec runs axe on the screens that it visits. These are the remaining ones.

async function expectAccessibleSheet(page: Page, title: string) {
  const sheet = page.getByRole('dialog', { name: title });
  await expect(sheet.getByRole('heading', { name: title })).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
}

test.beforeEach(({ page }) => page.emulateMedia({ reducedMotion: 'reduce' }));

const EMPTY_SCREEN_HEADINGS = {
  '/must-read': 'Never miss a favourite feed',
  '/must-read-feeds': 'No feeds yet',
  '/hot-links': 'Part of Premium',
  '/history': 'Nothing to undo',
  '/sync-issues': 'No sync issues',
  '/opml': 'Add an account first',
  '/list?source=feed:1': 'This list is gone',
  '/account/1': 'This account is gone',
  '/oauth': 'Sign-in was interrupted',
  '/no-such-screen': 'Nothing at this link',
};

test('empty, locked and missing screens pass axe', async ({ page }) => {
  test.slow();
  for (const [path, name] of Object.entries(EMPTY_SCREEN_HEADINGS)) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expectAccessibleInBothSchemes(page);
  }
});

test("Sources without feeds, a feed's swipe actions and the view mode sheet pass axe", async ({
  page,
  backend,
}) => {
  await addLocalAccount(page);
  await expect(page.getByText('No feeds yet')).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await subscribeByLink(page, backend.sites.publishFeed('/axe.xml', { title: 'Notes', items: [] }));
  await runRowAction(page, 'Notes', 'View mode');
  await expectAccessibleSheet(page, 'View mode');

  await swipeRight(page, getFeedRow(page, 'Notes'));
  await expect(getButton(page, 'Rename')).toBeVisible();
  await expectAccessibleInBothSchemes(page);
});

test('the sheets of Settings and of the action editor pass axe', async ({ page }) => {
  await setPremiumStatus(page, 'premium');
  await page.goto('/settings');
  for (const title of ['Layout', 'Keep read articles']) {
    await page.getByRole('button', { name: title }).click();
    await expectAccessibleSheet(page, title);
  }

  await getButton(page, 'Share actions').click();
  await createAction(page, 'URL action', { Name: 'Notes', 'URL template': 'x://{url}' });
  await getButton(page, /^Notes/).click();
  await getButton(page, 'Delete').click();
  await expectAccessibleSheet(page, 'Delete “Notes”?');

  await page.getByLabel('Name').fill('Edited');
  await getButton(page, 'Cancel').click();
  await expectAccessibleSheet(page, 'Discard your changes?');
});

test('the sheets that explain a failure pass axe', async ({ page, backend }) => {
  const user = await addAccountWithFeed(page, backend);
  await runRowAction(page, 'News', 'Add to Must Read');
  user.faults = { refuseSubscribe: true };
  await subscribeByLink(page, backend.sites.feeds[0]!.feedUrl);
  await getButton(page, 'Review').click();
  await getButton(page, /^Discard/).click();
  await expectAccessibleSheet(page, 'Discard this change?');

  await getButton(page, 'Back').click();
  user.faults = { refusal: 'auth_failed' };
  await refreshSources(page);
  await page.getByTestId('tab-must-read').click();
  await getButton(page, 'Details').click();
  await expectAccessibleSheet(page, 'What may be missing');
});

test('the compact and headlines layouts pass axe', async ({ page, backend }) => {
  await addAccountWithFeed(page, backend);
  await getFeedRow(page, 'News').click();

  for (const layout of ['Compact', 'Headlines']) {
    await getButton(page, 'List options').click();
    await page.getByRole('radio', { name: layout }).click();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getArticleRow(page, 'News 1')).toBeVisible();
    await expectAccessibleInBothSchemes(page);
  }
});
