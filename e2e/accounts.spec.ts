import type { Page } from '@playwright/test';
import { submitCredentials } from './support/accountFlows';
import { findClosedUrl } from './support/closedUrl';
import { expect, relaunchApp, test } from './support/fixtures';
import { expectAccessibleInBothSchemes } from './support/readerFlows';
import {
  addAccountWithFeed,
  createUserWithFeed,
  expectUnreadCount,
  getAccountCard,
  markArticles,
} from './support/syncFlows';

async function answerConsentPage(page: Page, username: string, answer: 'Allow' | 'Deny') {
  const [popup] = await Promise.all([page.waitForEvent('popup'), page.getByTestId('button-oauth').click()]);
  await popup.getByLabel('Username').fill(username);
  await Promise.all([
    popup.waitForEvent('close'),
    popup.getByRole('button', { name: answer }).click({ noWaitAfter: true }),
  ]);
}

test('the sign-in form names each mistake beside its field, and then signs in', async ({ page, backend }) => {
  const { credentials } = createUserWithFeed(backend, 'freshrss', 'News');
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Add an account to start' })).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await page.getByTestId('button-add-account').click();
  await expect(page.getByRole('button').and(page.getByTestId(/^service-/))).toHaveCount(14);
  await expectAccessibleInBothSchemes(page);
  await page.getByRole('button', { name: 'FreshRSS' }).click();

  await page.getByTestId('button-sign-in').click();
  const form = page.getByTestId('sign-in-screen');
  await expect(form).toContainText('API password is needed.');
  await expect(page.getByTestId('field-serverUrl')).toBeFocused();

  await submitCredentials(page, 'freshrss', { ...credentials, serverUrl: await findClosedUrl() });
  await expect(form).toContainText("Couldn't connect to that server.");
  await submitCredentials(page, 'freshrss', { ...credentials, password: 'wrong' });
  await expect(form).toContainText('The sign-in was refused.');
  await expectAccessibleInBothSchemes(page);

  await page.getByTestId('field-password').fill(credentials.password);
  await page.keyboard.press('Enter');
  await expectUnreadCount(page, 'News', 5);
});

test('a stopped backend is named as the cause, and a Local account can still be added', async ({
  page,
  backend,
}) => {
  const { credentials } = createUserWithFeed(backend, 'feedbin', 'News');
  await page.goto('/');
  await expect(page.getByTestId('button-add-account')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await backend.stopServer();
  try {
    await page.getByTestId('button-add-account').click();
    await expect(page.getByRole('button', { name: 'Server address' })).toBeVisible();
    await page.getByRole('button', { name: 'Feedbin' }).click();
    await submitCredentials(page, 'feedbin', credentials);
    await expect(page.getByTestId('sign-in-screen')).toContainText("Can't reach the Riffle server.");

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Discard' }).click();
    await page.getByTestId('service-local').click();
    await expect(page.getByTestId('button-add-feed')).toBeEnabled();
  } finally {
    await backend.restartServer();
  }
});

test('OAuth reports a denial, and signs in once allowed', async ({ page, backend }) => {
  const user = createUserWithFeed(backend, 'feedly', 'News');
  await page.goto('/account/sign-in?service=feedly');

  await answerConsentPage(page, user.username, 'Deny');
  await expect(page.getByTestId('sign-in-screen')).toContainText("Feedly didn't give Riffle access.");
  await answerConsentPage(page, user.username, 'Allow');

  await expectUnreadCount(page, 'News', 5);
});

test('OAuth with PKCE signs in to a self-hosted server', async ({ page, backend }) => {
  const user = createUserWithFeed(backend, 'readeck', 'Saved');
  await page.goto('/account/sign-in?service=readeck');
  await page.getByTestId('field-serverUrl').fill(user.credentials.serverUrl);
  await expectAccessibleInBothSchemes(page);

  await answerConsentPage(page, user.username, 'Allow');

  await page.getByTestId('tab-accounts').click();
  await expect(getAccountCard(page, 'readeck')).toContainText('Synced');
});

test('two accounts finish syncing while a third hangs and then fails', async ({ page, backend }) => {
  const failingUser = await addAccountWithFeed(page, backend, 'freshrss', 'Alpha');
  (await addAccountWithFeed(page, backend, 'miniflux', 'Beta')).addArticles('Beta', 1);
  (await addAccountWithFeed(page, backend, 'feedbin', 'Gamma')).addArticles('Gamma', 2);
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  failingUser.faults = { status: 500, onRequest: () => release };

  await page.getByTestId('tab-accounts').click();
  await page.getByTestId('button-sync-all').click();
  await page.getByTestId('tab-sources').click();
  await expectUnreadCount(page, 'Beta', 6);
  await expectUnreadCount(page, 'Gamma', 7);
  await page.getByTestId('tab-accounts').click();
  await expect(getAccountCard(page, 'freshrss')).toContainText('Syncing');
  releaseRequests();

  await expect(getAccountCard(page, 'freshrss')).toContainText('The server answered with an error (500).');
  await expect(getAccountCard(page, 'miniflux')).toContainText('Synced');
  await expectAccessibleInBothSchemes(page);
});

test('signing in again sends the queue, but only as the same user', async ({ page, backend }) => {
  const user = await addAccountWithFeed(page, backend);
  const otherUser = createUserWithFeed(backend, 'freshrss', 'News');
  const { password } = user.credentials;
  user.faults = { refusal: 'auth_failed' };
  await markArticles(page, 'News', { 'News 1': 'Mark read' });
  await expect(page.getByTestId('sync-banner').first()).toContainText('FreshRSS has signed you out.');
  await page.getByRole('button', { name: 'Sign in again' }).click();
  user.faults = {};

  await submitCredentials(page, 'freshrss', { username: otherUser.username, password });
  await expect(page.getByTestId('sign-in-screen')).toContainText('That is a different user or server.');
  await submitCredentials(page, 'freshrss', { username: user.username, password });

  await expect.poll(() => user.listUnreadIds()).toHaveLength(4);
  expect(otherUser.listUnreadIds()).toHaveLength(5);
});

test('a 429 pauses the account across a relaunch, without a sign-in prompt', async ({ page, backend }) => {
  const user = await addAccountWithFeed(page, backend);
  user.faults = { status: 429, retryAfterSeconds: 1800 };
  await page.getByTestId('tab-accounts').click();
  await getAccountCard(page, 'freshrss').click();
  await page.getByTestId('button-sync-now').click();
  await expect(page.getByTestId('button-sync-now')).toBeDisabled();

  await relaunchApp(page);

  await expect(getAccountCard(page, 'freshrss')).toContainText(/resumes in \d+ minutes/);
  await expect(page.getByRole('button', { name: 'Sign in again' })).toBeHidden();
});

test('removing an account first names its unsent changes', async ({ page, context, backend }) => {
  await addAccountWithFeed(page, backend);
  await context.setOffline(true);
  await markArticles(page, 'News', { 'News 1': 'Mark read', 'News 2': 'Star' });
  await page.getByTestId('tab-accounts').click();
  await expect(getAccountCard(page, 'freshrss')).toContainText('Offline · 2 waiting');
  await getAccountCard(page, 'freshrss').click();
  await expectAccessibleInBothSchemes(page);

  await page.getByTestId('button-remove-account').click();
  await expect(page.getByRole('dialog')).toContainText('1 read, 1 star');
  await expectAccessibleInBothSchemes(page);
  await page.getByTestId('button-confirm').click();

  await expect(page.getByRole('heading', { name: 'Add an account to start' })).toBeVisible();
});
