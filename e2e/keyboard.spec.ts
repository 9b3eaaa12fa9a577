import type { Locator, Page } from '@playwright/test';
import type { DevBackend } from '../dev/server';
import { expect, test } from './support/fixtures';
import { getArticleRow } from './support/listFlows';
import { setPremiumStatus } from './support/premium';
import { expectArticle, getButton } from './support/readerFlows';
import { expectUnreadCount, getFeedRow } from './support/sourceFlows';
import { createUserWithFeed } from './support/syncFlows';

// These tests use key presses only: no click, tap, fill or focus call.

const MAX_KEY_PRESSES = 40;

function hasFocus(control: Locator) {
  return control.evaluate((element) => element === document.activeElement);
}

async function expectFocusRing(control: Locator) {
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect(control).toHaveCSS('outline-style', 'solid');
}

async function expectFocusWithin(container: Locator) {
  await expect(container.and(container.page().locator(':focus-within'))).toBeVisible();
}

async function tabTo(control: Locator) {
  await expect(control).toBeVisible();
  for (let count = 0; count < MAX_KEY_PRESSES && !(await hasFocus(control)); count++) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function pressControl(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await tabTo(control);
  await expectFocusRing(control);
  await control.page().keyboard.press(key);
}

/** Presses `key`, and expects focus to follow to the screen or sheet with `testId`. */
async function navigateByKey(page: Page, key: string, testId: string) {
  await page.keyboard.press(key);
  await expectFocusWithin(page.getByTestId(testId));
}

async function signIn(page: Page, backend: DevBackend) {
  const user = createUserWithFeed(backend, 'freshrss', 'News');
  await page.goto('/');
  await expectFocusWithin(page.getByTestId('accounts-screen'));
  await pressControl(getButton(page, 'Add account'));
  await expectFocusWithin(page.getByTestId('service-picker-screen'));
  await pressControl(page.getByTestId('service-freshrss'));
  await expectFocusWithin(page.getByTestId('sign-in-screen'));
  for (const field of ['serverUrl', 'username', 'password'] as const) {
    await tabTo(page.getByTestId(`field-${field}`));
    await page.keyboard.type(user.credentials[field]!);
  }
  await navigateByKey(page, 'Enter', 'sources-screen');
  await expectUnreadCount(getFeedRow(page, 'News'), 5);
  return user;
}

/** Space moves the selection by a page, which in a short tree is to the last feed. */
async function selectLastFeed(page: Page, title: string) {
  await page.keyboard.press('Space');
  await expect(getFeedRow(page, title).getByTestId('selection-ring')).toBeInViewport();
}

async function selectFirstArticle(page: Page) {
  await selectLastFeed(page, 'News');
  await navigateByKey(page, 'Enter', 'list-screen');
  await expect(getArticleRow(page, 'News 1')).toBeVisible();
  await page.keyboard.press('j');
  await expectFocusRing(getArticleRow(page, 'News 1'));
}

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the keyboard alone goes from a fresh install to a reset', async ({ page, context, backend }) => {
  const { keyboard } = page;
  const user = await test.step('add an account', () => signIn(page, backend));
  const listUnreadNews = () =>
    user.listArticles().filter(({ title, isRead }) => title.startsWith('News') && !isRead);

  await test.step('buy Premium, and subscribe', async () => {
    await navigateByKey(page, 'n', 'premium-screen');
    await pressControl(getButton(page, 'Get Premium'));
    await pressControl(getButton(page, 'Done'));
    await expectFocusWithin(page.getByTestId('sources-screen'));
    await keyboard.press('n');
    await expect(page.getByLabel('Feed or site address')).toBeFocused();
    await keyboard.type(backend.sites.feeds[0]!.feedUrl);
    await keyboard.press('Enter');
    await pressControl(getButton(page, 'Subscribe'));
    await expectFocusWithin(page.getByTestId('sources-screen'));
    await expect(getFeedRow(page, 'Harbour Dispatch')).toHaveAccessibleName(/, [1-9]\d* unread/);
  });

  await test.step('triage', async () => {
    await selectFirstArticle(page);
    await keyboard.type('mjsj');
    await expectFocusRing(getArticleRow(page, 'News 3'));
    await keyboard.press(']');
    await expect.poll(listUnreadNews).toHaveLength(2);
    await keyboard.press('z');
    await expect.poll(listUnreadNews).toHaveLength(4);
    expect(user.listStarredIds()).toHaveLength(1);
  });

  await test.step('read in Must Read', async () => {
    await keyboard.press('Shift+M');
    await expect(getArticleRow(page, 'News 3')).toHaveAccessibleName(/Must Read/);
    await navigateByKey(page, '2', 'must-read-screen');
    await expect(getArticleRow(page, 'News 2')).toBeVisible();
    await keyboard.press('j');
    await expectFocusRing(getArticleRow(page, 'News 2'));
    await navigateByKey(page, 'Enter', 'reader-screen');
    await expect(getButton(page, 'Next article')).toBeEnabled();
    await keyboard.press('j');
    await expectArticle(page, 'News 3');
    await expect.poll(listUnreadNews).toHaveLength(2);
  });

  await test.step('share', async () => {
    await pressControl(getButton(page, 'Share'));
    await expectFocusRing(getButton(page, 'Copy URL'));
    await keyboard.press('Enter');
    await expectFocusRing(getButton(page, 'Share'));
    const { url } = user.listArticles().find(({ title }) => title === 'News 3')!;
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);
    await keyboard.press('Escape');
    await expectFocusRing(getArticleRow(page, 'News 3'));
  });

  await test.step('reset a mark made offline', async () => {
    await context.setOffline(true);
    await keyboard.press('Shift+A');
    await expect(getArticleRow(page, 'News 5')).toHaveAccessibleName(/, Read,/);
    await navigateByKey(page, '4', 'settings-screen');
    await pressControl(getButton(page, /^Reset pending changes/));
    await expectFocusWithin(page.getByTestId('reset-screen'));
    await pressControl(page.getByTestId('button-reset-everything'), 'Space');
    await expectFocusRing(getButton(page, 'Cancel'));
    await pressControl(getButton(page, 'Reset 2 changes'));
    await expect(page.getByRole('heading', { name: 'Nothing is waiting' })).toBeVisible();
    await expectFocusWithin(page.getByTestId('reset-screen'));
    await keyboard.press('Escape');
    await expectFocusRing(getButton(page, /^Reset pending changes/));
    await expectUnreadCount(page.getByTestId('tab-must-read'), 2);
  });
});

