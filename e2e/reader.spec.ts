import type { Page } from '@playwright/test';
import { renderDocument } from '../src/components/reader/document/documentShell';
import { buildWebViewScript } from '../src/components/reader/document/webViewScript';
import { expect, relaunchApp, test } from './support/fixtures';
import { scrollByTouch, swipeLeft, swipeRight } from './support/gestures';
import { getArticleRow, seedLibrary } from './support/listFlows';
import { setPremiumStatus } from './support/premium';
import {
  expectAccessibleInBothSchemes,
  expectArticle,
  getArticleContent,
  getArticleFrame,
  getButton,
  getModeOption,
  getSampleImageUrl,
  LONG_CONTENT,
  publishPage,
  readScrollOffset,
  startReading,
} from './support/readerFlows';

const THREE_ARTICLES = ['First', 'Second', 'Third'].map((title) => ({ title, contentHtml: LONG_CONTENT }));
const WIDE_CODE = `<pre><code>${'const tide = readGauge(); '.repeat(12)}</code></pre>`;
const PAYLOAD = "top.document.title='compromised'";
const HOSTILE_MARKUP = `
  <p>Visible text</p>
  <script>${PAYLOAD}</script>
  <img src="missing.png" onerror="${PAYLOAD}">
  <svg onload="${PAYLOAD}"></svg>
  <details open ontoggle="${PAYLOAD}"></details>
  <iframe srcdoc="<script>${PAYLOAD}</script>"></iframe>
  <p><a href="javascript:${PAYLOAD}">Script link</a> in a sentence of ordinary length.</p>
  <form action="/submit"><input autofocus onfocus="${PAYLOAD}"></form>
  <meta http-equiv="refresh" content="0;url=/elsewhere">
  <style>main { display: none }</style>`;

async function expectInertContent(page: Page) {
  const content = getArticleContent(page);
  await content.getByText('Script link').click();
  await expect(content.getByText('Visible text')).toBeVisible();
  await expect(
    content
      .locator('body')
      .locator('script, style, svg, iframe, form, input, meta, [onerror], [ontoggle], [href^=javascript]'),
  ).toHaveCount(0);
  expect(await page.title()).not.toBe('compromised');
}

test.describe('moving between articles', () => {
  test('a swipe over the article goes to its neighbours, and marks only those shown', async ({
    page,
    backend,
  }) => {
    const user = await startReading(page, backend, THREE_ARTICLES);
    await expect(getButton(page, 'Next article')).toBeEnabled();

    await swipeLeft(page, getArticleFrame(page));
    await expectArticle(page, 'Second');
    await swipeRight(page, getArticleFrame(page));
    await expectArticle(page, 'First');

    await expect.poll(() => user.listUnreadIds()).toHaveLength(1);
    await getButton(page, 'Back').click();
    await expect(getArticleRow(page, 'Third')).toHaveAccessibleName(/Unread/);
  });

  test('a drag in wide code scrolls the code instead of swiping', async ({ page, backend }) => {
    await startReading(page, backend, [{ title: 'Code', contentHtml: WIDE_CODE }, ...THREE_ARTICLES]);
    const code = getArticleContent(page).locator('pre');

    await swipeLeft(page, code);

    await expect.poll(() => code.evaluate((element) => element.scrollLeft)).toBeGreaterThan(0);
    await expectArticle(page, 'Code');
  });

  test('keys work while the article has focus', async ({ page, backend }) => {
    await startReading(page, backend, THREE_ARTICLES);
    await getArticleContent(page).getByText('Paragraph 2 has').click();

    await page.keyboard.press('s');
    await expect(getButton(page, 'Unstar')).toBeVisible();
    await page.keyboard.press('Space');
    await expect.poll(() => readScrollOffset(page)).toBeGreaterThan(400);
    for (const title of ['Second', 'Third']) {
      await page.keyboard.press('j');
      await expectArticle(page, title);
    }
    await page.keyboard.press('Escape');

    await expect(getArticleRow(page, 'First')).toBeVisible();
  });

  test('a relaunch keeps the list behind the article, and does not mark it again', async ({
    page,
    backend,
  }) => {
    const user = await startReading(page, backend, THREE_ARTICLES);
    await getButton(page, 'Next article').click();
    await expect.poll(() => user.listUnreadIds()).toHaveLength(1);
    await getButton(page, 'Mark unread').click();
    await expect.poll(() => user.listUnreadIds()).toHaveLength(2);

    await relaunchApp(page);
    await expectArticle(page, 'Second');
    await getButton(page, 'Previous article').click();
    await expectArticle(page, 'First');
    await getButton(page, 'Back').click();

    await expect(getArticleRow(page, 'Second')).toHaveAccessibleName(/Unread/);
  });
});

