import { expect, type Page } from '@playwright/test';
import type { DevBackend } from '../../dev/server';
import type { ArticleSeed, FeedSeed } from '../../dev/services/index.ts';
import { addSyncedAccount } from './accountFlows';

export const HOUR_MS = 3_600_000;

/** The drawn rows of the list on screen. Cells are recycled, so after a scroll they are not in list order. */
export function getArticleRows(page: Page) {
  return page.getByRole('button').and(page.getByTestId(/^article-row-/));
}

export function getArticleRow(page: Page, title: string) {
  return getArticleRows(page).filter({ has: page.getByText(title, { exact: true }) });
}

/** Returns the titles of the rows inside the list's viewport, from the top. */
export function listVisibleTitles(page: Page) {
  return getArticleRows(page).evaluateAll((rows) =>
    rows
      // A row can unmount between Playwright's query and this callback.
      .filter((row) => row.isConnected)
      .map((row) => ({
        title: row.ariaLabel!.split(', ')[0]!,
        box: row.getBoundingClientRect(),
        viewport: row.closest('[data-testid="article-list"]')!.getBoundingClientRect(),
      }))
      .filter(({ box, viewport }) => box.bottom > viewport.top + 1 && box.top < viewport.bottom)
      .sort((first, second) => first.box.top - second.box.top)
      .map(({ title }) => title),
  );
}

/** Builds `${prefix} 1` to `${prefix} ${count}`, newest first, one second apart. */
export function buildArticles(prefix: string, count: number, ageMs = HOUR_MS): ArticleSeed[] {
  const newestAt = Date.now() - ageMs;
  return Array.from({ length: count }, (_, index) => ({
    title: `${prefix} ${index + 1}`,
    publishedAt: newestAt - index * 1000,
  }));
}

/** Signs in to a new synced account with `feeds`, and waits on Sources until its unread articles have arrived. */
export async function seedLibrary(page: Page, backend: DevBackend, feeds: FeedSeed[]) {
  const user = backend.services.createUser('freshrss', { feeds });
  await addSyncedAccount(page, 'freshrss', user.credentials);
  const unreadCount = user.listUnreadIds().length.toLocaleString('en');
  await expect(page.getByTestId('tile-all')).toHaveAccessibleName(new RegExp(` ${unreadCount} unread`));
  const listUnreadTitles = () =>
    user
      .listArticles()
      .filter((article) => !article.isRead)
      .map((article) => article.title)
      .sort((first, second) => first.localeCompare(second, 'en', { numeric: true }));
  return { user, listUnreadTitles };
}

/** Seeds one feed, "News", and opens All Articles. */
export async function openSeededList(page: Page, backend: DevBackend, articles: FeedSeed['articles']) {
  const library = await seedLibrary(page, backend, [{ title: 'News', articles }]);
  await page.getByTestId('tile-all').tap();
  await expect(getArticleRows(page).first()).toBeVisible();
  return library;
}

export async function chooseMarkOption(page: Page, optionId: 'all' | '12h' | '1d' | '3d' | '1w' | '1m') {
  await page.getByRole('button').and(page.getByTestId('button-mark-read')).tap();
  await page.getByTestId(`mark-option-${optionId}`).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Scrolls without any input event, as a screen reader does, until the row is at the top of the viewport. */
export async function scrollToArticle(page: Page, title: string) {
  const scrollOneStep = () =>
    getArticleRows(page).evaluateAll(async (rows, labelStart) => {
      const getTop = (element: Element) => element.getBoundingClientRect().top;
      rows.sort((first, second) => getTop(first) - getTop(second));
      // After a jump the list draws ahead of its viewport for a moment; a step then could skip the target.
      if (!rows[0] || getTop(rows[0]) > getTop(rows[0].closest('[data-testid="article-list"]')!))
        return false;
      const target = rows.find((row) => row.ariaLabel!.startsWith(labelStart));
      (target ?? rows.at(-1)!).scrollIntoView();
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      return target !== undefined;
    }, `${title},`);
  await expect.poll(scrollOneStep, { intervals: [10] }).toBe(true);
  await expect.poll(async () => (await listVisibleTitles(page))[0]).toBe(title);
}
