import type { Page } from '@playwright/test';
import type { DevBackend } from '../dev/server';
import { subscribeByLink } from './support/accountFlows';
import { executeSql } from './support/database';
import { expect, relaunchApp, test } from './support/fixtures';
import { expectAccessibleInBothSchemes } from './support/readerFlows';
import { getFeedRow } from './support/sourceFlows';
import { addAccountWithFeed, expectUnreadCount, markArticles } from './support/syncFlows';

const RESET_PATH = '/debug/reset-pending';
const MARKS = { 'News 1': 'Mark read', 'News 2': 'Mark read', 'News 3': 'Star' } as const;

async function openFromSettings(page: Page, name: RegExp) {
  await page.getByTestId('tab-settings').click();
  await page.getByRole('button', { name }).click();
}

async function confirmReset(page: Page, expectedOutcomes: string[]) {
  await expect(page.getByTestId('reset-outcome')).toHaveText(expectedOutcomes);
  await page.getByTestId('button-confirm').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Queues a subscription that the service refuses. Its URL holds a private key. */
async function addRefusedSubscription(page: Page, backend: DevBackend) {
  const user = await addAccountWithFeed(page, backend);
  user.faults = { refuseSubscribe: true };
  await subscribeByLink(page, `${backend.sites.feeds[0]!.feedUrl}?key=private-key`);
  await expect(page.getByTestId('tab-settings')).toHaveAccessibleName(/1 sync issue/);
  return user;
}

test.describe('with the app cached for offline use', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the link resets offline from a cold start, and nothing is sent afterwards', async ({
    page,
    context,
    backend,
  }) => {
    const user = await addAccountWithFeed(page, backend);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await markArticles(page, 'News', MARKS);

    await page.goto(RESET_PATH);
    await expect(page.getByTestId(/^queue-card-/)).toContainText('2 reads, 1 star; oldest');
    await page.getByTestId('button-reset-everything').click();
    await confirmReset(page, ['2 articles become unread again', '1 star is removed']);
    await relaunchApp(page);
    await expectUnreadCount(page, 'News', 5);

    user.addArticles('News', 1);
    await context.setOffline(false);
    await relaunchApp(page);
    await expectUnreadCount(page, 'News', 6);
    expect([user.listUnreadIds().length, user.listStarredIds().length]).toEqual([6, 0]);
  });
});

test('signed out, opening the link or pressing Enter twice clears nothing', async ({ page, backend }) => {
  const user = await addAccountWithFeed(page, backend);
  user.faults = { refusal: 'auth_failed' };
  await markArticles(page, 'News', MARKS);

  await page.goto(RESET_PATH);
  await expect(page.getByTestId(/^queue-card-/)).toContainText('Signed out');
  await page.getByTestId('button-reset-everything').press('Enter');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
  await expectAccessibleInBothSchemes(page);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('button-reset-everything')).toBeFocused();

  await relaunchApp(page);
  await expectUnreadCount(page, 'News', 3);
});

test("resetting one account leaves another's queue, and Restore skips what changed since", async ({
  page,
  context,
  backend,
}) => {
  const user = await addAccountWithFeed(page, backend);
  const otherUser = await addAccountWithFeed(page, backend, 'miniflux', 'Blog');
  await context.setOffline(true);
  await markArticles(page, 'News', MARKS);
  await markArticles(page, 'Blog', { 'Blog 1': 'Mark read' });
  await openFromSettings(page, /^Reset pending changes/);
  await expect(page.getByTestId('pending-total')).toHaveText('4');
  await expectAccessibleInBothSchemes(page);

  await page.getByRole('button', { name: 'Reset changes for FreshRSS' }).click();
  await confirmReset(page, ['2 articles become unread again', '1 star is removed']);
  await expect(page.getByTestId('pending-total')).toHaveText('1');
  await page.keyboard.press('1');
  await markArticles(page, 'News', { 'News 1': 'Mark read' });
  await openFromSettings(page, /^Reset pending changes/);
  await page.getByRole('button', { name: 'Restore 2 reads, 1 star' }).click();
  await expect(page.getByTestId(/^receipt-row-/)).toContainText('2 of 3 restored');

  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Nothing is waiting' })).toBeVisible();
  expect([user.listUnreadIds().length, user.listStarredIds().length]).toEqual([3, 1]);
  expect(otherUser.listUnreadIds()).toHaveLength(4);
});

