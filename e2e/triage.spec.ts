import type { Page } from '@playwright/test';
import { expect, expectAccessible, relaunchApp, test } from './support/fixtures';
import { longPress, scrollByTouch, swipeRight } from './support/gestures';
import {
  buildArticles,
  chooseMarkOption,
  getArticleRow,
  HOUR_MS,
  listVisibleTitles,
  openSeededList,
  scrollToArticle,
  seedLibrary,
} from './support/listFlows';
import { expectAccessibleInBothSchemes } from './support/readerFlows';

async function enableMarkOnScroll(page: Page) {
  await page.getByTestId('tab-settings').tap();
  await page.getByRole('switch', { name: /Mark read on scroll/ }).tap();
  await page.getByTestId('tab-sources').tap();
}

test('marking all leaves articles that arrived after the list opened unread', async ({ page, backend }) => {
  const { user, listUnreadTitles } = await openSeededList(page, backend, buildArticles('Story', 12));
  await scrollToArticle(page, 'Story 3');
  user.addArticles('News', buildArticles('Late', 3, 0));
  await page.keyboard.press('r');
  await expect(page.getByRole('button', { name: '3 new' })).toBeVisible();

  await chooseMarkOption(page, 'all');

  await expect.poll(listUnreadTitles).toEqual(['Late 1', 'Late 2', 'Late 3']);
});

test('an age mark covers rows that were never drawn', async ({ page, backend }) => {
  await openSeededList(page, backend, [
    ...buildArticles('New', 50),
    ...buildArticles('Old', 950, 48 * HOUR_MS),
  ]);

  await chooseMarkOption(page, '1d');

  await expect(page.getByTestId('toast')).toContainText('Marked 950 read');
  await expect(page.getByTestId('list-screen').getByText('50 unread', { exact: true })).toBeVisible();
});

test('mark below follows the oldest-first order among equal timestamps', async ({ page, backend }) => {
  await page.setViewportSize({ width: 390, height: 1500 });
  const publishedAt = Date.now() - HOUR_MS;
  const articles = buildArticles('Story', 10).map((article) => ({ ...article, publishedAt }));
  const { listUnreadTitles } = await openSeededList(page, backend, articles);
  await expect.poll(() => listVisibleTitles(page)).toHaveLength(10);
  const oldestFirst = (await listVisibleTitles(page)).reverse();
  await page.keyboard.press('Shift+O');
  await expect.poll(() => listVisibleTitles(page)).toEqual(oldestFirst);

  await swipeRight(page, getArticleRow(page, oldestFirst[3]!));
  await page.getByRole('button', { name: 'Mark below read' }).tap();

  await expect.poll(() => listUnreadTitles().sort()).toEqual(oldestFirst.slice(0, 4).sort());
});

test('Undo in the toast restores only the articles that the mark changed', async ({ page, backend }) => {
  const articles = buildArticles('Story', 1500).map((article, index) => ({
    ...article,
    isRead: index % 3 === 2,
  }));
  const { listUnreadTitles } = await openSeededList(page, backend, articles);
  const unreadTitles = listUnreadTitles();
  await chooseMarkOption(page, 'all');

  await page.getByTestId('toast').getByRole('button', { name: 'Undo' }).tap();

  await expect(page.getByTestId('toast')).toContainText('1,000 articles are unread again');
  await expect(getArticleRow(page, 'Story 1')).toHaveAccessibleName(/, Unread,/);
  await expect.poll(listUnreadTitles).toEqual(unreadTitles);
});

test('the history undoes a mark after a sync and a relaunch, and the list fills again', async ({
  page,
  backend,
}) => {
  const { listUnreadTitles } = await openSeededList(page, backend, buildArticles('Story', 3));
  await chooseMarkOption(page, 'all');
  await expect.poll(listUnreadTitles).toEqual([]);
  await relaunchApp(page);
  await expect(page.getByText('No unread articles')).toBeVisible();

  await page.getByTestId('button-list-options').tap();
  await page.getByRole('button', { name: 'Undo history' }).tap();
  await page.getByRole('button', { name: 'Undo: Marked 3 in All Articles' }).tap();
  await expect(page.getByText('Undone')).toBeVisible();
  await expectAccessibleInBothSchemes(page);
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect.poll(() => listVisibleTitles(page)).toEqual(['Story 1', 'Story 2', 'Story 3']);
  await expect.poll(listUnreadTitles).toHaveLength(3);
});

