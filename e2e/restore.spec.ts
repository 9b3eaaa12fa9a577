import type { Page } from '@playwright/test';
import { expect, relaunchApp, test } from './support/fixtures';
import {
  buildArticles,
  getArticleRow,
  listVisibleTitles,
  openSeededList,
  scrollToArticle,
  seedLibrary,
} from './support/listFlows';
import { getFeedRow } from './support/sourceFlows';

function getReaderTitle(page: Page) {
  return page.getByTestId('article-frame').contentFrame().locator('h1');
}

async function readOnTo(page: Page, firstNumber: number, lastNumber: number) {
  await getArticleRow(page, `Story ${firstNumber}`).tap();
  await expect(getReaderTitle(page)).toHaveText(`Story ${firstNumber}`);
  for (let storyNumber = firstNumber + 1; storyNumber <= lastNumber; storyNumber++) {
    await page.keyboard.press('j');
    await expect(getReaderTitle(page)).toHaveText(`Story ${storyNumber}`);
  }
}

test('a fresh install opens on Accounts', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('tab', { name: /^Accounts/, selected: true })).toBeVisible();
});

test('a relaunch returns to the same row of the same list', async ({ page, backend }) => {
  await openSeededList(page, backend, buildArticles('Story', 150));
  await scrollToArticle(page, 'Story 70');

  await relaunchApp(page);

  await expect.poll(async () => (await listVisibleTitles(page))[0]).toBe('Story 70');
});

test('Back from the reader shows the article last read', async ({ page, backend }) => {
  await openSeededList(page, backend, buildArticles('Story', 60));
  await scrollToArticle(page, 'Story 10');
  await readOnTo(page, 11, 24);

  await page.keyboard.press('Escape');

  await expect(getArticleRow(page, 'Story 24')).toBeInViewport({ ratio: 1 });
  await expect(getArticleRow(page, 'Story 24')).toBeFocused();
});

test('Back from an article that is still in view moves nothing', async ({ page, backend }) => {
  await openSeededList(page, backend, buildArticles('Story', 60));
  await scrollToArticle(page, 'Story 30');
  const box = await getArticleRow(page, 'Story 32').boundingBox();
  await readOnTo(page, 32, 32);

  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(getArticleRow(page, 'Story 32')).toBeFocused();
  expect(await getArticleRow(page, 'Story 32').boundingBox()).toEqual(box);
});

for (const [name, restartApp] of [
  ['relaunch', relaunchApp],
  ['browser reload', (page: Page) => page.reload()],
] as const) {
  test(`after a ${name} in the reader, Next and Back use the same unread view`, async ({ page, backend }) => {
    await openSeededList(page, backend, buildArticles('Story', 60));
    await scrollToArticle(page, 'Story 45');
    const rowTestId = await getArticleRow(page, 'Story 46').getAttribute('data-testid');
    await readOnTo(page, 45, 46);
    await page.waitForURL(({ pathname }) => pathname === rowTestId!.replace('article-row-', '/article/'));

    await restartApp(page);

    await expect(getReaderTitle(page)).toHaveText('Story 46');
    await page.getByRole('button', { name: 'Next article' }).tap();
    await expect(getReaderTitle(page)).toHaveText('Story 47');
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect
      .poll(async () => (await listVisibleTitles(page)).slice(0, 3))
      .toEqual(['Story 45', 'Story 46', 'Story 47']);
    await expect(getArticleRow(page, 'Story 45')).toHaveAccessibleName(/, Read,/);
  });
}

test('a search and its filter survive a relaunch', async ({ page, backend }) => {
  await openSeededList(page, backend, [...buildArticles('Story', 2), ...buildArticles('Report', 2)]);
  await page.getByTestId('filter-all').tap();
  await page.getByTestId('button-search-list').tap();
  await page.getByRole('searchbox').fill('story');
  await expect(getArticleRow(page, 'Report 1')).toBeHidden();

  await relaunchApp(page);

  await expect(page.getByRole('searchbox')).toHaveValue('story');
  await expect(page.getByTestId('filter-all')).toBeChecked();
  await expect.poll(() => listVisibleTitles(page)).toEqual(['Story 1', 'Story 2']);
});

test('an inbound link outranks the saved screens, and no relaunch repeats it', async ({ page, backend }) => {
  await openSeededList(page, backend, buildArticles('Story', 3));
  await readOnTo(page, 1, 1);

  await page.goto(`/subscribe?url=${encodeURIComponent(backend.sites.feeds[0]!.feedUrl)}`);
  await expect(page.getByTestId('button-subscribe')).toBeVisible();
  await expect(page.getByTestId('reader-screen')).toHaveCount(0);

  await relaunchApp(page);
  await page.getByTestId('tile-all').tap();
  await expect(getArticleRow(page, 'Story 2')).toBeVisible();
});

test('a relaunch falls back to Sources when the saved feed is gone', async ({ page, backend }) => {
  const { user } = await seedLibrary(page, backend, [
    { title: 'News', articles: 2 },
    { title: 'Sport', articles: 2 },
  ]);
  await getFeedRow(page, 'Sport').tap();
  await expect(page.getByTestId('article-list')).toBeVisible();
  user.account.deleteFeed(user.getFeed('Sport'));
  await page.keyboard.press('r');
  await expect(page.getByTestId('missing-list-screen')).toBeVisible();

  await relaunchApp(page);

  await expect(getFeedRow(page, 'News')).toBeVisible();
  await expect(page.getByTestId('missing-list-screen')).toHaveCount(0);
});