test('resetting failed changes keeps those that only wait', async ({ page, context, backend }) => {
  await addRefusedSubscription(page, backend);
  await context.setOffline(true);
  await markArticles(page, 'News', { 'News 1': 'Mark read' });
  await openFromSettings(page, /^Sync issues/);
  await page.getByRole('button', { name: /^Reset pending changes/ }).click();

  await page.getByTestId('button-reset-failed').click();
  await confirmReset(page, ['1 new feed is removed']);

  await page.keyboard.press('1');
  await expectUnreadCount(page, 'News', 4);
  await expect(getFeedRow(page, 'Harbour Dispatch')).toBeHidden();
});

test('Sync issues explains a refused change, and Retry sends it', async ({ page, backend }) => {
  const user = await addRefusedSubscription(page, backend);
  await page.getByRole('button', { name: 'Review' }).click();
  const issue = page.getByTestId(/^issue-card-/);
  await expect(issue).toContainText('Subscribe to “Harbour Dispatch”');
  await expect(issue).toContainText('The service refused');
  await expectAccessibleInBothSchemes(page);

  user.faults = {};
  await issue.getByRole('button', { name: /^Retry/ }).click();

  await expect(page.getByRole('heading', { name: 'No sync issues' })).toBeVisible();
  await expect.poll(() => user.listFeeds()).toHaveLength(2);
});

test('diagnostics hold no user name, server or feed address', async ({ page, context, backend }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const user = await addRefusedSubscription(page, backend);
  await openFromSettings(page, /^Sync issues/);
  await expect(page.getByTestId(/^issue-card-/)).toBeVisible();

  await page.getByRole('button', { name: /^Copy diagnostics/ }).click();

  await expect(page.getByTestId('toast')).toContainText('Diagnostics copied');
  const diagnostics = await page.evaluate(() => navigator.clipboard.readText());
  expect(diagnostics).toContain('"code": "rejected"');
  expect(diagnostics).not.toMatch(new RegExp(`${user.username}|http|private-key|Harbour`));
});

test('an unreadable row is listed, and can be reset with the rest', async ({ page, backend }) => {
  const user = await addAccountWithFeed(page, backend);
  user.faults = { refusal: 'auth_failed' };
  await markArticles(page, 'News', { 'News 1': 'Mark read' });
  await executeSql(
    page,
    `insert into pendingChanges (accountId, kind, payload, createdAt) values (1, 'renameFeed', '{"fe', ${Date.now()})`,
  );

  await page.goto(RESET_PATH);
  await page.getByTestId('button-reset-everything').click();
  await confirmReset(page, ['1 article becomes unread again', '1 unreadable change is dropped']);

  await expect(page.getByRole('heading', { name: 'Nothing is waiting' })).toBeVisible();
  await expectAccessibleInBothSchemes(page);
});

test('an empty queue offers a recheck, which brings changes made elsewhere', async ({ page, backend }) => {
  const user = await addAccountWithFeed(page, backend);
  await openFromSettings(page, /^Reset pending changes/);
  user.setRead(user.listUnreadIds().slice(0, 2), true);

  await page.getByTestId('button-recheck').click();

  await expect(page.getByTestId('toast')).toContainText('Rechecked.');
  await page.keyboard.press('1');
  await expectUnreadCount(page, 'News', 3);
});

test('the link opens with no account', async ({ page }) => {
  await page.goto(RESET_PATH);
  await expect(page.getByRole('heading', { name: 'Nothing is waiting' })).toBeVisible();
  await expect(page.getByTestId('button-recheck')).toBeHidden();
});
