import type { Page } from '@playwright/test';
import { addLocalAccount, openSubscribeLink, subscribeByLink } from './support/accountFlows';
import { findClosedUrl } from './support/closedUrl';
import { expect, relaunchApp, test } from './support/fixtures';
import { expectAccessibleInBothSchemes } from './support/readerFlows';
import { setPremiumStatus } from './support/premium';
import { getFeedRow } from './support/sourceFlows';
import { addAccountWithFeed } from './support/syncFlows';

async function openAddFeed(page: Page) {
  await setPremiumStatus(page, 'premium');
  await addLocalAccount(page);
  await page.getByTestId('button-add-feed').click();
  await expect(page.getByTestId('field-feed-address')).toBeFocused();
}

async function searchAddress(page: Page, address: string) {
  await page.getByTestId('field-feed-address').fill(address);
  await page.keyboard.press('Enter');
}

test('a site with two feeds offers a choice, and marks the one already followed', async ({
  page,
  backend,
}) => {
  const siteUrl = `${backend.sites.url}/harbour-dispatch/`;
  await addLocalAccount(page);
  await subscribeByLink(page, siteUrl, { folder: 'City' });

  await openSubscribeLink(page, `feed:${siteUrl}`);
  const choices = page.getByRole('radiogroup', { name: 'Choose a feed' }).getByRole('radio');
  await expect(choices).toHaveCount(2);
  await expect(page.getByTestId('add-feed-sheet')).toContainText('You already follow this feed in Local');
  await expect(page.getByTestId('button-subscribe')).toBeHidden();
  await choices.last().click();
  await expectAccessibleInBothSchemes(page);
  await page.getByTestId('button-subscribe').click();
  await expect(page.getByTestId('add-feed-sheet')).toBeHidden();

  await openSubscribeLink(page, siteUrl);
  await expect(choices.filter({ hasText: 'Following' })).toHaveCount(2);
});

test("a link's exact URL reaches the chosen account and a new folder", async ({ page, backend }) => {
  const feedUrl = `${backend.sites.feeds[0]!.feedUrl}?key=a%2Fb%26c+d&format=rss`;
  await addLocalAccount(page);
  const user = await addAccountWithFeed(page, backend);

  await subscribeByLink(page, feedUrl, { account: 'FreshRSS', folder: 'City' });

  await expect
    .poll(() => user.listFeeds())
    .toContainEqual(expect.objectContaining({ feedUrl, folders: ['City'] }));
});

test('a link waits for an account across a relaunch, and then asks', async ({ page, backend }) => {
  const { title, feedUrl } = backend.sites.feeds[0]!;
  const linkUrl = `${feedUrl}?key=a%2Fb&format=rss`;
  await openSubscribeLink(page, linkUrl);
  await expect(page.getByRole('heading', { name: 'Add an account first' })).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Add account' }).click();
  await expect(page.getByTestId('service-local')).toBeVisible();

  await relaunchApp(page);
  await page.getByTestId('tab-accounts').click();
  await expect(page.getByTestId('pending-links-notice')).toBeVisible();
  await page.getByTestId('button-add-account').click();
  await page.getByTestId('service-local').click();

  await expect(page.getByTestId('feed-preview')).toContainText(title);
  await expect(page.getByTestId('field-feed-address')).toHaveValue(linkUrl);
  await page.getByTestId('switch-must-read').click();
  await page.getByTestId('button-subscribe').click();
  await expect(getFeedRow(page, title)).toHaveAccessibleName(/Must Read/);
});

test('each failed search names its cause', async ({ page, backend }) => {
  await openAddFeed(page);
  for (const [address, expectedMessage] of [
    [' ', 'Enter the address of a feed or a site.'],
    ['two words', "That isn't a web address."],
    [`${backend.sites.url}/no-feed/`, 'No feed was found on that page.'],
    [await findClosedUrl(), "Couldn't connect to that server."],
  ] as const) {
    await searchAddress(page, address);
    await expect(page.getByTestId('add-feed-sheet')).toContainText(expectedMessage);
  }
  await expectAccessibleInBothSchemes(page);
});

test('a site address added offline becomes its feed on reconnect', async ({ page, context, backend }) => {
  await openAddFeed(page);
  await context.setOffline(true);
  await searchAddress(page, `${backend.sites.url}/slow-oven/`);
  await expectAccessibleInBothSchemes(page);
  await page.getByRole('button', { name: 'Add without checking' }).click();
  await expect(page.getByTestId('add-feed-sheet')).toBeHidden();

  await context.setOffline(false);

  await expect(getFeedRow(page, 'The Slow Oven')).toHaveAccessibleName(/[1-9]\d* unread/);
});

test('Add Feed without a link is premium', async ({ page }) => {
  await addLocalAccount(page);
  await page.goto('/subscribe');
  await expect(page).toHaveURL(/\/premium/);
});
