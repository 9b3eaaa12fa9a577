import type { Page } from '@playwright/test';

/** The drawn rows of the list on screen. Cells are recycled, so after a scroll they are not in list order. */
export function getArticleRows(page: Page) {
  return page.getByRole('button').and(page.getByTestId(/^article-row-/));
}

export function getArticleRow(page: Page, title: string) {
  return getArticleRows(page).filter({ has: page.getByText(title, { exact: true }) });
}