test('arrivals at row 200 move nothing until the "new" button is pressed', async ({ page, backend }) => {
  const { user } = await openSeededList(page, backend, buildArticles('Story', 300));
  await scrollToArticle(page, 'Story 200');
  const box = await getArticleRow(page, 'Story 200').boundingBox();

  user.addArticles('News', buildArticles('Late', 50, 0));
  await page.keyboard.press('r');

  await expect(page.getByRole('button', { name: '50 new' })).toBeVisible();
  expect(await getArticleRow(page, 'Story 200').boundingBox()).toEqual(box);
  await page.getByRole('button', { name: '50 new' }).tap();
  await expect(getArticleRow(page, 'Late 1')).toBeInViewport({ ratio: 1 });
});

test('mark-on-scroll marks every row of a fast fling, and none that focus or keys scrolled past', async ({
  page,
  backend,
}) => {
  const articles = buildArticles('Story', 200);
  const titles = articles.map((article) => article.title);
  const { listUnreadTitles } = await seedLibrary(page, backend, [{ title: 'News', articles }]);
  await enableMarkOnScroll(page);
  await page.getByTestId('tile-all').tap();
  await expect(getArticleRow(page, 'Story 1')).toBeVisible();
  for (let step = 0; step < 10; step++) await page.keyboard.press('j');
  await scrollToArticle(page, 'Story 21');

  await scrollByTouch(page, page.getByTestId('article-list'), 12_000);

  await expect(getArticleRow(page, 'Story 22')).toBeHidden();
  await expect(async () => {
    const firstVisibleIndex = titles.indexOf((await listVisibleTitles(page))[0]);
    // The row above can still have its margin in view, so it may be either read or unread.
    const unreadTitles = listUnreadTitles().filter((title) => title !== titles[firstVisibleIndex - 1]);
    expect(unreadTitles).toEqual([...titles.slice(0, 20), ...titles.slice(firstVisibleIndex)]);
  }).toPass();
});

test('a row marked by scrolling dims in place', async ({ page, backend }) => {
  await seedLibrary(page, backend, [{ title: 'News', articles: buildArticles('Story', 20) }]);
  await enableMarkOnScroll(page);
  await page.getByTestId('tile-all').tap();
  const rowHeight = (await getArticleRow(page, 'Story 1').boundingBox())!.height;

  await scrollByTouch(page, page.getByTestId('article-list'), rowHeight * 1.6);

  await expect(getArticleRow(page, 'Story 1')).toHaveAccessibleName(/, Read,/);
  await expect(getArticleRow(page, 'Story 2')).toHaveAccessibleName(/, Unread,/);
  expect((await listVisibleTitles(page))[0]).toBe('Story 2');
});

