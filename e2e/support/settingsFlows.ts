import { expect, type Page } from '@playwright/test';

export const PAGE_COLORS = {
  Light: 'rgb(244, 244, 248)',
  Dark: 'rgb(17, 17, 31)',
  Sepia: 'rgb(243, 234, 215)',
  Black: 'rgb(0, 0, 0)',
};
export const CUSTOM_PAGE_COLOR = 'rgb(0, 43, 54)';

export async function expectPageColor(page: Page, color: string) {
  await expect(page.getByRole('main')).toHaveCSS('background-color', color);
}

/** Fills the open editor with a readable theme whose background is `CUSTOM_PAGE_COLOR`. */
export async function fillCustomTheme(page: Page) {
  await page.getByLabel('Background colour').fill('002b36');
  await page.getByLabel('Text colour').fill('#eee');
  await page.getByLabel('Accent colour').fill(' #2AA198 ');
}