test("each of a list's sheets keeps focus inside, and returns it to the row", async ({ page, backend }) => {
  const sheetsByKey = {
    a: 'mark-read-sheet',
    '.': 'article-menu',
    p: 'article-preview',
    'Shift+S': 'share-sheet',
  };
  await signIn(page, backend);
  await selectFirstArticle(page);

  for (const [key, testId] of Object.entries(sheetsByKey)) {
    await navigateByKey(page, key, testId);
    const sheet = page.getByTestId(testId);
    const controlCount = await sheet.locator('[tabindex="0"]').count();
    for (const tabKey of ['Tab', 'Shift+Tab']) {
      for (let count = 0; count <= controlCount; count++) await navigateByKey(page, tabKey, testId);
    }
    await page.keyboard.press('Escape');
    await expectFocusRing(getArticleRow(page, 'News 1'));
  }
});

test('focus returns to Sources after a menu has led to a second sheet', async ({ page, backend }) => {
  await setPremiumStatus(page, 'premium');
  await signIn(page, backend);
  await selectLastFeed(page, 'News');

  await navigateByKey(page, '.', 'source-menu');
  await pressControl(getButton(page, 'Rename'));
  await expect(page.getByLabel('Feed name')).toBeFocused();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('Daily');
  await navigateByKey(page, 'Enter', 'sources-screen');

  await expect(getFeedRow(page, 'Daily').getByTestId('selection-ring')).toBeVisible();
});

test('a list is one Tab stop', async ({ page, backend }) => {
  await signIn(page, backend);
  await selectFirstArticle(page);

  await page.keyboard.press('Tab');

  await expectFocusRing(page.getByRole('radio', { name: 'Unread' }));
});