test.describe('Article mode', () => {
  test('wide content fits the screen, in Inter', async ({ page, backend }) => {
    const table = `<table><tr>${'<td>Measurement</td>'.repeat(12)}</tr></table>`;
    const contentHtml = `<img src="${getSampleImageUrl(backend)}" width="2400" height="1200">${WIDE_CODE}${table}<p>${'x'.repeat(200)}</p>`;
    await startReading(page, backend, [{ title: 'Wide', contentHtml }]);
    const main = getArticleContent(page).locator('main');

    expect(await main.evaluate((element) => element.scrollWidth)).toBe(390);
    await expect
      .poll(() =>
        main.evaluate(() =>
          [...document.fonts].filter((font) => font.status === 'loaded').map((font) => font.family),
        ),
      )
      .toContain('Inter');
    await expectAccessibleInBothSchemes(page);
  });

  test('a footnote scrolls within the article, and a link opens outside it', async ({
    page,
    backend,
    context,
  }) => {
    const pageUrl = publishPage(backend, '');
    const contentHtml = `<p>Claim<sup><a href="#note">1</a></sup></p>${LONG_CONTENT}<p id="note"><a href="${pageUrl}">Source</a></p>`;
    await startReading(page, backend, [{ title: 'Notes', contentHtml }]);
    const sourceLink = getArticleContent(page).getByRole('link', { name: 'Source' });

    await getArticleContent(page).getByRole('link', { name: '1', exact: true }).click();
    await expect(sourceLink).toBeInViewport();
    const [openedPage] = await Promise.all([context.waitForEvent('page'), sourceLink.click()]);

    await expect(openedPage).toHaveURL(pageUrl);
    expect(await openedPage.evaluate(() => window.opener)).toBeNull();
  });

  test('toolbars hide on scrolling down, and return on scrolling up or for keyboard focus', async ({
    page,
    backend,
  }) => {
    await startReading(page, backend, THREE_ARTICLES);
    const shareButton = getButton(page, 'Share');

    await scrollByTouch(page, getArticleFrame(page), 300);
    await expect(shareButton).not.toBeInViewport();
    await scrollByTouch(page, getArticleFrame(page), -100);
    await expect(shareButton).toBeInViewport();
    await scrollByTouch(page, getArticleFrame(page), 300);
    await expect(shareButton).not.toBeInViewport();
    await shareButton.press('Tab');

    await expect(getButton(page, 'Back')).toBeInViewport();
  });
});

test.describe('hostile markup', () => {
  test('in a feed runs nothing', async ({ page, backend }) => {
    await startReading(page, backend, [
      { title: `<img src=x onerror="${PAYLOAD}">Hostile`, contentHtml: HOSTILE_MARKUP },
    ]);

    await expectInertContent(page);
    await expect(getArticleFrame(page)).not.toHaveAttribute('sandbox', /allow-scripts/);
  });

  test('in an extracted page runs nothing, even if the backend passes it on', async ({ page, backend }) => {
    await setPremiumStatus(page, 'premium');
    await page.route('**/extract?*', (route) =>
      route.fulfill({ json: { title: '', text: '', html: HOSTILE_MARKUP } }),
    );
    await startReading(page, backend, THREE_ARTICLES);

    await getModeOption(page, 'Text').click();

    await expectInertContent(page);
  });
});

test.describe('Web and Text modes', () => {
  test('offline, extracted text still opens and Web mode says so', async ({ page, backend, context }) => {
    await setPremiumStatus(page, 'premium');
    const url = publishPage(backend, '<p>Only the page has this sentence.</p>');
    await startReading(page, backend, [{ title: 'Summary', contentHtml: '<p>Teaser</p>', url }]);
    const pageSentence = getArticleContent(page).getByText('Only the page has this sentence.');
    await getModeOption(page, 'Text').click();
    await expect(pageSentence).toBeVisible();

    await context.setOffline(true);
    await page.waitForFunction(() => !navigator.onLine);
    await getModeOption(page, 'Web').click();
    await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
    await getModeOption(page, 'Text').click();

    await expect(pageSentence).toBeVisible();
  });

  test('Web mode never loads the app itself, directly or by redirect', async ({ page, backend }) => {
    const appUrl = `${backend.url}/debug/reset-pending`;
    const redirectUrl = backend.sites.setResponse('/to-app', { status: 302, headers: { Location: appUrl } });
    await startReading(page, backend, [
      { title: 'Redirect', url: redirectUrl },
      { title: 'Direct', url: appUrl },
    ]);

    const refusal = page.waitForEvent('requestfailed', (request) => request.url() === appUrl);
    await getModeOption(page, 'Web').click();
    expect((await refusal).failure()?.errorText).toBe('net::ERR_BLOCKED_BY_RESPONSE');
    await expect(page.getByTestId('web-frame')).not.toHaveAttribute('sandbox', /allow-same-origin/);
    await expectAccessibleInBothSchemes(page);

    await getButton(page, 'Next article').click();
    await expect(page.getByText("This page can't be shown here")).toBeVisible();
    await expect(page.getByTestId('web-frame')).toHaveCount(0);
  });
});

