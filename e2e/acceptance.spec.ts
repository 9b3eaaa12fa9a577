import { expect, test } from './support/fixtures';
import { swipeRight } from './support/gestures';
import { buildArticles, chooseMarkOption, getArticleRow, HOUR_MS, openSeededList } from './support/listFlows';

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

test('check 10: system reduced motion turns Reduce motion on and locks it', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/settings');
  const reduceMotion = page.getByRole('switch', { name: 'Reduce motion' });
  await expect(reduceMotion).toBeDisabled();

  await reduceMotion.click({ force: true });

  await expect(reduceMotion).toBeChecked();
});