test('the keyboard cursor is real focus, stays in view, and returns after a menu', async ({
  page,
  backend,
}) => {
  await openSeededList(page, backend, buildArticles('Story', 60));

  for (let step = 0; step < 26; step++) await page.keyboard.press('j');
  await page.keyboard.press('k');
  const row = getArticleRow(page, 'Story 25');
  await expect(row).toBeFocused();
  await expect(row).toBeInViewport({ ratio: 1 });

  await page.keyboard.press('.');
  await expect(page.getByRole('button', { name: 'Mark read', exact: true })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(row).toHaveAccessibleName(/, Read,/);
  await expect(row).toBeFocused();
});

test('a long press previews an article without marking it read', async ({ page, backend }) => {
  await openSeededList(page, backend, [{ title: 'Tides', contentHtml: '<p>High water is at noon.</p>' }]);

  await longPress(page, getArticleRow(page, 'Tides'));
  await expect(page.getByTestId('article-preview')).toContainText('High water is at noon.');
  await page.getByRole('button', { name: 'Star', exact: true }).tap();

  await expect(getArticleRow(page, 'Tides')).toHaveAccessibleName(/, Unread, Starred,/);
});

test('a secondary click opens the menu of a row', async ({ page, backend }) => {
  await openSeededList(page, backend, [{ title: 'Tides' }]);

  await getArticleRow(page, 'Tides').click({ button: 'right' });

  await expect(page.getByTestId('article-menu')).toContainText('Tides');
});

test('a mouse drags a row out as its link and title, and swipes it to the right', async ({
  page,
  backend,
}) => {
  await openSeededList(page, backend, [{ title: 'Fish & chips', url: 'https://news.example/fish' }]);
  const dragged = await page.evaluateHandle(() => {
    const payloads: string[][] = [];
    document.addEventListener('dragover', (event) => event.preventDefault());
    document.addEventListener('drop', (event) => {
      event.preventDefault();
      payloads.push(
        ['text/uri-list', 'text/plain', 'text/html'].map((type) => event.dataTransfer!.getData(type)),
      );
    });
    return payloads;
  });
  const row = getArticleRow(page, 'Fish & chips');

  await row.hover();
  await page.mouse.down();
  await page.mouse.move(195, 500, { steps: 20 });
  await page.mouse.up();
  await row.hover({ position: { x: 40, y: 50 } });
  await page.mouse.down();
  await page.mouse.move(300, (await row.boundingBox())!.y + 50, { steps: 20 });
  await page.mouse.up();

  await page.getByRole('button', { name: 'Star', exact: true }).click();
  await expect(row).toHaveAccessibleName(/, Unread, Starred,/);
  expect(await dragged.jsonValue()).toEqual([
    [
      'https://news.example/fish',
      'Fish & chips\nhttps://news.example/fish',
      expect.stringContaining('<a href="https://news.example/fish">Fish &amp; chips</a>'),
    ],
  ]);
});

test('thumbnails come from the backend, and a broken one leaves a placeholder', async ({ page, backend }) => {
  const imageUrl = backend.sites.feeds
    .flatMap((feed) => feed.articles)
    .find((article) => article.imageUrl)!.imageUrl;
  await openSeededList(page, backend, [
    { title: 'Sharp', contentHtml: `<img src="${imageUrl}">` },
    { title: 'Broken', contentHtml: `<img src="${backend.sites.url}/missing.png">` },
  ]);

  const image = getArticleRow(page, 'Sharp').locator('img');
  await expect(image).toHaveAttribute('src', new RegExp(`^${backend.url}/media/`));
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  await expect(getArticleRow(page, 'Broken').getByTestId('thumbnail-missing')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the list and its sheets are accessible in ${colorScheme}`, async ({ page, backend }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await openSeededList(page, backend, buildArticles('Story', 3));
    await page.keyboard.type('jmsj');
    await swipeRight(page, getArticleRow(page, 'Story 3'));
    await expect(getArticleRow(page, 'Story 1')).toHaveAccessibleName(/, Read, Starred,/);
    await expectAccessible(page);

    const sheetOpeners = [
      ...['a', '.', 'p'].map((key) => () => page.keyboard.press(key)),
      () => page.getByTestId('button-list-options').tap(),
    ];
    for (const openSheet of sheetOpeners) {
      await openSheet();
      await expect(page.getByTestId('button-close-sheet')).toBeVisible();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    }
  });
}

test("a row's age follows the clock", async ({ page, backend }) => {
  await page.clock.install();
  await openSeededList(page, backend, [{ title: 'Story', publishedAt: Date.now() - 1.5 * HOUR_MS }]);
  await expect(getArticleRow(page, 'Story')).toHaveAccessibleName(/1 hour ago/);

  await page.clock.fastForward(2 * HOUR_MS);

  await expect(getArticleRow(page, 'Story')).toHaveAccessibleName(/3 hours ago/);
});
