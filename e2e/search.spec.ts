import { expect, test } from './support/fixtures';
import { getArticleRow, listVisibleTitles, openSeededList } from './support/listFlows';
import { expectAccessibleInBothSchemes } from './support/readerFlows';

const ARTICLES = [
  { title: 'Coffee', contentHtml: '<p>A new CAFÉ makes jam.</p>' },
  { title: 'Compilers', contentHtml: '<p>Modules in C++ at last.</p>' },
  { title: 'Travel', contentHtml: '<p>明日は東京に行きます。</p>' },
];

test('typing filters the list, keeps the focus, and fires no shortcut', async ({ page, backend }) => {
  await openSeededList(page, backend, ARTICLES);
  await page.keyboard.press('j');
  await page.keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.keyboard.type('cafe makes jam');

  await expect.poll(() => listVisibleTitles(page)).toEqual(['Coffee']);
  await expect(page.getByRole('searchbox')).toHaveValue('cafe makes jam');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await expect(getArticleRow(page, 'Coffee')).toHaveAccessibleName(/, Unread, News/);
  await expectAccessibleInBothSchemes(page);
});

test('symbols and Japanese are plain search text, and Cancel brings the list back', async ({
  page,
  backend,
}) => {
  await openSeededList(page, backend, ARTICLES);
  await page.getByTestId('button-search-list').tap();

  await page.getByRole('searchbox').fill('"C++');
  await expect.poll(() => listVisibleTitles(page)).toEqual(['Compilers']);
  await page.getByRole('searchbox').fill('東京');
  await expect.poll(() => listVisibleTitles(page)).toEqual(['Travel']);

  await page.getByRole('button', { name: 'Cancel search' }).tap();
  await expect.poll(() => listVisibleTitles(page)).toHaveLength(3);
});

test('a submitted search with no results is listed in Sources, and reopens as typed', async ({
  page,
  backend,
}) => {
  const query = 'zebra %20 a+b & c';
  await openSeededList(page, backend, ARTICLES);
  await page.getByTestId('button-search-list').tap();
  await page.getByRole('searchbox').fill(query);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Back' }).tap();

  await page.getByTestId(/^search-row-/).tap();

  await expect(page.getByRole('searchbox')).toHaveValue(query);
  await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();
});