test.describe('links to an article', () => {
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test('a hand-off link offers the web page until the other device holds the article', async ({
    page,
    backend,
    browser,
  }) => {
    const url = `${backend.sites.url}/tides%2F2027?port=a%26b&day=1+2`;
    await startReading(page, backend, [{ title: 'Spring tide', url }]);
    await getButton(page, 'Hand off').click();
    await expectAccessibleInBothSchemes(page);
    await getButton(page, /^Copy browser link/).click();
    await expect(page.getByTestId('toast')).toContainText('Link copied');
    const link = await page.evaluate(() => navigator.clipboard.readText());

    const otherDevice = await browser.newPage({ baseURL: backend.url });
    await otherDevice.goto(link);
    const [openedPage] = await Promise.all([
      otherDevice.context().waitForEvent('page'),
      getButton(otherDevice, 'Open web page').click(),
    ]);
    await expect(openedPage).toHaveURL(url);
    await openedPage.close();

    await seedLibrary(otherDevice, backend, [
      {
        title: 'Tides',
        articles: [...THREE_ARTICLES, { title: 'Spring tide', url }, { title: 'Neap tide' }],
      },
    ]);
    await otherDevice.goto(link);
    await expectArticle(otherDevice, 'Spring tide');
    await expect(getButton(otherDevice, 'Next article')).toBeDisabled();
    await otherDevice.close();
  });

  test('a link to a missing article says so, and leads to Sources', async ({ page }) => {
    await page.goto('/article/404');
    await expect(page.getByText("This article isn't on this device")).toBeVisible();
    await expectAccessibleInBothSchemes(page);

    await getButton(page, 'Go to Sources').click();

    await expect(page.getByRole('tab', { name: /^Sources/, selected: true })).toBeVisible();
  });
});

test.describe("the document of a phone's web view", () => {
  /** Returns a live list of the messages that the document posts to the app. */
  async function loadDocument(page: Page, body: string, offset = 0) {
    const messages: unknown[] = [];
    await page.exposeFunction('postToApp', (json: string) => messages.push(JSON.parse(json)));
    await page.evaluate('window.ReactNativeWebView = { postMessage: (json) => postToApp(json) }');
    const script = { source: buildWebViewScript(offset), nonce: 'test-nonce' };
    await page.setContent(renderDocument({ styles: 'pre { overflow-x: auto }', body, script }));
    return messages;
  }

  test("restores its offset, while its policy alone stops the content's scripts", async ({ page }) => {
    await loadDocument(
      page,
      `<script>${PAYLOAD}</script><img src="data:," onerror="${PAYLOAD}">${LONG_CONTENT}`,
      700,
    );

    await expect.poll(() => page.evaluate(() => scrollY)).toBe(700);
    expect(await page.title()).toBe('');
  });

  test('follows a footnote itself, and passes other links to the app', async ({ page }) => {
    const messages = await loadDocument(
      page,
      `<a href="#note">1</a>${LONG_CONTENT}<a id="note" href="https://tides.example/">Source</a>`,
    );

    await page.getByRole('link', { name: '1' }).click();
    await expect(page.getByText('Source')).toBeInViewport();
    await page.getByText('Source').click();

    await expect.poll(() => messages).toEqual([{ type: 'link', url: 'https://tides.example/' }]);
  });

  test('blocks the swipe only for a touch in wide code', async ({ page }) => {
    const messages = await loadDocument(page, `${WIDE_CODE}<p>Prose</p>`);

    await page.locator('pre').tap();
    await page.getByText('Prose').tap();

    await expect
      .poll(() => messages)
      .toMatchObject([
        { isSwipeBlocked: true },
        { type: 'touchEnd' },
        { isSwipeBlocked: false },
        { type: 'touchEnd' },
      ]);
  });
});
