import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { DevBackend } from '../../dev/server';
import type { ArticleSeed } from '../../dev/services/seed';
import { expectAccessible } from './fixtures';
import { getArticleRows, openSeededList } from './listFlows';

export const LONG_CONTENT = Array.from(
  { length: 60 },
  (_, index) => `<p>Paragraph ${index + 1} has enough words in it to wrap onto a second line of a phone.</p>`,
).join('');

export function getArticleFrame(page: Page) {
  return page.getByTestId('article-frame');
}

export function getArticleContent(page: Page) {
  return getArticleFrame(page).contentFrame();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getModeOption(page: Page, name: 'Article' | 'Web' | 'Text') {
  return page.getByRole('radio', { name, exact: true });
}

export function readScrollOffset(page: Page) {
  return getArticleContent(page)
    .locator('html')
    .evaluate((root) => Math.round(root.scrollTop));
}

export async function expectArticle(page: Page, title: string) {
  await expect(getArticleContent(page).locator('header h1')).toHaveText(title);
  await expect(getArticleFrame(page)).toBeInViewport({ ratio: 1 });
}

/** Adds an account whose one feed holds `articles`, in list order, and opens the first of them. */
export async function startReading(page: Page, backend: DevBackend, articles: ArticleSeed[]) {
  const now = Date.now();
  const seeds = articles.map((article, index) => ({ publishedAt: now - (index + 1) * 60_000, ...article }));
  const { user } = await openSeededList(page, backend, seeds);
  await getArticleRows(page).first().click();
  await expect(getArticleContent(page).locator('header')).toBeVisible();
  return user;
}

/** Serves a web page with `bodyHtml` as its article, and returns its URL. */
export function publishPage(backend: DevBackend, bodyHtml: string) {
  return backend.sites.setResponse(`/pages/${randomUUID()}`, {
    headers: { 'Content-Type': 'text/html; charset=utf-8' },
    body: `<!doctype html><title>Page</title><article>${bodyHtml}${LONG_CONTENT}</article>`,
  });
}

/** Returns a live list of the URLs that the page asks the browser to hand to other apps. */
export async function recordAppLinks(page: Page) {
  const urls: string[] = [];
  const session = await page.context().newCDPSession(page);
  session.on('Page.frameRequestedNavigation', ({ url }) => {
    if (!/^(https?|about):/.test(url)) urls.push(url);
  });
  await session.send('Page.enable');
  return urls;
}

/** Starts and ends on the Actions Editor. `fields` is keyed by label. */
export async function createAction(
  page: Page,
  kind: 'URL action' | 'email template',
  fields: Record<string, string>,
) {
  await getButton(page, `New ${kind}`).click();
  for (const [label, value] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(value);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('action-form-screen')).toBeHidden();
}

export async function shareWith(page: Page, targetName: string | RegExp) {
  await getButton(page, 'Share').click();
  await page.getByTestId('share-sheet').getByRole('button', { name: targetName, exact: true }).click();
}

export async function expectAccessibleInBothSchemes(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}

export function getSampleImageUrl({ sites }: DevBackend) {
  return sites.feeds.flatMap((feed) => feed.articles).find((article) => article.imageUrl)!.imageUrl;
}
