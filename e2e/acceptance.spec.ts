import { expectLabelledControls, recordAnnouncements } from './support/accessibilityTree';
import { addLocalAccount, openSubscribeLink } from './support/accountFlows';
import { expect, relaunchApp, test } from './support/fixtures';
import { scrollByTouch, swipeRight } from './support/gestures';
import {
  buildArticles,
  chooseMarkOption,
  getArticleRow,
  getArticleRows,
  HOUR_MS,
  openSeededList,
  seedLibrary,
} from './support/listFlows';
import { setPremiumStatus } from './support/premium';
import {
  createAction,
  expectArticle,
  getArticleContent,
  getArticleFrame,
  getButton,
  getModeOption,
  getSampleImageUrl,
  LONG_CONTENT,
  publishPage,
  readScrollOffset,
  recordAppLinks,
  shareWith,
  startReading,
} from './support/readerFlows';
import { getFeedRow } from './support/sourceFlows';
import { addAccountWithFeed, expectUnreadCount, getAccountCard, markArticles } from './support/syncFlows';

test('check 1: a fresh install has Add feed disabled, and asks for an account', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Add an account to start' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add feed' })).toBeDisabled();
});

for (const status of ['free', 'premium'] as const) {
  test(`check 2: a ${status} reader subscribes by ${status === 'free' ? 'link' : '"+"'}, and sees the articles`, async ({
    page,
    backend,
  }) => {
    const items = ['First', 'Second'].map((title) => ({ id: title, title, publishedAt: Date.now() }));
    const feedUrl = backend.sites.publishFeed('/check-2.xml', { title: 'Notes', items });
    await setPremiumStatus(page, status);
    await addLocalAccount(page);

    if (status === 'free') {
      await openSubscribeLink(page, feedUrl);
    } else {
      await page.getByRole('button', { name: 'Add feed' }).click();
      await page.getByLabel('Feed or site address').fill(feedUrl);
      await page.getByRole('button', { name: 'Find feed' }).click();
    }
    await page.getByRole('button', { name: 'Subscribe' }).click();

    await expectUnreadCount(page, 'Notes', 2);
    await getFeedRow(page, 'Notes').click();
    await expect(getArticleRows(page)).toHaveCount(2);
  });
}

test('check 3: a feed set to Web mode opens its articles in Web mode after a relaunch', async ({
  page,
  backend,
}) => {
  const articles = ['First', 'Second'].map((title) => ({
    title,
    url: publishPage(backend, `<h1>${title} page</h1>`),
  }));
  const pageHeading = page.getByTestId('web-frame').contentFrame().getByRole('heading');
  await startReading(page, backend, articles);
  await getModeOption(page, 'Web').tap();
  await expect(pageHeading).toHaveText('First page');
  await getButton(page, 'Back').tap();
  await expect(getArticleRow(page, 'First')).toHaveAccessibleName(/, Read,/);

  await relaunchApp(page);
  await getArticleRow(page, 'Second').tap();

  await expect(pageHeading).toHaveText('Second page');
  await expect(getModeOption(page, 'Web')).toBeChecked();
});

test('check 4: "older than 1 day" marks only articles published more than 24 hours ago', async ({
  page,
  backend,
}) => {
  const recent = [...buildArticles('Fresh', 10), ...buildArticles('Recent', 10, 23.5 * HOUR_MS)];
  const old = [...buildArticles('Stale', 10, 24.1 * HOUR_MS), ...buildArticles('Old', 10, 200 * HOUR_MS)];
  const { listUnreadTitles } = await openSeededList(page, backend, [...recent, ...old]);

  await chooseMarkOption(page, '1d');

  await expect(page.getByTestId('toast')).toContainText('Marked 20 read');
  await expect.poll(listUnreadTitles).toEqual(recent.map((article) => article.title));
});

test('check 5: "Mark below read" on the 4th of 10 marks 5 to 10 only', async ({ page, backend }) => {
  const { listUnreadTitles } = await openSeededList(page, backend, buildArticles('Story', 10));

  await swipeRight(page, getArticleRow(page, 'Story 4'));
  await page.getByRole('button', { name: 'Mark below read' }).tap();

  await expect(getArticleRow(page, 'Story 5')).toHaveAccessibleName(/, Read,/);
  await expect(getArticleRow(page, 'Story 4')).toHaveAccessibleName(/, Unread,/);
  await expect.poll(listUnreadTitles).toEqual(['Story 1', 'Story 2', 'Story 3', 'Story 4']);
});

