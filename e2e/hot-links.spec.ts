import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { listVisibleTitles, seedLibrary } from './support/listFlows';
import { setPremiumStatus } from './support/premium';
import { expectAccessibleInBothSchemes } from './support/readerFlows';

function buildLinkingArticle(title: string, ...urls: string[]) {
  return { title, contentHtml: urls.map((url) => `<a href="${url}">link</a>`).join(' ') };
}

const FEEDS = [
  {
    title: 'North',
    articles: [
      buildLinkingArticle('Maps', 'https://atlas.example/maps', 'https://news.ycombinator.com/item'),
      buildLinkingArticle(
        'Tides',
        'https://tides.example/1',
        'https://tides.example/2',
        'https://tides.example/3',
      ),
    ],
  },
  { title: 'South', articles: [buildLinkingArticle('Charts', 'https://atlas.example/maps')] },
];

function getHotLinkRows(page: Page) {
  return page.getByTestId(/^hot-link-row-/);
}

test.describe('with premium', () => {
  test.beforeEach(async ({ page, backend }) => {
    await seedLibrary(page, backend, FEEDS);
    await setPremiumStatus(page, 'premium');
    await page.getByTestId('tile-hot-links').tap();
    await expect(getHotLinkRows(page)).toHaveCount(2);
  });

  test('domains rank by distinct feeds, and open the articles that link to them', async ({ page }) => {
    const topRow = page.getByRole('button', {
      name: '1. atlas.example, 2 feeds, 2 links, Most linked: atlas.example/maps',
    });
    await expect(page.getByRole('button', { name: '2. tides.example, 1 feed, 3 links' })).toBeVisible();

    await topRow.tap();

    await expect.poll(async () => (await listVisibleTitles(page)).sort()).toEqual(['Charts', 'Maps']);
  });

  test('a blocked site leaves the ranking until it is unblocked', async ({ page }) => {
    await page.getByRole('button', { name: 'Actions for atlas.example' }).tap();
    await page.getByRole('button', { name: 'Block this site' }).tap();
    await expect(getHotLinkRows(page)).toHaveText([/tides\.example/]);
    await expectAccessibleInBothSchemes(page);

    await page.getByRole('button', { name: 'Blocked sites' }).tap();
    await page.getByRole('button', { name: 'Unblock atlas.example' }).tap();
    await expectAccessibleInBothSchemes(page);
    await page.getByRole('button', { name: 'Back' }).tap();

    await expect(getHotLinkRows(page)).toHaveCount(2);
  });

  test('the block list refuses text that names no site, and takes a pasted address', async ({ page }) => {
    await page.getByRole('button', { name: 'Blocked sites' }).tap();
    await page.getByLabel('Site to block').fill('not a site');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('main').getByText('Enter a site, such as example.com.')).toBeVisible();
    await expectAccessibleInBothSchemes(page);

    await page.getByLabel('Site to block').fill(' https://WWW.Tides.example/1 ');
    await page.getByRole('button', { name: 'Block', exact: true }).tap();
    await expect(page.getByLabel('Site to block')).toHaveValue('');
    await page.getByRole('button', { name: 'Back' }).tap();

    await expect(getHotLinkRows(page)).toHaveText([/atlas\.example/]);
    await expectAccessibleInBothSchemes(page);
  });

  test('after expiry the ranking still shows, and blocking opens Premium', async ({ page }) => {
    await setPremiumStatus(page, 'expired');

    await page.getByRole('button', { name: 'Actions for atlas.example' }).tap();
    await page.getByRole('button', { name: 'Block this site, Premium' }).tap();

    await expect(page).toHaveURL(/\/premium/);
  });
});

test('a free user who opens a premium view by its URL finds it locked', async ({ page }) => {
  const listPaths = ['highFrequency', 'lowFrequency', 'hotDomain:atlas.example'].map(
    (key) => `/list?source=${key}`,
  );
  for (const path of ['/hot-links', '/blocked-sites', ...listPaths]) {
    await page.goto(path);
    await expect(page.getByTestId('locked-screen')).toBeVisible();
  }
});