test('check 6: marks made offline reach the service on reconnect', async ({ page, context, backend }) => {
  const user = await addAccountWithFeed(page, backend);
  await context.setOffline(true);
  await markArticles(page, 'News', { 'News 1': 'Mark read', 'News 2': 'Mark read', 'News 3': 'Mark read' });
  await page.getByTestId('tab-accounts').click();
  await expect(getAccountCard(page, 'freshrss')).toContainText('Offline · 3 waiting');
  expect(user.listUnreadIds()).toHaveLength(5);

  await context.setOffline(false);

  await expect(getAccountCard(page, 'freshrss')).not.toContainText('waiting');
  const readArticles = user.listArticles().filter((article) => article.isRead);
  expect(readArticles.map((article) => article.title)).toEqual(['News 1', 'News 2', 'News 3']);
});

test('check 7: choosing Text mode without premium opens Premium', async ({ page, backend }) => {
  await startReading(page, backend, [{ title: 'First' }]);

  await getModeOption(page, 'Text').tap();

  await expect(page.getByTestId('premium-screen')).toBeVisible();
});

test('check 8: Text mode falls back to Article mode, unsaved, when the server answers 500', async ({
  page,
  backend,
}) => {
  await setPremiumStatus(page, 'premium');
  await page.route('**/extract?*', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await startReading(page, backend, [
    { title: 'First', contentHtml: '<p>Feed text</p>', url: publishPage(backend, '') },
  ]);
  const feedText = getArticleContent(page).getByText('Feed text');

  await getModeOption(page, 'Text').tap();

  await expect(page.getByTestId('toast')).toContainText("Couldn't extract text");
  await expect(getModeOption(page, 'Article')).toBeChecked();
  await expect(feedText).toBeVisible();
  await relaunchApp(page);
  await expect(feedText).toBeVisible();
});

test('check 9: a URL action passes the encoded URL to its handler', async ({ page, backend }) => {
  await setPremiumStatus(page, 'premium');
  await page.goto('/actions');
  await createAction(page, 'URL action', { Name: 'Open in X', 'URL template': 'x://open?u={url_encoded}' });
  await startReading(page, backend, [{ title: 'First', url: 'https://tides.example/a?b=1&c=2' }]);
  const appLinks = await recordAppLinks(page);

  await shareWith(page, 'Open in X');

  await expect.poll(() => appLinks).toEqual(['x://open?u=https%3A%2F%2Ftides.example%2Fa%3Fb%3D1%26c%3D2']);
});

test('check 10: system reduced motion turns Reduce motion on and locks it', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/settings');
  const reduceMotion = page.getByRole('switch', { name: 'Reduce motion' });
  await expect(reduceMotion).toBeDisabled();

  await reduceMotion.click({ force: true });

  await expect(reduceMotion).toBeChecked();
});

test('check 11: after a force-quit the same article opens at the same offset', async ({ page, backend }) => {
  // The image has no dimensions, so the text moves when it loads.
  const contentHtml = `<img src="${getSampleImageUrl(backend)}">${LONG_CONTENT}`;
  await startReading(page, backend, [{ title: 'First' }, { title: 'Second', contentHtml }]);
  await getButton(page, 'Next article').tap();
  await expectArticle(page, 'Second');
  await expect(getArticleContent(page).locator('img')).toHaveJSProperty('complete', true);
  await scrollByTouch(page, getArticleFrame(page), 400);
  await scrollByTouch(page, getArticleFrame(page), 400);
  const offset = await readScrollOffset(page);
  expect(offset).toBeGreaterThan(600);

  await relaunchApp(page);

  await expectArticle(page, 'Second');
  await expect(getArticleContent(page).locator('img')).toHaveJSProperty('complete', true);
  await expect.poll(() => readScrollOffset(page)).toBe(offset);
});

test('check 12: from Sources to sharing an article, every control has a name and a role', async ({
  page,
  backend,
}) => {
  await seedLibrary(page, backend, [
    { title: 'News', folders: ['Daily'], articles: buildArticles('Story', 3) },
  ]);
  await expectLabelledControls(page, /^button: News, 3 unread/);

  await page.getByRole('button', { name: /^News, 3 unread/ }).tap();
  await expectLabelledControls(page, /^button: Story 1, Unread/);

  await page.getByRole('button', { name: /^Story 1,/ }).tap();
  await expectLabelledControls(page, /^button: Share$/);

  await getButton(page, 'Share').tap();
  await expectLabelledControls(page, /^button: Copy URL$/);

  await page.context().grantPermissions(['clipboard-write']);
  const announcements = await recordAnnouncements(page);
  await getButton(page, 'Copy URL').tap();
  await expect.poll(() => announcements).toContain('Link copied');
});
